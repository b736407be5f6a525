import {formatRupees, type CatalogueItem} from '@brakeline/contract';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Photo, Row, Stepper, Text} from '../../../components';
import {lineFor} from '../../../features/cart-lines';
import {useCartActions, useCartQuantity} from '../../../hooks/use-cart';

interface PartProps {
  part: CatalogueItem;
  retailerId?: string;
}

function Quantity({part, retailerId}: PartProps) {
  const {t} = useTranslation();
  const qty = useCartQuantity(part.id, retailerId);
  const {setLines} = useCartActions(retailerId);
  const change = (next: number) => setLines([lineFor(part, next)]);
  return qty > 0 ? (
    <Stepper name={part.partNumber} value={qty} onChange={change} />
  ) : (
    <Button
      variant="tint"
      icon="plus"
      label={t('common.add')}
      aria-label={t('catalogue.addNamed', {name: part.partNumber})}
      onPress={() => change(1)}
    />
  );
}

export const PartRow = memo(({part, retailerId}: PartProps) => {
  const {t} = useTranslation();
  return (
    <Row
      leading={<Photo source={part.imageUrl} size={60} icon="disc" label={part.partNumber} />}
      overline={part.partNumber}
      title={part.name}
      subtitle={part.vehicleFit}>
      <View className="-mt-2 min-h-[50px] flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="heading">{formatRupees(part.unitPrice)}</Text>
          <Text variant="caption">{t('catalogue.mrp', {amount: formatRupees(part.mrp)})}</Text>
        </View>
        <Quantity part={part} retailerId={retailerId} />
      </View>
    </Row>
  );
});
