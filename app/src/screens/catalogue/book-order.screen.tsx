import {formatRupees} from '@brakeline/contract';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PagedList, Row, SearchBar, SectionTitle} from '../../components';
import {accountName} from '../../components/accounts/standing';
import {useCart} from '../../hooks/use-cart';
import {useShopList, type Shop} from '../../hooks/use-shops';

function ShopRow({shop}: {shop: Shop}) {
  const {id, address} = shop;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {total} = useCart(id);
  return (
    <Row
      initials={accountName(shop)}
      title={accountName(shop)}
      subtitle={address}
      onPress={() => navigation.navigate('RetailerCatalogue', {retailerId: id})}
      {...(total > 0 && {
        value: formatRupees(total),
        status: {label: t('catalogue.book.inCart'), tone: 'accent'},
      })}
    />
  );
}

export function BookOrderScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [q, setQ] = useState('');
  const shops = useShopList(q);
  return (
    <PagedList
      list={{...shops, items: shops.items?.filter(({status}) => status === 'active')}}
      keyOf={shop => shop.id}
      renderItem={shop => <ShopRow shop={shop} />}
      toolbar={<SearchBar value={q} onChange={setQ} placeholder={t('catalogue.book.search')} />}
      header={
        !q && (
          <>
            <Row
              icon="truck-outline"
              tone="violet"
              title={t('orders.title')}
              subtitle={t('catalogue.book.ordersHint')}
              onPress={() => navigation.navigate('OrderList')}
            />
            <SectionTitle title={t('catalogue.book.choose')} />
          </>
        )
      }
      searching={!!q}
      filterKey={q}
      empty={{
        icon: 'storefront-outline',
        title: t('catalogue.book.empty'),
        message: t('catalogue.book.emptyHint'),
      }}
    />
  );
}
