import {ledgerRoutes} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {FormSheet} from '../../../components';
import {useOpenFile} from '../../../hooks/use-open-file';
import {dateRanges} from '../../../utils/date-ranges';
import {today} from '../../../utils/dates';
import type {ShopSheetProps} from '../shop';

export function StatementSheet({retailerId, shopName, onClose}: ShopSheetProps) {
  const {t} = useTranslation();
  const {open} = useOpenFile();
  return (
    <FormSheet
      icon="file-document-outline"
      title={t('ledger.statement')}
      subtitle={shopName ?? t('ledger.statementHint')}
      schema={ledgerRoutes.statement.input}
      fixed={{retailerId}}
      initial={{from: dateRanges.financialYear().from, to: today()}}
      fields={[
        {name: 'from', kind: 'date', label: t('common.dates.from')},
        {name: 'to', kind: 'date', label: t('common.dates.to')},
      ]}
      submitLabel={t('ledger.openPdf')}
      onSubmit={days => open(ledgerRoutes.statement, days)}
      onClose={onClose}
    />
  );
}
