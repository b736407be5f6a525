import type {ReactNode} from 'react';
import type {Refreshable} from '../../../utils/paged';

/** The props of a list that scrolls under the balance. */
export interface UnderBalance {
  header: ReactNode;
  account: Refreshable;
}
