import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {Row, type RowProps} from '../row';
import type {Status} from '../status-chip';

const tones = {waiting: 'warning', refused: 'danger', sent: 'success'} as const;
type State = keyof typeof tones;

export const outboxStatus = (t: TFunction, state: State): Status => ({
  label: t(`outbox.states.${state}`),
  tone: tones[state],
});

/** A record that is still on this device, in the list where it will belong. */
export function UnsentRow({state, ...row}: RowProps & {state: State}) {
  const {t} = useTranslation();
  const status = outboxStatus(t, state);
  return <Row icon="cloud-upload-outline" tone={status.tone} status={status} {...row} />;
}
