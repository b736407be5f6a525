import {useTranslation} from 'react-i18next';
import {formatDay} from '../../utils/dates';
import {Button} from '../button';
import {Notice} from '../notice';

interface DeletionOfferProps {
  requestedAt: string | null | undefined;
  busy: boolean;
  onRequest(): void;
}

export function DeletionOffer({requestedAt, busy, onRequest}: DeletionOfferProps) {
  const {t} = useTranslation();
  return requestedAt ? (
    <Notice
      icon="account-remove-outline"
      title={t('profile.deletion.requested', {day: formatDay(requestedAt)})}
      message={t('profile.deletion.requestedHint')}
    />
  ) : (
    <Button variant="plain" label={t('profile.deletion.request')} busy={busy} onPress={onRequest} />
  );
}
