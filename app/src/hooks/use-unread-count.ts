import {newsApi} from '../services/news.api';
import {useOnline} from './use-online';
import {useRefreshing} from './use-refreshing';

const COUNT_EVERY_MS = 60_000;

/** Unlike `useRead`, it fails in silence: the user did not ask for it. */
export function useUnreadCount(): number {
  const pollingInterval = useOnline() ? COUNT_EVERY_MS : 0;
  const {data, refetch, isFetching} = newsApi.unread.useQuery({}, {pollingInterval});
  useRefreshing(refetch, isFetching);
  return data?.count ?? 0;
}
