import type {Debtor} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {Button, toast} from '../../../components';
import {useDevice} from '../../../context/device.context';
import {useOnline} from '../../../hooks/use-online';
import {useUser} from '../../../hooks/use-session';
import {ledgerApi} from '../../../services/ledger.api';
import {billsReminder, totalReminder} from '../reminder';

export function RemindButton({debtor}: {debtor: Debtor}) {
  const {retailerId, shopName} = debtor;
  const {t} = useTranslation();
  const {share} = useDevice();
  const online = useOnline();
  const {name: salesmanName} = useUser();
  const [readOpenItems, {isFetching}] = ledgerApi.allOpenItems.useLazyQuery();
  if (!share) return null;

  // Read afresh each time, so that nobody is asked for what they have since paid.
  const remindOfBills = (): Promise<void> =>
    readOpenItems({retailerId})
      .unwrap()
      .then(items =>
        items.length > 0
          ? share(billsReminder(t, {shopName, salesmanName, items}))
          : toast.success(t('ledger.noneOpen')),
      )
      .catch(error => toast.failure(error, remindOfBills));
  const remindOfTotal = () =>
    share(totalReminder(t, {...debtor, salesmanName})).catch(toast.failure);

  return (
    <Button
      variant="outline"
      className="grow"
      label={t('collections.remind')}
      aria-label={t('collections.remindNamed', {shopName})}
      busy={isFetching}
      onPress={online ? remindOfBills : remindOfTotal}
    />
  );
}
