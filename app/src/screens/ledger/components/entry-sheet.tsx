import {formatRupees, type LedgerLine} from '@brakeline/contract';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Details, Row, Sheet} from '../../../components';
import {BillFile} from '../../../components/ledger/bill-file';
import {entryName} from '../../../components/ledger/entry-name';
import {useOpenFile} from '../../../hooks/use-open-file';
import {useUser} from '../../../hooks/use-session';
import {formatDay} from '../../../utils/dates';
import {entryLooks} from './ledger-row';
import {ReversalSheet} from './reversal-sheet';

interface EntrySheetProps {
  line: LedgerLine;
  onPay(): void;
  onClose(): void;
}

export function EntrySheet({line, onPay, onClose}: EntrySheetProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {role} = useUser();
  const {openPath} = useOpenFile();
  const [reversing, setReversing] = useState(false);
  const {type, dueDate, open, orderId, returnedValue, reversed} = line;
  const name = entryName(t, line);
  const amount = formatRupees(line.debit + line.credit);
  const reversible = role === 'admin' && type !== 'reversal' && !reversed;
  const payable = type === 'bill' && open > 0;

  if (reversing)
    return <ReversalSheet refId={line.refId} subtitle={`${name} · ${amount}`} onClose={onClose} />;

  const actions = (reversible || payable) && (
    <View className="flex-row flex-wrap gap-3">
      {reversible && (
        <Button
          variant="danger-outline"
          className="grow"
          label={t('ledger.reversal.submit')}
          onPress={() => setReversing(true)}
        />
      )}
      {payable && <Button className="grow-[3]" label={t('payments.record')} onPress={onPay} />}
    </View>
  );

  return (
    <Sheet
      {...entryLooks[type]}
      title={name}
      subtitle={reversed ? t('ledger.states.reversed') : undefined}
      footer={actions}
      onClose={onClose}>
      <Details
        items={[
          {label: t('ledger.amount'), value: amount},
          {label: t('ledger.stillOpen'), value: open > 0 && formatRupees(open)},
          {label: t('ledger.date'), value: formatDay(line.date)},
          {label: t('ledger.dueDate'), value: dueDate && formatDay(dueDate)},
          {label: t('ledger.returnedValue'), value: !!returnedValue && formatRupees(returnedValue)},
          {label: t('common.reason'), value: line.reason},
        ]}
      />
      {!!orderId && (
        <Row
          icon="truck-outline"
          title={t('orders.numbered', {number: line.orderNumber})}
          onPress={() => {
            onClose();
            navigation.navigate('OrderDetail', {id: orderId});
          }}
        />
      )}
      <BillFile bill={line} onOpenPdf={openPath} />
    </Sheet>
  );
}
