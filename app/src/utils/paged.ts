import type {Failure} from './failure';

/** A list that arrives page by page. `items` is undefined until the first page has. */
export interface Paged<Item> {
  items: Item[] | undefined;
  error?: Failure;
  refreshing: boolean;
  loadingMore: boolean;
  loadMore(): void;
  refresh(): void;
}
