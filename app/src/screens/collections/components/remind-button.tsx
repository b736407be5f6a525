import {useTranslation} from 'react-i18next';
import {Button, toast} from '../../../components';
import {useDevice} from '../../../context/device.context';
import {useUser} from '../../../hooks/use-session';
import {ledgerApi} from '../../../services/ledger.api';
import {reminderText} from '../reminder';

export function RemindButton({retailerId, shopName}: {retailerId: string; shopName: string}) {
  const {t} = useTranslation();
  const {share} = useDevice();
  const {name: salesmanName} = useUser();
  const [readOpenItems, {isFetching}] = ledgerApi.allOpenItems.useLazyQuery();
  if (!share) return null;

  // Read afresh each time, so that nobody is asked for what they have since paid.
  const remind = (): Promise<void> =>
    readOpenItems({retailerId})
      .unwrap()
      .then(items =>
        items.length > 0
          ? share(reminderText(t, {shopName, salesmanName, items}))
          : toast.success(t('ledger.noneOpen')),
      )
      .catch(error => toast.failure(error, remind));

  return (
    <Button
      variant="outline"
      className="grow"
      label={t('collections.remind')}
      aria-label={t('collections.remindNamed', {shopName})}
      busy={isFetching}
      onPress={remind}
    />
  );
}
