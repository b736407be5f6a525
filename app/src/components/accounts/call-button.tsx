import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {Button} from '../button';
import {toast} from '../toast';

export const dial = (phone: string) => Linking.openURL(`tel:${phone}`).catch(toast.failure);

export function CallButton({phone, className}: {phone: string | null; className?: string}) {
  const {t} = useTranslation();
  if (!phone) return null;
  return (
    <Button
      variant="outline"
      icon="phone-outline"
      className={className}
      label={t('retailers.call')}
      onPress={() => dial(phone)}
    />
  );
}
