import {once} from 'node:events';
import net from 'node:net';
import pg from 'pg';
import {afterAll, describe, expect, inject, onTestFinished, test} from 'vitest';
import {createDatabase, dropDatabase, scratchDatabaseUrl} from '../../dev/server/databases.ts';
import {checkMigrated, migrate} from '../src/database/migrate.ts';
import {startMailServer} from './support/gateways.ts';
import {startEntry} from './support/processes.ts';

const NOT_MIGRATED = 'The database is not migrated for this release. Run `npm run migrate`.';

const mail = await startMailServer();
afterAll(mail.stop);

const run = (entry, words, settings) =>
  startEntry(entry, words, {SMTP_URL: mail.url, MAIL_FROM: 'codes@example.test', ...settings})
    .ended;
const refusal = (...lines) => ({
  exitCode: 1,
  lines: lines.map(line => expect.stringContaining(line)),
});

async function newDatabase(templateUrl) {
  const url = scratchDatabaseUrl();
  await createDatabase(url, templateUrl);
  onTestFinished(() => dropDatabase(url));
  return url;
}

async function sql(url, text) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(text).finally(() => client.end())).rows;
}

async function portThatHangsUp() {
  const listener = net.createServer(socket => socket.destroy()).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => listener.close());
  return listener.address().port;
}

describe('migrating', () => {
  test('several times at once, and then again, applies each migration once', async () => {
    const url = await newDatabase();
    await Promise.all([migrate(url), migrate(url), migrate(url)]);
    await sql(url, `insert into regions (id, name) values (gen_random_uuid(), 'West')`);
    await migrate(url);

    await checkMigrated(url);
    expect(await sql(url, 'select name from regions')).toEqual([{name: 'West'}]);
    expect(
      await sql(url, 'select distinct count(*) from drizzle.__drizzle_migrations group by hash'),
    ).toEqual([{count: '1'}]);
  });

  test("closes the database to the cluster's other users", async () => {
    const url = await newDatabase();
    await migrate(url);
    expect(
      await sql(
        url,
        `select has_database_privilege('public', current_database(), 'connect') as open`,
      ),
    ).toEqual([{open: false}]);
  });

  test("is asked for after another release's, and takes back that one's grants", async () => {
    const url = await newDatabase(inject('templateUrl'));
    await sql(
      url,
      `create or replace function schema_version() returns text return 'another';
       grant select on qr_codes to brakeline_mechanic`,
    );
    await expect(checkMigrated(url)).rejects.toThrow(NOT_MIGRATED);
    await migrate(url);
    for (const attempt of ['mechanic; table qr_codes', `nobody; select add_job('summarise', '{}')`])
      await expect(sql(url, `set role brakeline_${attempt}`)).rejects.toThrow('denied for');
  });

  test('only the roles leaves the database empty, for a restore', async () => {
    const DATABASE_URL = await newDatabase();
    expect(await run('commands/migrate', ['--roles-only'], {DATABASE_URL})).toEqual({
      exitCode: 0,
      lines: ['The roles are in place.'],
    });
    expect(await sql(DATABASE_URL, 'select from pg_stat_user_tables')).toEqual([]);
  });
});

describe('the server says in one line why it cannot start', () => {
  test('without a database', async () => {
    const DATABASE_URL = `postgres://brakeline:its-password@127.0.0.1:${await portThatHangsUp()}/b`;
    const ended = await run('main', [], {DATABASE_URL});
    expect(ended).toEqual(refusal('The database at DATABASE_URL cannot be reached: '));
    expect(ended.lines[0]).not.toContain('its-password');
  });

  test('on a database that is not migrated', async () => {
    expect(await run('main', [], {DATABASE_URL: await newDatabase()})).toEqual(
      refusal(NOT_MIGRATED),
    );
  });

  test('with nowhere to keep uploads', async () => {
    const settings = {DATABASE_URL: scratchDatabaseUrl(), MEDIA_DIR: import.meta.filename};
    expect(await run('main', [], settings)).toEqual(refusal('MEDIA_DIR cannot be written to: '));
  });

  test('on a port that is taken', async () => {
    const settings = {
      DATABASE_URL: await newDatabase(inject('templateUrl')),
      PORT: await portThatHangsUp(),
      LOG_LEVEL: 'silent',
    };
    expect(await run('main', [], settings)).toEqual(refusal('HOST and PORT cannot be used: '));
  });
});

describe('admin:create', () => {
  const meera = ['--name', 'Meera Nair', '--phone', '98765 43210'];
  const email = ['--email', 'Meera@Example.test'];
  const create = (words, DATABASE_URL) => run('commands/create-admin', words, {DATABASE_URL});

  test('makes an active admin, once', async () => {
    const url = await newDatabase(inject('templateUrl'));
    expect((await create([...meera, ...email], url)).exitCode).toBe(0);
    expect(await create([...meera, ...email], url)).toEqual(refusal('Another account already'));
    expect(await sql(url, 'select role, status, phone, email from users')).toEqual([
      {role: 'admin', status: 'active', phone: '+919876543210', email: 'meera@example.test'},
    ]);
  });

  test.each([
    ['an unknown option', [...meera, '--mail', 'x'], ["Unknown option '--mail'", 'Usage: ']],
    ['a name without its quotes', ['--name', 'Meera', 'Nair'], ["argument 'Nair'", 'Usage: ']],
    ['missing and bad details', ['--phone', '123'], ['--name: ', '--phone: ', 'Usage: ']],
    ['an admin whom no code can reach', meera, ['No code could reach this admin']],
    ['a database that is not migrated', [...meera, ...email], [NOT_MIGRATED]],
  ])('refuses %s', async (_case, words, lines) => {
    expect(await create(words, await newDatabase())).toEqual(refusal(...lines));
  });
});
