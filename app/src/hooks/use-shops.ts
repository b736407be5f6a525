import {searchKey, searchWords, type User} from '@brakeline/contract';
import {usersApi} from '../services/users.api';
import type {Paged} from '../utils/paged';
import {useCataloguesOf} from './use-catalogue';
import {useRead} from './use-read';

export type Shop = User;

/** All of a salesman's retailers, which the device keeps for markets without signal. */
export const useShops = () => useRead(usersApi.all, {role: 'retailer'});

/** The shops that match a search. Showing them also keeps their regions' prices on the device. */
export function useShopList(q: string): Paged<Shop> {
  const {data, ...state} = useShops();
  useCataloguesOf(data);
  const words = searchWords(q);
  const items = data?.filter(({shopName, name, phone}) => {
    const key = searchKey(shopName ?? '', name, phone ?? '');
    return words.every(word => key.includes(word));
  });
  return {...state, items, loadingMore: false, loadMore() {}};
}
