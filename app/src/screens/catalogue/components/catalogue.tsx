import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FilterChips, PagedList, SearchBar, Text} from '../../../components';
import {useCart} from '../../../hooks/use-cart';
import {useCatalogue} from '../../../hooks/use-catalogue';
import {useWide} from '../../../theme';
import {formatInstant} from '../../../utils/dates';
import type {Buyer} from '../buyer';
import {CartBar} from './cart-bar';
import {PartRow} from './part-row';

interface CatalogueProps {
  buyer: Buyer;
  onViewCart(): void;
}

/** Reads the cart itself, so that a stepper's tap does not draw the list again. */
function ViewCartBar({buyer, onViewCart}: CatalogueProps) {
  const {t} = useTranslation();
  const {lines} = useCart(buyer.retailerId);
  if (lines.length === 0) return null;
  return <CartBar lines={lines} action={{label: t('catalogue.cart.view'), onPress: onViewCart}} />;
}

export function Catalogue({buyer, onViewCart}: CatalogueProps) {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const [category, setCategory] = useState<string>();
  const q = typed.trim();
  const catalogue = useCatalogue(buyer, {q, category});
  const {categories, pricesAsOf} = catalogue;

  return (
    <PagedList
      list={catalogue}
      columns={useWide() ? 2 : 1}
      keyOf={part => part.id}
      renderItem={part => <PartRow part={part} retailerId={buyer.retailerId} />}
      toolbar={
        <>
          {!!buyer.shopName && (
            <Text variant="strong" numberOfLines={1} className="-my-1">
              {buyer.shopName}
            </Text>
          )}
          <SearchBar value={typed} onChange={setTyped} placeholder={t('catalogue.search')} />
          {categories.length > 0 && (
            <FilterChips
              label={t('catalogue.category')}
              options={[
                {value: undefined, label: t('common.all')},
                ...categories.map(name => ({value: name, label: name})),
              ]}
              value={category}
              onChange={setCategory}
            />
          )}
        </>
      }
      header={
        !!pricesAsOf && (
          <Text variant="small" weight="medium" className="-my-1">
            {t('catalogue.pricesAsOf', {time: formatInstant(pricesAsOf)})}
          </Text>
        )
      }
      searching={!!(q || category)}
      filterKey={`${category} ${q}`}
      empty={{
        icon: 'view-grid-outline',
        title: t('catalogue.empty'),
        message: t('catalogue.emptyHint'),
      }}
      floating={<ViewCartBar buyer={buyer} onViewCart={onViewCart} />}
    />
  );
}
