import {
  exportRoutes,
  formatRupees,
  orderStatuses,
  type Order,
  type OrderFilters,
} from '@brakeline/contract';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ChipBar,
  DateRangeFilter,
  FilterChips,
  PagedList,
  PickerFilter,
  Row,
  SearchBar,
  useSearch,
} from '../../components';
import {useExportButton} from '../../hooks/use-export-button';
import {useUnsent} from '../../hooks/use-outbox';
import {useRegionFilter} from '../../hooks/use-region-filter';
import {usePaged} from '../../hooks/use-paged';
import {useUser} from '../../hooks/use-session';
import {ordersApi} from '../../services/orders.api';
import {formatDay} from '../../utils/dates';
import type {ScreenProps} from '../../utils/screen-props';
import {UnsentOrders} from './components/unsent-orders';
import {statusChip, statusLooks} from './order-status';

function OrderRow({order}: {order: Order}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const name = t('orders.numbered', {number: order.number});
  const day = formatDay(order.createdAt);
  return (
    <Row
      {...statusLooks[order.status]}
      {...(useUser().role === 'retailer'
        ? {title: name, subtitle: day}
        : {title: order.shopName, subtitle: `${name} · ${day}`})}
      value={formatRupees(order.total)}
      status={statusChip(order.status)}
      onPress={() => navigation.navigate('OrderDetail', {id: order.id})}
    />
  );
}

function ReportFilters({
  filters,
  onChange,
}: {
  filters: OrderFilters;
  onChange(changes: OrderFilters): void;
}) {
  const regionFilter = useRegionFilter(filters.regionId, regionId => onChange({regionId}));
  return (
    <ChipBar>
      <DateRangeFilter clearable value={filters} onChange={onChange} />
      <PickerFilter {...regionFilter} />
    </ChipBar>
  );
}

export function OrdersScreen({route}: ScreenProps<'OrderList'>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {role} = useUser();
  const [q, search] = useSearch();
  const [chosen, setChosen] = useState(route.params ?? {});
  const choose = (changes: OrderFilters) => setChosen({...chosen, ...changes});
  const filters = {...chosen, q};
  const orders = usePaged(ordersApi.list, filters);
  useExportButton(exportRoutes.orders, filters);
  const statuses = new Set([undefined, route.params?.status, ...orderStatuses]);
  const unsent = useUnsent('order', orders.items).filter(
    ({input}) => !filters.retailerId || input.retailerId === filters.retailerId,
  );
  const browse = {
    label: t('catalogue.cart.browse'),
    onPress: () => navigation.navigate('Catalogue'),
  };

  return (
    <PagedList
      list={orders}
      keyOf={order => order.id}
      renderItem={order => <OrderRow order={order} />}
      toolbar={
        <>
          <SearchBar
            {...search}
            placeholder={t(role === 'retailer' ? 'orders.searchOwn' : 'orders.search')}
          />
          <FilterChips
            label={t('common.status')}
            options={Array.from(statuses, value => ({
              value,
              label: t(value ? `orders.statuses.${value}` : 'common.all'),
            }))}
            value={filters.status}
            onChange={status => choose({status})}
          />
          {role === 'admin' && <ReportFilters filters={filters} onChange={choose} />}
        </>
      }
      header={!q && !filters.status && unsent.length > 0 && <UnsentOrders items={unsent} />}
      searching={!!q}
      filterKey={JSON.stringify(filters)}
      empty={{
        icon: 'truck-outline',
        title: t('orders.empty'),
        message: t('orders.emptyHint'),
        action: role === 'retailer' ? browse : undefined,
      }}
    />
  );
}
