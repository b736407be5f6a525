import {formatRupees, nextStatuses, type OrderDetail} from '@brakeline/contract';
import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, QueryView, Row, Screen, SectionTitle, StatusChip, Text} from '../../components';
import {useRead} from '../../hooks/use-read';
import {useUser} from '../../hooks/use-session';
import {ordersApi} from '../../services/orders.api';
import {formatDay} from '../../utils/dates';
import type {ScreenProps} from '../../utils/screen-props';
import {AdminActions} from './components/admin-actions';
import {BillRow} from './components/bill-row';
import {CancelOrder} from './components/cancel-order';
import {OrderAgain} from './components/order-again';
import {OrderLines} from './components/order-lines';
import {OrderTimeline} from './components/order-timeline';
import {statusChip, statusLooks} from './order-status';

function Order({order}: {order: OrderDetail}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {role} = useUser();
  const {dispatch} = order;
  const title = t('orders.numbered', {number: order.number});
  useEffect(() => navigation.setOptions({title}), [navigation, title]);

  return (
    <>
      <Card className="flex-row items-center">
        <View className="flex-1">
          {role !== 'retailer' && <Text variant="strong">{order.shopName}</Text>}
          <Text variant="caption">{t('orders.salesman', {name: order.salesmanName})}</Text>
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Text variant="title">{formatRupees(order.total)}</Text>
            <Text variant="caption">{t('orders.beforeTax')}</Text>
          </View>
        </View>
        <StatusChip {...statusChip(order.status)} />
      </Card>
      {role === 'admin' ? <AdminActions order={order} /> : <OrderAgain order={order} />}
      <Card>
        <OrderTimeline order={order} />
      </Card>
      {dispatch && (
        <Row
          {...statusLooks.dispatched}
          title={dispatch.carrier || t('orders.statuses.dispatched')}
          subtitle={[dispatch.trackingNo, formatDay(dispatch.dispatchedAt)]
            .filter(Boolean)
            .join(' · ')}
        />
      )}
      {order.bills.map(bill => (
        <BillRow key={bill.id} bill={bill} />
      ))}
      <SectionTitle title={t('orders.parts')} />
      <OrderLines lines={order.lines} />
      {nextStatuses(order, role).includes('cancelled') && <CancelOrder order={order} />}
    </>
  );
}

export function OrderDetailScreen({route}: ScreenProps<'OrderDetail'>) {
  const order = useRead(ordersApi.get, {id: route.params.id});
  return (
    <Screen onRefresh={order.refresh}>
      <QueryView query={order}>{data => <Order order={data} />}</QueryView>
    </Screen>
  );
}
