import {exportRoutes, type Product} from '@brakeline/contract';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionRow, AddButton, FilterChips, PagedList, Photo, SearchBar} from '../../components';
import {editableRow} from './editable-row';
import {useExportButton} from '../../hooks/use-export-button';
import {usePaged} from '../../hooks/use-paged';
import {useWrite} from '../../hooks/use-write';
import {productsApi} from '../../services/catalogue.api';
import {useDebounced} from '../../utils/use-debounced';
import {EditProductSheet, NewProductSheet} from './components/product-sheets';

export function ProductsScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [typed, setTyped] = useState('');
  const [active, setActive] = useState<boolean>();
  const q = useDebounced(typed.trim());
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
            {...editableRow(product, {onEdit: setEditing, update})}
            leading={<Photo source={product.imageUrl} size={52} icon="disc" />}
            overline={product.partNumber}
            title={product.name}
            subtitle={product.vehicleFit}
            onPress={() => navigation.navigate('ProductDetail', {id: product.id})}
          />
        )}
        toolbar={
          <>
            <SearchBar value={typed} onChange={setTyped} placeholder={t('catalogue.search')} />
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
