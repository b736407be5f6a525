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

export type Refreshable = Pick<Paged<unknown>, 'error' | 'refreshing' | 'refresh'>;

/** Gives a screen's several reads one failure notice, one Retry and one pull to refresh. */
export const together = (...reads: Refreshable[]) => ({
  error: reads.find(read => read.error)?.error,
  refreshing: reads.some(read => read.refreshing),
  refresh: () => Promise.all(reads.map(read => read.refresh())),
});
