import {fileURLToPath} from 'node:url';
import {createServer as createViteServer} from 'vite';
import {Database} from '../../server/src/database/database.ts';
import {migrate} from '../../server/src/database/migrate.ts';
import {users} from '../../server/src/database/schema/index.ts';
import {createTestAdmin, testLogins} from '../demo/logins.ts';
import {seedDemoCompany} from '../demo/seed.ts';
import {createDatabase, databaseExists, devDatabaseUrl} from './databases.ts';
import {serveLabels} from './labels-page.ts';
import {createLocalServer} from './local-server.ts';
import {MovableClock} from './movable-clock.ts';

const beside = (relative: string) => fileURLToPath(new URL(relative, import.meta.url));

const exists = await databaseExists(devDatabaseUrl).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
if (!exists) await createDatabase(devDatabaseUrl);
await migrate(devDatabaseUrl);

const clock = new MovableClock(process.env.TIME_ZONE);
const {server, fastify, settings} = await createLocalServer({
  env: {MEDIA_DIR: beside('../.data/media'), ...process.env, DATABASE_URL: devDatabaseUrl},
  clock,
});
serveLabels(server);
fastify.get('/', (_request, reply) => reply.redirect('/app/'));

const vite = await createViteServer({
  configFile: beside('../app/vite.config.mts'),
  server: {middlewareMode: true, hmr: {server: fastify.server}},
});
fastify.get('/app/*', (request, reply) => {
  reply.hijack();
  vite.middlewares(request.raw, reply.raw);
});
await server.init();

const {owner} = server.get(Database);
if ((await owner.$count(users)) === 0) {
  console.log('Making six months of demo trade. This happens once.');
  await createTestAdmin(owner);
  await seedDemoCompany(server, clock);
}

await server.listen(settings.PORT, settings.HOST);
console.log(`\nBrakeline       ${settings.PUBLIC_URL}/app/`);
console.log(`Sign-in codes   ${settings.PUBLIC_URL}/dev/`);
console.log(`Labels to scan  ${settings.PUBLIC_URL}/dev/labels`);
console.log(`Push messages   ${settings.PUBLIC_URL}/dev/push`);
console.table(testLogins);
