import {
  billRoutes,
  formatRupees,
  nextStatuses,
  orderRoutes,
  type OrderDetail,
} from '@brakeline/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, FormSheet, toast, useConfirm} from '../../../components';
import {billErrorFields, billFields, newBillValues} from '../../../components/ledger/bill-fields';
import {useWrite} from '../../../hooks/use-write';
import {ledgerApi} from '../../../services/ledger.api';
import {ordersApi} from '../../../services/orders.api';
import {statusLooks} from '../order-status';
import {ConfirmSheet} from './confirm-sheet';

/** The next step of an order, and its billing. */
export function AdminActions({order}: {order: OrderDetail}) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const [changeStatus, {busy}] = useWrite(ordersApi.changeStatus);
  const [attachBill] = useWrite(ledgerApi.attachBill);
  const [sheet, setSheet] = useState<'confirmed' | 'dispatched' | 'bill'>();
  const close = () => setSheet(undefined);
  const next = nextStatuses(order, 'admin').find(
    status => status !== 'cancelled' && status !== 'placed',
  );

  async function deliver() {
    const confirmed = await confirm({
      title: t('orders.deliverQuestion', {number: order.number}),
      message: t('orders.deliverWarning'),
      confirmLabel: t('orders.moves.delivered'),
    });
    if (confirmed) await changeStatus({id: order.id, status: 'delivered'}).catch(toast.failure);
  }

  return (
    <>
      {next && (
        <Button
          label={t(`orders.moves.${next}`)}
          icon={statusLooks[next].icon}
          busy={busy}
          onPress={next === 'delivered' ? deliver : () => setSheet(next)}
        />
      )}
      {order.status !== 'cancelled' && (
        <Button
          variant="outline"
          icon="receipt-text-plus-outline"
          label={t('orders.attachBill')}
          onPress={() => setSheet('bill')}
        />
      )}
      {sheet === 'confirmed' && <ConfirmSheet order={order} onClose={close} />}
      {sheet === 'dispatched' && (
        <FormSheet
          title={t('orders.moves.dispatched')}
          subtitle={order.shopName}
          icon={statusLooks.dispatched.icon}
          schema={orderRoutes.changeStatus.input}
          fixed={{id: order.id, status: 'dispatched'}}
          fields={[
            {name: 'carrier', kind: 'text', label: t('orders.carrier'), required: true},
            {
              name: 'trackingNo',
              kind: 'text',
              label: t('orders.trackingNo'),
              optional: true,
              input: {autoCapitalize: 'characters', autoCorrect: false},
            },
          ]}
          submitLabel={t('orders.moves.dispatched')}
          onSubmit={changeStatus}
          onClose={close}
        />
      )}
      {sheet === 'bill' && (
        <FormSheet
          title={t('orders.attachBill')}
          subtitle={t('orders.billSubtitle', {total: formatRupees(order.total)})}
          icon="receipt-text-plus-outline"
          schema={billRoutes.attach.input}
          fixed={{orderId: order.id}}
          initial={newBillValues()}
          fields={billFields()}
          errorFields={billErrorFields}
          submitLabel={t('orders.attachBill')}
          successMessage={t('orders.billAttached')}
          onSubmit={attachBill}
          onClose={close}
        />
      )}
    </>
  );
}
