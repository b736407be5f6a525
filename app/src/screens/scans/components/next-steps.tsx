import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, toast} from '../../../components';
import {useOutbox} from '../../../hooks/use-outbox';

export function ReportButton({scanId, onLeave}: {scanId: string; onLeave?(): void}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  function report() {
    onLeave?.();
    navigation.navigate('NewClaim', {scanId});
  }
  return <Button variant="tint" icon="flag-outline" label={t('scans.report')} onPress={report} />;
}

export function SendTomorrowButton() {
  const {t} = useTranslation();
  const outbox = useOutbox();
  return (
    <Button
      variant="tint"
      icon="calendar-arrow-right"
      label={t('scans.sendTomorrow')}
      onPress={() => outbox.sendTomorrow().catch(toast.failure)}
    />
  );
}
