import type {FastifyInstance} from 'fastify';
import {Database} from '../../server/src/database/database.ts';
import type {Clock} from '../../server/src/platform/clock.ts';
import type {Senders} from '../../server/src/platform/senders.ts';
import {readSettings} from '../../server/src/platform/settings.ts';
import {createServer} from '../../server/src/server.ts';
import {serveInbox} from './inbox-page.ts';
import {Inbox} from './inbox.ts';
import {LocalPush} from './local-push.ts';
import {servePush} from './push-page.ts';

interface LocalServerOptions {
  env: Record<string, string | undefined> & {DATABASE_URL: string; MEDIA_DIR: string};
  clock?: Clock;
  /** Replaces the stand-ins that it names. */
  senders?: Senders;
}

/** The real server with stand-ins for the outside world, not yet listening. */
export async function createLocalServer({env, clock, senders}: LocalServerOptions) {
  const settings = readSettings({
    PUBLIC_URL: `http://localhost:${env.PORT ?? 3000}`,
    AUTH_SECRET: 'for development only, and so no secret at all',
    LOG_LEVEL: 'warn',
    ...env,
  });
  const inbox = new Inbox();
  const push = new LocalPush();
  const server = await createServer({
    settings,
    clock,
    senders: {mail: inbox.mail, sms: inbox.sms, push, ...senders},
  });
  const fastify: FastifyInstance = server.getHttpAdapter().getInstance();
  serveInbox(fastify, inbox);
  servePush(fastify, server.get(Database).owner, push);
  return {server, fastify, settings, inbox, push};
}
