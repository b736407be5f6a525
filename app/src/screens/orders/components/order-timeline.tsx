import {formatRupees, orderStatuses, type OrderDetail} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {Timeline, type TimelineStep} from '../../../components';
import {formatInstant} from '../../../utils/dates';

const usualCourse = orderStatuses.filter(status => status !== 'cancelled');

export function OrderTimeline({order}: {order: OrderDetail}) {
  const {t} = useTranslation();

  const past = order.history.map(({status, at, total, reason, byRole}, step): TimelineStep => {
    const before = order.history[step - 1]?.total ?? total;
    const notes = [
      status === 'cancelled' && t(`common.roles.${byRole}`),
      total < before && t('orders.cut', {from: formatRupees(before), to: formatRupees(total)}),
      reason,
    ];
    return {
      label: t(`orders.statuses.${status}`),
      state: status === 'cancelled' ? 'stopped' : 'done',
      time: formatInstant(at),
      note: notes.filter(Boolean).join(' · '),
    };
  });
  const ahead = order.status === 'cancelled' ? [] : usualCourse.slice(past.length);

  return (
    <Timeline
      steps={[
        ...past,
        ...ahead.map((status): TimelineStep => ({
          label: t(`orders.statuses.${status}`),
          state: 'waiting',
        })),
      ]}
    />
  );
}
