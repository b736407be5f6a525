import {skipToken} from '@reduxjs/toolkit/query';
import {ledgerApi} from '../services/ledger.api';
import {retailersApi} from '../services/users.api';
import {usePaged} from './use-paged';
import {useRead} from './use-read';
import {useUser} from './use-session';

/** Without signal a salesman may lack a shop's ledger, but his list has its name and dues. */
export function useLedger(retailerId: string) {
  const {role} = useUser();
  const {firstPage: ledger, ...lines} = usePaged(ledgerApi.list, {retailerId});
  const {data: shops} = useRead(retailersApi.all, role === 'salesman' && !ledger ? {} : skipToken);
  const dues = ledger ?? shops?.find(({id}) => id === retailerId);
  return {
    lines,
    dues,
    uncredited: ledger?.uncredited ?? [],
    /** Left out where retailers act for themselves. */
    shopName: (role !== 'retailer' && dues?.shopName) || undefined,
  };
}
