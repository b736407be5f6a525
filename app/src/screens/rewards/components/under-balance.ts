import type {ReactNode} from 'react';
import type {Paged} from '../../../utils/paged';

/** The props of a list that scrolls under the balance, and refreshes it along with itself. */
export interface UnderBalance {
  header: ReactNode;
  onRefresh(): unknown;
}

export const alsoRefreshing = <Item>(list: Paged<Item>, onRefresh: () => unknown): Paged<Item> => ({
  ...list,
  refresh() {
    list.refresh();
    onRefresh();
  },
});
