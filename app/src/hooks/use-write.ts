import {useCallback} from 'react';
import {wentStale} from '../features/connection.slice';
import type {WriteEndpoint} from '../services/api';
import {useAppDispatch} from './use-data';

/** Makes a `mutation`. The write resolves with the answer, or rejects with a Failure. */
export function useWrite<Input, Answer>(endpoint: WriteEndpoint<Input, Answer>) {
  const dispatch = useAppDispatch();
  const [trigger, {isLoading: busy}] = endpoint.useMutation();
  const write = useCallback(
    (input: Input): Promise<Answer> =>
      trigger(input)
        .unwrap()
        // A refusal often means that someone else changed the record, and a lost reply that we did.
        .finally(() => dispatch(wentStale())),
    [dispatch, trigger],
  );
  return [write, {busy}] as const;
}
