import {limits} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {Button, Row, toast} from '../../../components';
import type {OutboxItem} from '../../../features/outbox.slice';
import {useOutbox} from '../../../hooks/use-outbox';

export function ScansOverLimit({scans}: {scans: OutboxItem[]}) {
  const {t} = useTranslation();
  const outbox = useOutbox();
  return (
    <Row
      icon="timer-sand"
      tone="warning"
      title={t('outbox.scan.overLimit', {count: scans.length})}
      subtitle={t('outbox.scan.limit', {limit: limits.scansPerDay})}>
      <Button
        label={t('scans.sendTomorrow')}
        onPress={() => outbox.sendTomorrow().catch(toast.failure)}
      />
    </Row>
  );
}
