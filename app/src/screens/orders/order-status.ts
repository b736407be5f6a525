import type {OrderStatus} from '@brakeline/contract';
import type {IconName, Status} from '../../components';
import {i18n} from '../../i18n';
import type {Tone} from '../../theme';

export const statusLooks: Record<OrderStatus, {icon: IconName; tone: Tone}> = {
  placed: {icon: 'clipboard-text-clock-outline', tone: 'warning'},
  confirmed: {icon: 'package-variant-closed', tone: 'info'},
  dispatched: {icon: 'truck-fast-outline', tone: 'violet'},
  delivered: {icon: 'check', tone: 'success'},
  cancelled: {icon: 'close', tone: 'danger'},
};

export const statusChip = (status: OrderStatus): Status => ({
  label: i18n.t(`orders.statuses.${status}`),
  tone: statusLooks[status].tone,
});
