import {formatPhone, type UserFilters} from '@brakeline/contract';
import type {Option} from '../components';
import {accountName} from '../components/accounts/standing';
import {productsApi, regionsApi} from '../services/catalogue.api';
import {usersApi} from '../services/users.api';
import type {Paged} from '../utils/paged';
import {usePaged} from './use-paged';

const asOptions = <Item>(list: Paged<Item>, toOption: (item: Item) => Option): Paged<Option> => ({
  ...list,
  items: list.items?.map(toOption),
});

export const useRegionOptions = (q?: string) =>
  asOptions(usePaged(regionsApi.list, {q, active: true}), ({id, name}) => ({
    value: id,
    label: name,
  }));

export const useProductOptions = (q?: string) =>
  asOptions(usePaged(productsApi.list, {q, active: true}), product => ({
    value: product.id,
    label: `${product.partNumber} · ${product.name}`,
    detail: product.vehicleFit,
  }));

export const useUserOptions = (filters: UserFilters) =>
  asOptions(usePaged(usersApi.list, filters), user => ({
    value: user.id,
    label: accountName(user),
    detail: [user.phone && formatPhone(user.phone), user.regionName].filter(Boolean).join(' · '),
  }));

export const useSalesmanOptions = (q?: string) =>
  useUserOptions({q, role: 'salesman', status: 'active'});

/** One who has left may still have retailers, or be owed commission. */
export const useAnySalesmanOptions = (q?: string) => useUserOptions({q, role: 'salesman'});
