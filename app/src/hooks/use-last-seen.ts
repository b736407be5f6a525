import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect, useRef} from 'react';
import {readFailed} from '../features/connection.slice';
import {answerSeen, answerWithdrawn} from '../features/last-seen.slice';
import {cacheKey} from '../services/api';
import {toFailure} from '../services/failures';
import {useAppDispatch, useAppSelector} from './use-data';

const isSearch = (input: unknown) => input instanceof Object && 'q' in input && !!input.q;

/** Keeps a read's answer on the device, and gives that copy until the server has answered. */
export function useLastSeen<Answer>(
  endpointName: string,
  input: unknown,
  read: {answer: Answer | undefined; error: unknown},
) {
  const dispatch = useAppDispatch();
  const key = input === skipToken || isSearch(input) ? null : cacheKey(endpointName, input);
  const copy = useAppSelector(state => (key ? state.lastSeen[key]?.answer : undefined));
  const error = read.error ? toFailure(read.error) : undefined;
  // What the server no longer lets this user read, such as a shop that was moved, must not linger.
  const withdrawn = error?.code === 'not_found' || error?.code === 'forbidden';

  useEffect(() => {
    if (!key) return;
    if (withdrawn) dispatch(answerWithdrawn(key));
    else if (read.answer !== undefined) dispatch(answerSeen({key, answer: read.answer}));
  }, [dispatch, key, read.answer, withdrawn]);

  // A read opens with the failure of its last visit, which is no news.
  const earlier = useRef(error);
  useEffect(() => {
    if (error && error !== earlier.current && !error.status) dispatch(readFailed(error));
    earlier.current = error;
  }, [dispatch, error]);

  // The copy was stored under this endpoint's own key.
  return {answer: withdrawn ? undefined : (read.answer ?? (copy as Answer | undefined)), error};
}
