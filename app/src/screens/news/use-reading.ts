import type {NewsItem} from '@brakeline/contract';
import {useNavigationState, useRoute} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {wentStale} from '../../features/connection.slice';
import {useAppDispatch} from '../../hooks/use-data';
import {useInFront} from '../../hooks/use-in-front';
import {useOnline} from '../../hooks/use-online';
import {useWrite} from '../../hooks/use-write';
import {newsApi} from '../../services/news.api';

const REFRESH_EVERY_MS = 30_000;

/**
 * While the list is in front of the user, keeps it fresh and marks it as read. A filtered list
 * marks nothing, since one mark covers every type. Gives a test for what was new on this visit.
 */
export function useReading(items: readonly NewsItem[] = [], {filtered}: {filtered: boolean}) {
  const dispatch = useAppDispatch();
  const [markRead] = useWrite(newsApi.markRead);
  const [justRead, setJustRead] = useState<string[]>([]);
  const inFront = useInFront();
  const reading = useOnline() && inFront;
  const unread = filtered ? [] : items.filter(item => item.unread);
  const until = unread[0]?.at;

  const mark = useEffectEvent(() => {
    if (!until) return;
    setJustRead([...justRead, ...unread.map(({id}) => id)]);
    // If this fails they stay unread, and are marked on the next visit.
    void Promise.allSettled([markRead({until})]);
  });

  useEffect(() => {
    if (reading) mark();
  }, [reading, until]);

  useEffect(() => {
    if (!reading) return undefined;
    const timer = setInterval(() => dispatch(wentStale()), REFRESH_EVERY_MS);
    return () => clearInterval(timer);
  }, [dispatch, reading]);

  // Opening a record and coming back is still the same visit. Choosing another tab ends it.
  const {key} = useRoute();
  const visiting = useNavigationState(tabs => tabs.routes[tabs.index]?.key === key);
  useEffect(() => {
    if (!visiting) setJustRead([]);
  }, [visiting]);

  return (item: NewsItem) => item.unread || justRead.includes(item.id);
}
