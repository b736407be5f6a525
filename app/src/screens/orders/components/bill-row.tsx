import {formatRupees, type Bill} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {Row} from '../../../components';
import {BillFile} from '../../../components/ledger/bill-file';
import {useOpenFile} from '../../../hooks/use-open-file';
import {formatDay} from '../../../utils/dates';

export function BillRow({bill}: {bill: Bill}) {
  const {t} = useTranslation();
  const {openPath} = useOpenFile();
  return (
    <Row
      icon="receipt-text-outline"
      tone={bill.reversed ? 'muted' : 'info'}
      title={t('orders.bill', {number: bill.billNo})}
      subtitle={
        bill.reversed ? formatDay(bill.billDate) : t('ledger.dueOn', {day: formatDay(bill.dueDate)})
      }
      value={formatRupees(bill.amount)}
      status={bill.reversed ? {label: t('ledger.states.reversed'), tone: 'danger'} : undefined}>
      {!!bill.fileUrl && <BillFile bill={bill} onOpenPdf={openPath} />}
    </Row>
  );
}
