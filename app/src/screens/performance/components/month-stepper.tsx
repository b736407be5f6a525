import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {Card, IconButton, Text} from '../../../components';
import {formatMonth, toDay} from '../../../utils/dates';

export function MonthStepper({month, onChange}: {month: string; onChange(month: string): void}) {
  const {t} = useTranslation();
  const step = (months: number) => onChange(toDay(moment(month).add(months, 'months')));
  return (
    <Card flush className="flex-row items-center px-1">
      <IconButton
        icon="chevron-left"
        label={t('commission.targets.previousMonth')}
        onPress={() => step(-1)}
      />
      <Text variant="strong" aria-live="polite" className="flex-1 text-center">
        {formatMonth(month)}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('commission.targets.nextMonth')}
        onPress={() => step(1)}
      />
    </Card>
  );
}
