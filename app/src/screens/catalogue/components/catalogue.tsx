import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import {FilterChips, PagedList, SearchBar, Text, withAll} from '../../../components';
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
const ViewCartBar = memo(({retailerId, onPress}: {retailerId?: string; onPress(): void}) => {
  const {t} = useTranslation();
  const {lines} = useCart(retailerId);
  if (lines.length === 0) return null;
  return <CartBar lines={lines} action={{label: t('catalogue.cart.view'), onPress}} />;
});

interface CategoryChipsProps {
  categories: string[];
  value?: string;
  onChange(category?: string): void;
}

const CategoryChips = memo(({categories, value, onChange}: CategoryChipsProps) => {
  const {t} = useTranslation();
  if (categories.length === 0) return null;
  return (
    <FilterChips
      label={t('catalogue.category')}
      options={withAll(categories, name => name)}
      value={value}
      onChange={onChange}
    />
  );
});

const PricesAsOf = memo(({instant}: {instant: string}) => {
  const {t} = useTranslation();
  return (
    <Text variant="small" weight="medium" className="-my-1">
      {t('catalogue.pricesAsOf', {time: formatInstant(instant)})}
    </Text>
  );
});

export function Catalogue({buyer, onViewCart}: CatalogueProps) {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const [category, setCategory] = useState<string>();
  const q = typed.trim();
  const catalogue = useCatalogue(buyer, {q, category});
  const {categories, pricesAsOf} = catalogue;
  const viewCart = useLatestCallback(onViewCart);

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
          <CategoryChips categories={categories} value={category} onChange={setCategory} />
        </>
      }
      header={!!pricesAsOf && <PricesAsOf instant={pricesAsOf} />}
      searching={!!(q || category)}
      filterKey={`${category} ${q}`}
      empty={{
        icon: 'view-grid-outline',
        title: t('catalogue.empty'),
        message: t('catalogue.emptyHint'),
      }}
      floating={<ViewCartBar retailerId={buyer.retailerId} onPress={viewCart} />}
    />
  );
}
