import {searchKey, searchWords, type UserWithDues} from '@brakeline/contract';
import {retailersApi} from '../services/users.api';
import type {Paged} from '../utils/paged';
import {useCataloguesOf} from './use-catalogue';
import {useRead} from './use-read';

export type Shop = UserWithDues;

/** All of a salesman's retailers, which the device keeps for markets without signal. */
export const useShops = () => useRead(retailersApi.all, {});

export function searchShops({data, ...state}: ReturnType<typeof useShops>, q: string): Paged<Shop> {
  const words = searchWords(q);
  const items = data?.filter(({shopName, name, phone, address}) => {
    const key = searchKey(shopName ?? '', name, phone ?? '', address ?? '');
    return words.every(word => key.includes(word));
  });
  return {...state, items, loadingMore: false, loadMore() {}};
}

/** The shops that match a search. Showing them also keeps their regions' prices on the device. */
export function useShopList(q: string): Paged<Shop> {
  const shops = useShops();
  useCataloguesOf(shops.data);
  return searchShops(shops, q);
}
