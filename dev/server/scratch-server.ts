import {mkdtemp, rm} from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {Database} from '../../server/src/database/database.ts';
import {migrate} from '../../server/src/database/migrate.ts';
import {serveBrowserApp} from '../../server/src/platform/http/desk.ts';
import type {Senders} from '../../server/src/platform/senders.ts';
import {createTestAdmin} from '../demo/logins.ts';
import {createDatabase, dropDatabase, scratchDatabaseUrl} from './databases.ts';
import {createLocalServer} from './local-server.ts';
import {MovableClock} from './movable-clock.ts';

export interface ScratchOptions {
  /** A migrated database to copy, which is quicker than migrating. */
  templateUrl?: string;
  /** A browser build to serve at /app/. */
  appFolder?: string;
  env?: Record<string, string>;
  senders?: Senders;
}

/** An empty company with one admin, on a free port and a database that `stop` removes. */
export async function startScratchServer({
  templateUrl,
  appFolder,
  env,
  senders,
}: ScratchOptions = {}) {
  const databaseUrl = scratchDatabaseUrl();
  const mediaFolder = await mkdtemp(path.join(os.tmpdir(), 'brakeline-media-'));
  await createDatabase(databaseUrl, templateUrl);
  if (!templateUrl) await migrate(databaseUrl);

  const clock = new MovableClock();
  const local = await createLocalServer({
    env: {DATABASE_URL: databaseUrl, MEDIA_DIR: mediaFolder, TRUST_PROXY: 'loopback', ...env},
    clock,
    senders,
  });
  const {server, fastify} = local;
  if (appFolder) await serveBrowserApp(fastify, '/app', appFolder);
  await createTestAdmin(server.get(Database).owner);
  await server.listen(0, '127.0.0.1');

  async function stop() {
    const closed = server.close();
    fastify.server.closeAllConnections();
    await closed;
    await Promise.all([dropDatabase(databaseUrl), rm(mediaFolder, {recursive: true})]);
  }
  return {...local, url: await server.getUrl(), databaseUrl, mediaFolder, clock, stop};
}
