import {
  formatRupees,
  priceRoutes,
  toDecimal,
  type Price,
  type Product,
  type Region,
} from '@brakeline/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionRow, FormSheet, Row, toast, useConfirm} from '../../../components';
import {useWrite} from '../../../hooks/use-write';
import {pricesApi} from '../../../services/catalogue.api';

interface PriceRowProps {
  product: Product;
  region: Region;
  price: Price | undefined;
}

export function PriceRow({product, region, price}: PriceRowProps) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const [setPrice] = useWrite(pricesApi.set);
  const [withdrawPrice] = useWrite(pricesApi.withdraw);
  const [editing, setEditing] = useState(false);
  const key = {productId: product.id, regionId: region.id};
  const row = {
    icon: 'map-marker-outline',
    title: region.name,
    onPress: () => setEditing(true),
  } as const;

  async function withdraw() {
    const confirmed = await confirm({
      title: t('manage.prices.withdrawQuestion', {region: region.name}),
      message: t('manage.prices.withdrawWarning'),
      confirmLabel: t('manage.prices.withdraw'),
      danger: true,
    });
    if (confirmed) await withdrawPrice(key).catch(toast.failure);
  }

  return (
    <>
      {price ? (
        <ActionRow
          {...row}
          subtitle={t('catalogue.mrp', {amount: formatRupees(price.mrp)})}
          value={formatRupees(price.unitPrice)}
          actions={[
            {label: t('common.edit'), icon: 'pencil-outline', onPress: row.onPress},
            {
              label: t('manage.prices.withdraw'),
              icon: 'tag-off-outline',
              tone: 'danger',
              onPress: withdraw,
            },
          ]}
        />
      ) : (
        <Row
          {...row}
          tone="muted"
          subtitle={t('manage.prices.none')}
          status={{label: t('manage.prices.set'), tone: 'accent'}}
        />
      )}
      {editing && (
        <FormSheet
          title={t('manage.prices.in', {region: region.name})}
          subtitle={`${product.partNumber} · ${product.name}`}
          icon="tag-outline"
          schema={priceRoutes.set.input}
          fixed={key}
          initial={price && {unitPrice: toDecimal(price.unitPrice), mrp: toDecimal(price.mrp)}}
          fields={[
            {
              name: 'unitPrice',
              kind: 'amount',
              label: t('manage.prices.unitPrice'),
              hint: t('manage.prices.beforeTax'),
            },
            {name: 'mrp', kind: 'amount', label: t('manage.prices.mrp')},
          ]}
          onSubmit={setPrice}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
