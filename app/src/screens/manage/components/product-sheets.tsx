import {productRoutes, type Product} from '@brakeline/contract';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {FormSheet} from '../../../components';
import {useWrite} from '../../../hooks/use-write';
import {productsApi} from '../../../services/catalogue.api';

function useProductForm() {
  const {t} = useTranslation();
  return {
    icon: 'disc',
    fields: [
      {
        name: 'partNumber',
        kind: 'text',
        label: t('manage.products.partNumber'),
        input: {autoCapitalize: 'characters', autoCorrect: false},
      },
      {name: 'name', kind: 'text', label: t('common.name')},
      {name: 'category', kind: 'text', label: t('catalogue.category')},
      {name: 'vehicleFit', kind: 'text', label: t('manage.products.vehicleFit')},
      {name: 'imageUrl', kind: 'photos', label: t('common.photo'), optional: true},
    ],
    errorFields: {part_number_in_use: 'partNumber'},
  } as const;
}

/** Goes on to the new product's prices, since nobody can buy it without one. */
export function NewProductSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [create] = useWrite(productsApi.create);
  return (
    <FormSheet
      {...useProductForm()}
      title={t('manage.products.add')}
      schema={productRoutes.create.input}
      onSubmit={product =>
        create(product).then(({id}) => navigation.navigate('ProductDetail', {id}))
      }
      onClose={onClose}
    />
  );
}

export function EditProductSheet({product, onClose}: {product: Product; onClose(): void}) {
  const {t} = useTranslation();
  const [update] = useWrite(productsApi.update);
  return (
    <FormSheet
      {...useProductForm()}
      title={t('manage.products.edit')}
      schema={productRoutes.update.input}
      fixed={{id: product.id}}
      initial={product}
      onSubmit={update}
      onClose={onClose}
    />
  );
}
