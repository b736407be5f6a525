import type {Page} from '@brakeline/contract';
import type {SkipToken} from '@reduxjs/toolkit/query';
import {useMemo} from 'react';
import type {PagedEndpoint} from '../services/api';
import type {Paged} from '../utils/paged';
import {useLastSeen} from './use-last-seen';
import {useRefreshing} from './use-refreshing';
import {useWorded} from './use-worded';

/** Reads a `paged` list. Its first page opens from the device's copy, and it keeps itself fresh. */
export function usePaged<Input, Answer extends Page<unknown>>(
  endpoint: PagedEndpoint<Input, Answer>,
  input: NoInfer<Input> | SkipToken,
): Paged<Answer['items'][number]> & {firstPage: Answer | undefined} {
  const list = endpoint.useInfiniteQuery(input);
  const pages = list.currentData?.pages;
  const {answer: firstPage, error} = useLastSeen<Answer>(endpoint.name, input, {
    answer: pages?.[0],
    error: list.error,
  });
  const items = useMemo(
    () => firstPage && (pages ?? [firstPage]).flatMap(page => page.items),
    [firstPage, pages],
  );
  return {
    items: useWorded(items),
    firstPage: useWorded(firstPage),
    error,
    loadingMore: list.isFetchingNextPage,
    loadMore() {
      if (list.hasNextPage) void list.fetchNextPage();
    },
    ...useRefreshing(() => list.isUninitialized || list.refetch(), list.isFetching),
  };
}
