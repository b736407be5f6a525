import {formatRupees} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton, Photo, Row, StatusChip, Stepper, Text} from '../../../components';
import type {CartLine} from '../../../features/cart-lines';
import type {PricedLine} from '../use-checkout';

interface CartRowProps {
  line: PricedLine;
  onChange(line: CartLine): void;
}

export function CartRow({line: {priceNow, ...line}, onChange}: CartRowProps) {
  const {t} = useTranslation();
  const {partNumber, qty, unitPrice} = line;
  return (
    <Row
      leading={<Photo source={line.imageUrl} size={60} icon="disc" />}
      overline={partNumber}
      title={line.name}
      subtitle={
        priceNow === null ? null : t('catalogue.cart.each', {price: formatRupees(priceNow)})
      }
      trailing={
        <IconButton
          icon="trash-can-outline"
          tone="muted"
          label={t('common.removeNamed', {name: partNumber})}
          onPress={() => onChange({...line, qty: 0})}
        />
      }>
      {priceNow === null ? (
        <StatusChip tone="danger" label={t('catalogue.cart.withdrawn')} />
      ) : (
        <View className="-mt-2 flex-row items-center gap-2">
          <View className="flex-1">
            <Text variant="heading">{formatRupees(qty * priceNow)}</Text>
            {priceNow !== unitPrice && (
              <StatusChip
                tone="warning"
                label={t('catalogue.cart.was', {price: formatRupees(unitPrice)})}
              />
            )}
          </View>
          <Stepper
            name={partNumber}
            value={qty}
            min={1}
            onChange={next => onChange({...line, qty: next})}
          />
        </View>
      )}
    </Row>
  );
}
