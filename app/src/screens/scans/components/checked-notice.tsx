import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Notice, Sheet, Text, toast} from '../../../components';
import {verdictOf, verdicts} from '../../../components/scans/verdict';
import {useOutbox, useOutboxItems} from '../../../hooks/use-outbox';
import {adviceOf, looks, stateOfScan} from '../scan-state';
import {ScanRow} from './scan-row';

const worstFirst = [...verdicts].reverse();

/** Tells the mechanic what his queued scans came to, until he has looked at them. */
export function CheckedNotice() {
  const {t} = useTranslation();
  const outbox = useOutbox();
  const items = useOutboxItems('scan').filter(({state}) => state === 'sent');
  const [open, setOpen] = useState(false);

  const answers = items.flatMap(({answer}) => answer ?? []);
  const groups = worstFirst
    .map(verdict => ({verdict, scans: answers.filter(scan => verdictOf(scan) === verdict)}))
    .filter(({scans}) => scans.length > 0);
  if (!groups[0]) return null;

  const heading = {
    ...looks[groups[0].verdict],
    title: t('scans.checked.title', {count: items.length}),
  };
  const summary = [
    ...groups.map(({verdict, scans}) => `${scans.length} ${t(`scans.states.${verdict}`)}`),
    t('scans.points', {count: answers.reduce((sum, {points}) => sum + points, 0)}),
  ].join(' · ');

  function close() {
    setOpen(false);
    Promise.all(items.map(item => outbox.dismiss(item))).catch(toast.failure);
  }

  return (
    <>
      <Notice
        {...heading}
        message={summary}
        action={{label: t('scans.checked.see'), onPress: () => setOpen(true)}}
      />
      {open && (
        <Sheet
          {...heading}
          subtitle={summary}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={close} />}>
          {groups
            .flatMap(({scans}) => scans)
            .map(scan => {
              const state = stateOfScan(scan);
              const advice = adviceOf(state);
              return (
                <ScanRow key={scan.id} {...scan} state={state}>
                  {!!advice && <Text variant="caption">{advice}</Text>}
                </ScanRow>
              );
            })}
        </Sheet>
      )}
    </>
  );
}
