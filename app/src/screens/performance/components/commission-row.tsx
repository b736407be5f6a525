import {type Commission, formatRupees} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {Row, type RowProps} from '../../../components';
import {formatDay} from '../../../utils/dates';
import {formatRate} from '../../../utils/numbers';

const looks = {
  delivery: {icon: 'percent', tone: 'success'},
  return: {icon: 'arrow-u-left-top', tone: 'danger', valueTone: 'danger'},
  reversedReturn: {icon: 'arrow-u-right-top', tone: 'success'},
} as const;

function causeOf({returned}: Commission): keyof typeof looks {
  if (returned === null) return 'delivery';
  return returned > 0 ? 'return' : 'reversedReturn';
}

interface CommissionRowProps extends Pick<RowProps, 'overline' | 'onPress' | 'children'> {
  commission: Commission;
}

export function CommissionRow({commission, ...row}: CommissionRowProps) {
  const {t} = useTranslation();
  const {shopName, orderNumber, orderTotal, returned, rate, amount, status, date} = commission;
  const cause = causeOf(commission);
  const sum = t(`commission.sum.${cause}`, {
    rate: formatRate(rate),
    value: formatRupees(Math.abs(returned ?? orderTotal)),
  });
  return (
    <Row
      {...looks[cause]}
      title={shopName ?? t('common.roles.retailer')}
      subtitle={`${t('orders.numbered', {number: orderNumber})} · ${formatDay(date)}\n${sum}`}
      value={formatRupees(amount)}
      status={{
        label: t(`commission.statuses.${status}`),
        tone: status === 'paid' ? 'success' : 'warning',
      }}
      {...row}
    />
  );
}
