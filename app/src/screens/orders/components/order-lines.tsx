import {formatRupees, type OrderLine} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Text} from '../../../components';
import {formatCount} from '../../../utils/numbers';

export function OrderLines({lines}: {lines: readonly OrderLine[]}) {
  const {t} = useTranslation();
  return (
    <Card>
      {lines.map(({productId, name, partNumber, qty, orderedQty, unitPrice}) => (
        <View key={productId} accessible className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="strong">{name}</Text>
            <Text variant="caption">{`${partNumber} · ${formatCount(qty)} × ${formatRupees(unitPrice)}`}</Text>
            {qty < orderedQty && (
              <Text variant="small" tone="warning">
                {t('orders.ordered', {count: orderedQty})}
              </Text>
            )}
          </View>
          <Text weight="extrabold">{formatRupees(qty * unitPrice)}</Text>
        </View>
      ))}
    </Card>
  );
}
