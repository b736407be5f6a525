import type {Product} from '@brakeline/contract';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActionRow,
  editableRow,
  EmptyState,
  Photo,
  QueryView,
  Screen,
  SectionTitle,
} from '../../components';
import {together} from '../../utils/paged';
import {useRead} from '../../hooks/use-read';
import {useWrite} from '../../hooks/use-write';
import {pricesApi, productsApi, regionsApi} from '../../services/catalogue.api';
import type {ScreenProps} from '../../utils/screen-props';
import {PriceRow} from './components/price-row';
import {EditProductSheet} from './components/product-sheets';

function Summary({product}: {product: Product}) {
  const [update] = useWrite(productsApi.update);
  const [editing, setEditing] = useState(false);
  return (
    <>
      <ActionRow
        {...editableRow(product, () => setEditing(true), update)}
        leading={<Photo source={product.imageUrl} size={72} icon="disc" />}
        overline={product.partNumber}
        title={product.name}
        subtitle={[product.category, product.vehicleFit].filter(Boolean).join(' · ')}
      />
      {editing && <EditProductSheet product={product} onClose={() => setEditing(false)} />}
    </>
  );
}

export function ProductDetailScreen({
  route: {
    params: {id},
  },
}: ScreenProps<'ProductDetail'>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const productRead = useRead(productsApi.get, {id});
  const regionsRead = useRead(regionsApi.all, {});
  const pricesRead = useRead(pricesApi.all, {productId: id});
  const all = {
    data: productRead.data &&
      regionsRead.data &&
      pricesRead.data && {
        product: productRead.data,
        regions: regionsRead.data,
        prices: pricesRead.data,
      },
    ...together(productRead, regionsRead, pricesRead),
  };

  return (
    <Screen onRefresh={all.refresh}>
      <QueryView query={all}>
        {({product, regions, prices}) => (
          <>
            <Summary product={product} />
            <SectionTitle title={t('manage.prices.title')} />
            {regions.map(region => (
              <PriceRow
                key={region.id}
                product={product}
                region={region}
                price={prices.find(({regionId}) => regionId === region.id)}
              />
            ))}
            {regions.length === 0 && (
              <EmptyState
                icon="map-marker-outline"
                title={t('manage.regions.empty')}
                message={t('manage.regions.emptyHint')}
                action={{
                  label: t('manage.regions.title'),
                  onPress: () => navigation.navigate('Regions'),
                }}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
