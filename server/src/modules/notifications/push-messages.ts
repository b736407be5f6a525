import {notificationKinds, type PushMessage, wordNotification} from '@brakeline/contract';
import * as z from 'zod';
import type {Transaction} from '../../database/transaction.ts';
import {found} from '../../platform/refusal.ts';
import {findAnnouncement, findShop, type PushDevice} from './push.queries.ts';

/** What a push is about. It waits in the job queue, out of erasure's reach, so it holds no names. */
export const pushSubject = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('announcement'), recordId: z.string()}),
  z.object({
    kind: z.enum(notificationKinds),
    recordId: z.string(),
    subjectId: z.string(),
    label: z.string().nullable(),
    amount: z.number().nullable(),
  }),
]);
export type PushSubject = z.output<typeof pushSubject>;

/** Reads what the words need once, and gives a way to write them for each device's user. */
export async function messageWriter(
  tx: Transaction,
  about: PushSubject,
): Promise<(device: PushDevice) => PushMessage> {
  const {kind, recordId} = about;
  if (about.kind === 'announcement') {
    const {title, body} = found(await findAnnouncement(tx, recordId));
    return ({userId}) => ({userId, kind, recordId, title, body});
  }
  const [shop] = await findShop(tx, about.subjectId);
  return ({userId, language}) => {
    const subjectName = shop && shop.id !== userId ? shop.name : null;
    return {userId, kind, recordId, ...wordNotification({...about, subjectName}, language)};
  };
}
