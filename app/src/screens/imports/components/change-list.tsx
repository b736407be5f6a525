import {
  formatPhone,
  formatRupees,
  money,
  userFields,
  type ImportColumn,
  type ImportReport,
  type RowChange,
} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, SectionTitle, StatusChip, Text} from '../../../components';
import {i18n} from '../../../i18n';
import {formatDay} from '../../../utils/dates';
import {NumberedRow} from './numbered-row';

const inRupees = (sum: string) => formatRupees(money.parse(sum));

const formats: Partial<Record<ImportColumn, (value: string) => string>> = {
  unitPrice: inRupees,
  mrp: inRupees,
  amount: inRupees,
  pending: inRupees,
  billDate: formatDay,
  dueDate: formatDay,
  date: formatDay,
  dueOn: formatDay,
  phone: formatPhone,
  salesmanPhone: formatPhone,
  role: role => i18n.t(`common.roles.${userFields.shape.role.parse(role)}`),
};

function Value({column, before, after}: RowChange['values'][number]) {
  const {t} = useTranslation();
  const format = formats[column] ?? String;
  return (
    <Text variant="caption" className="max-w-full">
      {`${t(`imports.columns.${column}`)}: `}
      {before && `${format(before)} → `}
      <Text variant="caption" weight="bold" tone="ink">
        {format(after)}
      </Text>
    </Text>
  );
}

export function ChangeList({report: {preview, created, updated}}: {report: ImportReport}) {
  const {t} = useTranslation();
  const unlisted = created + updated - preview.length;
  return (
    <>
      <SectionTitle title={t('imports.changes')} />
      <Card flush role="list">
        {preview.map(({row, outcome, subject, values}, place) => (
          <NumberedRow key={row} row={row} first={place === 0}>
            <View className="flex-row items-center justify-between gap-3">
              <Text variant="strong" className="shrink">
                {subject}
              </Text>
              <StatusChip
                label={t(`imports.${outcome}`)}
                tone={outcome === 'created' ? 'success' : 'warning'}
              />
            </View>
            <View className="flex-row flex-wrap gap-x-4">
              {values.map(value => (
                <Value key={value.column} {...value} />
              ))}
            </View>
          </NumberedRow>
        ))}
      </Card>
      {unlisted > 0 && (
        <Text variant="caption" className="text-center">
          {t('imports.moreRows', {count: unlisted})}
        </Text>
      )}
    </>
  );
}
