import type {ReactNode} from 'react';
import type {Paged} from '../../../utils/paged';

type Read = Pick<Paged<unknown>, 'error' | 'refresh'>;

/** The props of a list that scrolls under the balance. */
export interface UnderBalance {
  header: ReactNode;
  account: Read;
}

/** Lets a list's pull to refresh, failure notice and Retry serve the balance too. */
export const alsoRefreshing = <Item>(list: Paged<Item>, account: Read): Paged<Item> => ({
  ...list,
  error: list.error ?? account.error,
  refresh() {
    list.refresh();
    account.refresh();
  },
});
