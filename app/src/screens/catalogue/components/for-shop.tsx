import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, QueryView, Screen} from '../../../components';
import {accountName} from '../../../components/accounts/standing';
import {useShops} from '../../../hooks/use-shops';
import type {Buyer} from '../buyer';

interface ForShopProps {
  retailerId: string;
  children(buyer: Required<Buyer>): ReactNode;
}

/** Finds the shop that a salesman is buying for. */
export function ForShop({retailerId, children}: ForShopProps) {
  const {t} = useTranslation();
  const shops = useShops();
  const shop = shops.data?.find(({id}) => id === retailerId);
  if (shop?.regionId)
    return children({retailerId, regionId: shop.regionId, shopName: accountName(shop)});
  return (
    <Screen>
      <QueryView query={shops}>
        {() => <EmptyState icon="store-off-outline" title={t('catalogue.book.gone')} />}
      </QueryView>
    </Screen>
  );
}
