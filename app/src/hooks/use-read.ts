import type {SkipToken} from '@reduxjs/toolkit/query';
import type {ReadEndpoint} from '../services/api';
import {useLastSeen} from './use-last-seen';
import {useRefreshing} from './use-refreshing';
import {useWorded} from './use-worded';

/** Reads a `query` or a `wholeList`. It opens from the device's copy and keeps itself fresh. */
export function useRead<Input, Answer>(
  endpoint: ReadEndpoint<Input, Answer>,
  input: NoInfer<Input> | SkipToken,
  {pollEveryMs}: {pollEveryMs?: number} = {},
) {
  const read = endpoint.useQuery(input, {pollingInterval: pollEveryMs});
  const {answer, error} = useLastSeen<Answer>(endpoint.name, input, {
    answer: read.currentData,
    error: read.error,
  });
  const reload = () => read.isUninitialized || read.refetch();
  return {data: useWorded(answer), error, ...useRefreshing(reload, read.isFetching)};
}
