import {
  formatRupees,
  orderRoutes,
  orderTotal,
  type OrderDetail,
  type OrderLine,
} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Details, FormSheet, Stepper, Text} from '../../../components';
import {useWrite} from '../../../hooks/use-write';
import {ordersApi} from '../../../services/orders.api';

interface SupplyProps {
  lines: readonly OrderLine[];
  onChange(lines: OrderLine[]): void;
}

function Supply({lines, onChange}: SupplyProps) {
  const {t} = useTranslation();
  return (
    <View className="gap-3">
      {lines.map(line => (
        <View key={line.productId} className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="strong">{line.partNumber}</Text>
            <Text variant="caption">{t('orders.ordered', {count: line.orderedQty})}</Text>
          </View>
          <Stepper
            name={line.partNumber}
            value={line.qty}
            max={line.orderedQty}
            onChange={qty =>
              onChange(lines.map(other => (other === line ? {...line, qty} : other)))
            }
          />
        </View>
      ))}
      <Details items={[{label: t('orders.total'), value: formatRupees(orderTotal(lines))}]} />
    </View>
  );
}

export function ConfirmSheet({order, onClose}: {order: OrderDetail; onClose(): void}) {
  const {t} = useTranslation();
  const [changeStatus] = useWrite(ordersApi.changeStatus);
  return (
    <FormSheet
      title={t('orders.moves.confirmed')}
      subtitle={t('orders.confirmHint')}
      icon="package-variant-closed"
      schema={orderRoutes.changeStatus.input}
      fixed={{id: order.id, status: 'confirmed'}}
      initial={{lines: order.lines}}
      fields={({lines}) => [
        {
          name: 'lines',
          kind: 'custom',
          label: t('orders.parts'),
          render: onChange => (
            <Supply
              lines={order.lines.map((line, place) => ({...line, ...lines?.[place]}))}
              onChange={onChange}
            />
          ),
        },
      ]}
      submitLabel={t('orders.moves.confirmed')}
      onSubmit={changeStatus}
      onClose={onClose}
    />
  );
}
