import {useMemo} from 'react';
import {selectOutboxItems, type OutboxItem, type OutboxKind} from '../features/outbox.slice';
import {useAppSelector, useData} from './use-data';

export const useOutbox = () => useData().outbox;

/** The signed-in user's items, oldest first. */
export function useOutboxItems<Kind extends OutboxKind = OutboxKind>(kind?: Kind) {
  const items = useAppSelector(selectOutboxItems);
  return useMemo(
    () =>
      items.filter(
        (item): item is Extract<OutboxItem, {kind: Kind}> => !kind || item.kind === kind,
      ),
    [items, kind],
  );
}

/** Newest first. One whose reply was lost has `arrived` and is still in the outbox, but shows once. */
export function useUnsent<Kind extends OutboxKind>(
  kind: Kind,
  arrived: readonly {clientId: string | null}[] = [],
) {
  const onServer = new Set(arrived.map(({clientId}) => clientId));
  return useOutboxItems(kind)
    .filter(({state, clientId}) => state !== 'sent' && !onServer.has(clientId))
    .reverse();
}

export function useOutboxCounts() {
  const counts = {waiting: 0, refused: 0, sent: 0};
  for (const {state} of useOutboxItems()) counts[state] += 1;
  return counts;
}
