import type {Ledger} from '@brakeline/contract';
import {skipToken} from '@reduxjs/toolkit/query';
import {useRead} from '../../hooks/use-read';
import {useUser} from '../../hooks/use-session';
import {retailersApi} from '../../services/users.api';

export interface Shop {
  retailerId: string;
  /** Left out where retailers act for themselves. */
  shopName?: string;
}

export interface ShopSheetProps extends Shop {
  onClose(): void;
}

/** Without signal a salesman may not have the shop's ledger, but its payment still needs a name. */
export function useShop(retailerId: string, ledger: Ledger | undefined): Shop {
  const {role} = useUser();
  const {data: shops} = useRead(retailersApi.all, role === 'salesman' && !ledger ? {} : skipToken);
  const named = ledger ?? shops?.find(({id}) => id === retailerId);
  return role === 'retailer' ? {retailerId} : {retailerId, shopName: named?.shopName ?? undefined};
}
