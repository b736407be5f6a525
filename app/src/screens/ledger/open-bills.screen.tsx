import {formatRupees, type OpenItem} from '@brakeline/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice, PagedList, Row, Text} from '../../components';
import {BalanceCard} from '../../components/ledger/dues-card';
import {entryName} from '../../components/ledger/entry-name';
import {useLedger} from '../../hooks/use-ledger';
import {usePaged} from '../../hooks/use-paged';
import {ledgerApi} from '../../services/ledger.api';
import {formatDay} from '../../utils/dates';
import type {ScreenProps} from '../../utils/screen-props';
import {entryLooks} from './components/ledger-row';
import {UnsentPayments} from './components/unsent-payments';
import {RecordPaymentSheet} from './components/record-payment-sheet';

function OpenItemRow({item, onPay}: {item: OpenItem; onPay(): void}) {
  const {t} = useTranslation();
  const {type, dueDate, debit, open, daysLate} = item;
  const due = t('ledger.dueOn', {day: formatDay(dueDate)});
  return (
    <Row
      {...entryLooks[type]}
      title={entryName(t, item)}
      subtitle={open < debit ? `${due}\n${t('ledger.leftOf', {amount: formatRupees(debit)})}` : due}
      value={formatRupees(open)}
      status={
        daysLate > 0
          ? {
              label: t('ledger.daysLate', {count: daysLate}),
              tone: daysLate > 30 ? 'danger' : 'warning',
            }
          : {label: t('ledger.ageing.notDue'), tone: 'accent'}
      }
      onPress={type === 'bill' ? onPay : undefined}
    />
  );
}

export function OpenBillsScreen({route}: ScreenProps<'OpenBills'>) {
  const {retailerId} = route.params;
  const {t} = useTranslation();
  const {dues, uncredited, shopName} = useLedger(retailerId);
  const openItems = usePaged(ledgerApi.openItems, {retailerId});
  const [paying, setPaying] = useState<OpenItem>();
  const pending = uncredited
    .filter(({status}) => status === 'pending_verification')
    .reduce((sum, {amount}) => sum + amount, 0);
  return (
    <>
      <PagedList
        list={openItems}
        keyOf={({id}) => id}
        renderItem={item => <OpenItemRow item={item} onPay={() => setPaying(item)} />}
        header={
          <>
            {dues && <BalanceCard title={shopName} dues={dues} />}
            {pending > 0 && (
              <Notice message={t('ledger.pendingNotCounted', {amount: formatRupees(pending)})} />
            )}
            <UnsentPayments retailerId={retailerId} arrived={uncredited} />
            {!!openItems.items?.length && <Text variant="caption">{t('ledger.chooseToPay')}</Text>}
          </>
        }
        empty={{
          icon: 'check-all',
          tone: 'success',
          title: t('ledger.noneOpen'),
          message: t('ledger.noneOpenHint'),
        }}
      />
      {paying && (
        <RecordPaymentSheet
          retailerId={retailerId}
          shopName={shopName}
          bill={paying}
          onClose={() => setPaying(undefined)}
        />
      )}
    </>
  );
}
