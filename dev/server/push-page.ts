import {randomUUID} from 'node:crypto';
import {type NotificationFacts, type Role, wordNotification} from '@brakeline/contract';
import {and, desc, eq} from 'drizzle-orm';
import type {FastifyInstance} from 'fastify';
import {notifications, pushRegistrations, users} from '../../server/src/database/schema/index.ts';
import type {Db} from '../../server/src/database/transaction.ts';
import type {LocalPush} from './local-push.ts';
import {sendPage, table} from './page.ts';

type Script = Pick<NotificationFacts, 'kind' | 'label' | 'amount'> & {name: string; to: Role[]};

const scripts: Script[] = [
  {
    name: 'New order',
    kind: 'order_placed',
    label: '1284',
    amount: 10_710_00,
    to: ['admin', 'salesman', 'retailer'],
  },
  {
    name: 'Dispatch',
    kind: 'order_dispatched',
    label: '1284',
    amount: null,
    to: ['salesman', 'retailer'],
  },
  {
    name: 'Payment',
    kind: 'payment_verified',
    label: null,
    amount: 4_000_00,
    to: ['salesman', 'retailer'],
  },
  {
    name: 'Claim update',
    kind: 'claim_approved',
    label: 'Workshop cap',
    amount: null,
    to: ['retailer', 'mechanic'],
  },
];

const findDevices = (db: Db) =>
  db
    .select({token: pushRegistrations.token, user: users})
    .from(pushRegistrations)
    .innerJoin(users, eq(users.id, pushRegistrations.userId));

/** Where a user has had a real message of the kind, the script takes its record, so that it opens. */
async function play(script: Script, db: Db, push: LocalPush): Promise<void> {
  for (const {token, user} of await findDevices(db)) {
    if (!script.to.includes(user.role)) continue;
    const [latest] = await db
      .select()
      .from(notifications)
      .where(and(eq(notifications.userId, user.id), eq(notifications.kind, script.kind)))
      .orderBy(desc(notifications.createdAt))
      .limit(1);
    const facts = {...script, recordId: randomUUID(), subjectName: null, ...latest};
    const words = wordNotification(facts, user.language);
    await push.send(token, {userId: user.id, kind: facts.kind, recordId: facts.recordId, ...words});
  }
}

const button = ({name, kind, to}: Script) => `
  <p><button onclick="fetch('/dev/push/${kind}', {method: 'POST'}).then(() => location.reload())">${name}</button>
  to every signed-in ${to.join(', ')}`;

export function servePush(fastify: FastifyInstance, db: Db, push: LocalPush): void {
  fastify.get('/dev/push', async (_request, reply) => {
    const devices = await findDevices(db);
    const latest = push.sent
      .slice(-12)
      .reverse()
      .map(({message: {userId, title, body}, collected}) => [
        devices.find(({user}) => user.id === userId)?.user.displayName ?? 'Signed out',
        `${title}: ${body}`,
        collected ? 'Delivered' : 'Waiting',
      ]);
    return sendPage(
      reply.header('refresh', 3),
      'Push',
      `${scripts.map(button).join('')}<h2>Sent</h2>
      ${latest.length > 0 ? table(['To', 'Message', 'State'], latest) : '<p>Nothing yet.'}`,
    );
  });

  for (const script of scripts) {
    fastify.post(`/dev/push/${script.kind}`, () => play(script, db, push).then(() => ({})));
  }

  fastify.post<{Params: {token: string}}>('/dev/push/collect/:token', ({params}) =>
    push.collect(params.token),
  );
}
