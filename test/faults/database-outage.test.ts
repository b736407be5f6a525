import pg from 'pg';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {within} from '../../app/src/sync/within.ts';
import {scratchDatabaseUrl} from '../../dev/server/databases.ts';
import {startBuiltServer, startProcess} from '../../server/test/support/built-server.ts';
import {startDatabaseRelay} from './database-relay.ts';

/** The app gives up on a call after 20 seconds, so a 503 must come well before that. */
const PROMPT_MS = 15_000;

const databaseUrl = scratchDatabaseUrl();
const direct = new pg.Client(databaseUrl);
let relay, server, restarted, part;

beforeAll(async () => {
  relay = await startDatabaseRelay(databaseUrl);
  server = await startBuiltServer({env: {DATABASE_URL: relay.url}});
  part = await server.company.addPart();
  await direct.connect();
});

afterAll(async () => {
  await direct.end();
  const exitCodes = [await restarted?.stop(), await server.stop()];
  relay.refuse();
  expect(exitCodes).toContain(0);
});

const eventually = read => expect.poll(read, {timeout: 90_000, interval: 100});

const statusOf = call =>
  within(
    PROMPT_MS,
    call.then(
      () => 200,
      error => error.status ?? error.message,
    ),
  );

const blockedTables = async () =>
  (
    await direct.query(`
      select distinct relation from pg_locks join pg_database on oid = database
      where not granted and datname = current_database()`)
  ).rowCount;

/** Its codes are made by a background job. */
const addBatch = () => server.company.admin.post('/qr-batches', {productId: part.id, quantity: 10});

const expectCodesOf = ({id}) =>
  eventually(() => server.company.admin.get(`/qr-batches/${id}`)).toMatchObject({generated: 10});

test('the job of a killed server is taken up by the next one to start', async () => {
  await direct.query('begin; lock qr_codes in share mode');
  const batch = await addBatch();
  await eventually(blockedTables).toBe(1);
  server.child.kill('SIGKILL');
  await direct.query('rollback');

  restarted = await startProcess(server.settings, {port: server.port});
  await expectCodesOf(batch);
});

test.each(['refuse', 'hang'])(
  'when database connections %s, callers get a 503, and then requests and jobs carry on',
  async fault => {
    const {company} = server;
    const {admin, visitor} = company;
    const {phone: identifier} = await company.addAccount('mechanic');
    const region = {clientId: crypto.randomUUID(), name: `Region ${fault}`};

    // The locks hold a job, a write and a sign-in halfway, so that the outage finds them there.
    await direct.query('begin; lock qr_codes, regions in share mode; lock rate_limits');
    const interruptedBatch = await addBatch();
    const halfway = [
      admin.post('/regions', region),
      visitor.post('/auth/otp/request', {identifier}),
    ];
    await eventually(blockedTables).toBe(3);
    relay[fault]();

    const calls = [
      ...halfway,
      visitor.get('/health'),
      visitor.post('/auth/otp/request', {identifier}),
      visitor.post('/auth/otp/verify', {identifier, code: '123456'}),
      visitor.post('/auth/refresh', {refreshToken: admin.refreshToken}),
      ...Array.from({length: 40}, () => admin.get('/orders')),
    ];
    expect(await Promise.all(calls.map(statusOf))).toEqual(calls.map(() => 503));
    expect(await statusOf(visitor.get('/health'))).toBe(503);

    await direct.query('rollback');
    await relay.mend();
    await eventually(() => statusOf(visitor.get('/health'))).toBe(200);
    expect(await company.signIn(identifier)).toMatchObject({role: 'mechanic'});
    expect(await admin.post('/regions', region)).toMatchObject({name: region.name});
    await expectCodesOf(interruptedBatch);
    await expectCodesOf(await addBatch());
  },
);
