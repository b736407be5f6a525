import type {LedgerLine} from '@brakeline/contract';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ButtonPair, PagedList, SectionTitle} from '../../components';
import {BalanceCard} from '../../components/ledger/dues-card';
import {useLedger} from '../../hooks/use-ledger';
import {useUser} from '../../hooks/use-session';
import type {ScreenProps} from '../../utils/screen-props';
import {AddEntry} from './components/add-entry';
import {EntrySheet} from './components/entry-sheet';
import {LineRow, UncreditedRow} from './components/ledger-row';
import {UnsentPayments} from './components/unsent-payments';
import {RecordPaymentSheet} from './components/record-payment-sheet';
import {StatementSheet} from './components/statement-sheet';
import {ledgerRows} from './ledger-rows';

type OpenSheet =
  {name: 'statement'} | {name: 'payment'; bill?: LedgerLine} | {name: 'entry'; line: LedgerLine};

/** A retailer's own ledger, or the one that a salesman or admin has chosen. */
export function LedgerScreen({route: {params}}: ScreenProps<'Ledger' | 'RetailerLedger'>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const retailerId = params?.retailerId ?? user.id;
  const {lines, dues, uncredited, shopName} = useLedger(retailerId);
  const [sheet, setSheet] = useState<OpenSheet | undefined>(
    params?.pay ? {name: 'payment'} : undefined,
  );
  const shop = {retailerId, shopName};
  const close = () => setSheet(undefined);
  const openPayment = (id: string) => navigation.navigate('PaymentDetail', {id});
  const openLine = (line: LedgerLine) =>
    line.mode ? openPayment(line.refId) : setSheet({name: 'entry', line});

  const header = (
    <>
      {dues && <BalanceCard title={shopName} dues={dues} />}
      <ButtonPair
        secondary={{label: t('ledger.statement'), onPress: () => setSheet({name: 'statement'})}}
        primary={{label: t('payments.record'), onPress: () => setSheet({name: 'payment'})}}
      />
      <SectionTitle
        title={t('ledger.entries')}
        action={{
          label: t('ledger.openBills'),
          onPress: () => navigation.navigate('OpenBills', {retailerId}),
        }}
      />
      <UnsentPayments retailerId={retailerId} arrived={uncredited} />
    </>
  );

  return (
    <>
      <PagedList
        list={{...lines, items: lines.items && ledgerRows(lines.items, uncredited)}}
        keyOf={({id}) => id}
        renderItem={row =>
          'paidOn' in row ? (
            <UncreditedRow payment={row} onPress={() => openPayment(row.id)} />
          ) : (
            <LineRow line={row} onPress={() => openLine(row)} />
          )
        }
        header={header}
        floating={user.role === 'admin' && <AddEntry {...shop} />}
        empty={{
          icon: 'book-open-outline',
          title: t('ledger.empty'),
          message: t('ledger.emptyHint'),
        }}
      />
      {sheet?.name === 'statement' && <StatementSheet {...shop} onClose={close} />}
      {sheet?.name === 'payment' && (
        <RecordPaymentSheet {...shop} bill={sheet.bill} onClose={close} />
      )}
      {sheet?.name === 'entry' && (
        <EntrySheet
          line={sheet.line}
          onPay={() => setSheet({name: 'payment', bill: sheet.line})}
          onClose={close}
        />
      )}
    </>
  );
}
