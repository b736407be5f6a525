import type {BatchStatus} from '@brakeline/contract';
import type {Status} from '../../components';
import {i18n} from '../../i18n';

const tones = {active: 'success', inactive: 'muted', recalled: 'danger'} as const;

export const batchStatusOf = (status: BatchStatus): Status => ({
  label: i18n.t(`batches.statuses.${status}`),
  tone: tones[status],
});
