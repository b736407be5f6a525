import {formatRupees} from '@brakeline/contract';
import type {Field, UseOptions} from '../../components';
import {usePaged} from '../../hooks/use-paged';
import {i18n} from '../../i18n';
import {ledgerApi} from '../../services/ledger.api';
import {ordersApi} from '../../services/orders.api';
import {formatDay} from '../../utils/dates';

const openBillsOf = (retailerId: string): UseOptions =>
  function useOpenBills(q) {
    const bills = usePaged(ledgerApi.openItems, {retailerId, type: 'bill', q});
    const items = bills.items?.map(({refId, reference, open, dueDate}) => ({
      value: refId,
      label: reference,
      detail: i18n.t('ledger.openAndDue', {amount: formatRupees(open), due: formatDay(dueDate)}),
    }));
    return {...bills, items};
  };

const deliveredOrdersOf = (retailerId: string): UseOptions =>
  function useDeliveredOrders(q) {
    const orders = usePaged(ordersApi.list, {retailerId, status: 'delivered', q});
    const items = orders.items?.map(({id, number, total, createdAt}) => ({
      value: id,
      label: i18n.t('orders.numbered', {number}),
      detail: `${formatDay(createdAt)} · ${formatRupees(total)}`,
    }));
    return {...orders, items};
  };

export const billPicker = (
  retailerId: string,
  chosen?: {refId: string; reference: string},
): Field<'billId'> => ({
  name: 'billId',
  kind: 'picker',
  label: i18n.t('ledger.againstBill'),
  placeholder: i18n.t('ledger.oldestFirst'),
  optional: true,
  useOptions: openBillsOf(retailerId),
  known: [{value: chosen?.refId, label: chosen?.reference}],
});

export const orderPicker = (retailerId: string): Field<'orderId'> => ({
  name: 'orderId',
  kind: 'picker',
  label: i18n.t('ledger.deliveredOrder'),
  required: true,
  useOptions: deliveredOrdersOf(retailerId),
});

export const reasonField = (): Field<'reason'> => ({
  name: 'reason',
  kind: 'text',
  label: i18n.t('common.reason'),
  hint: i18n.t('ledger.retailerSeesReason'),
});
