import {exportRoutes, type Product} from '@brakeline/contract';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActionRow,
  AddButton,
  editableRow,
  FilterChips,
  PagedList,
  Photo,
  SearchBar,
  useSearch,
} from '../../components';
import {useExportButton} from '../../hooks/use-export-button';
import {usePaged} from '../../hooks/use-paged';
import {useWrite} from '../../hooks/use-write';
import {productsApi} from '../../services/catalogue.api';
import {EditProductSheet, NewProductSheet} from './components/product-sheets';

export function ProductsScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [q, search] = useSearch();
  const [active, setActive] = useState<boolean>();
  const filters = {q, active};
  const products = usePaged(productsApi.list, filters);
  useExportButton(exportRoutes.catalogue, filters);
  const [update] = useWrite(productsApi.update);
  const [adding, setAdding] = useState(false);
  const [editing, setEditing] = useState<Product>();

  return (
    <>
      <PagedList
        list={products}
        keyOf={product => product.id}
        renderItem={product => (
          <ActionRow
            {...editableRow(product, () => setEditing(product), update)}
            leading={<Photo source={product.imageUrl} size={52} icon="disc" />}
            overline={product.partNumber}
            title={product.name}
            subtitle={product.vehicleFit}
            onPress={() => navigation.navigate('ProductDetail', {id: product.id})}
          />
        )}
        toolbar={
          <>
            <SearchBar {...search} placeholder={t('catalogue.search')} />
            <FilterChips
              label={t('common.status')}
              options={[
                {value: undefined, label: t('common.all')},
                {value: true, label: t('common.active')},
                {value: false, label: t('common.inactive')},
              ]}
              value={active}
              onChange={setActive}
            />
          </>
        }
        searching={!!q || active !== undefined}
        filterKey={`${active} ${q}`}
        empty={{
          icon: 'disc',
          title: t('manage.products.empty'),
          message: t('manage.products.emptyHint'),
        }}
        floating={<AddButton label={t('manage.products.add')} onPress={() => setAdding(true)} />}
      />
      {adding && <NewProductSheet onClose={() => setAdding(false)} />}
      {editing && <EditProductSheet product={editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
