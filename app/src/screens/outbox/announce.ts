import {toast} from '../../components';
import {i18n} from '../../i18n';

/** Says how a second try went. */
export const announce = ({status}: {status: 'sent' | 'queued'}) =>
  status === 'sent' ? toast.success(i18n.t('outbox.nowSent')) : toast.queued();
