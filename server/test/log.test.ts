import {afterAll, beforeAll, expect, inject, onTestFinished, test, vi} from 'vitest';
import {createTestAdmin} from '../../dev/demo/logins.ts';
import {createDatabase, dropDatabase, scratchDatabaseUrl} from '../../dev/server/databases.ts';
import {Database} from '../src/database/database.ts';
import {Company} from './support/company.ts';
import {startMailServer, startSmsGateway} from './support/gateways.ts';
import {addBatch} from './support/packs.ts';
import {startEntry} from './support/processes.ts';

const DATABASE_URL = scratchDatabaseUrl();
const database = new Database(DATABASE_URL);
const [mail, sms] = await Promise.all([startMailServer({refusing: true}), startSmsGateway()]);
const company = new Company();
company.codeFor = async () => /\d{6}/.exec(sms.messages[0].text)[0];
let server;

const logged = pattern => vi.waitUntil(() => server.output.match(pattern), {timeout: 50_000});

beforeAll(async () => {
  await createDatabase(DATABASE_URL, inject('templateUrl'));
  await createTestAdmin(database.owner);
  server = startEntry('main', [], {
    DATABASE_URL,
    SMS_GATEWAY_URL: sms.url,
    SMTP_URL: mail.url,
    MAIL_FROM: 'codes@example.test',
  });
  await company.open((await logged(/http:\/\/127\.0\.0\.1:\d+/))[0]);
});

afterAll(async () => {
  server.child.kill('SIGKILL');
  await Promise.all([mail.stop(), sms.stop(), database.onApplicationShutdown()]);
  await dropDatabase(DATABASE_URL);
});

/** The log's lines about one request, once the one that names its route is in. */
async function linesOf(response) {
  const id = response.headers.get('x-request-id');
  await logged(new RegExp(`${id}.*"route".*\n`));
  return server.output
    .split('\n')
    .filter(line => line.includes(id))
    .map(line => JSON.parse(line));
}

/** Makes an admin's reads of these rows fail with an error that quotes the column's value. */
async function breakReads(table, column, rows = 'true') {
  await database.ownerPool.query(`
    create policy broken on ${table} as restrictive for select to brakeline_admin
    using (case when ${rows} then (${column} || '!')::int = 0 else true end)`);
  onTestFinished(() => database.ownerPool.query(`drop policy broken on ${table}`));
}

test('a request leaves one line with its id and route, and nothing of its address', async () => {
  const response = await company.admin.fetch(`/users/${company.admin.id}?q=Meera`);
  expect(await linesOf(response)).toEqual([
    {
      level: 30,
      time: expect.any(Number),
      pid: server.child.pid,
      hostname: expect.any(String),
      reqId: response.headers.get('x-request-id'),
      method: 'GET',
      route: '/users/:id',
      status: 200,
      ms: expect.any(Number),
    },
  ]);
});

test('a failed query is logged without its text or values', async () => {
  await breakReads('users', 'phone');
  const [fault, request] = await linesOf(await company.admin.fetch('/users?q=Meera'));
  expect(request.status).toBe(500);
  expect(fault).toMatchObject({
    msg: 'server_error',
    stack: expect.stringContaining('data exception'),
  });
  expect(server.output).not.toMatch(/meera|9000000001|select /i);
});

test.each(['identity', 'gzip'])(
  'a download (%s) that fails half way is cut off, and logged without its link or codes',
  async encoding => {
    const batch = await addBatch(company, {quantity: 6001});
    const {path} = await company.admin.post('/links', {path: `/qr-batches/${batch.id}/codes.csv`});
    await breakReads('qr_codes', 'code', 'serial > 6000');

    const response = await company.visitor.fetch(path, {headers: {'accept-encoding': encoding}});
    await expect(response.text()).rejects.toThrow('terminated');
    expect(await linesOf(response)).toContainEqual(
      expect.objectContaining({msg: 'download_failed', route: '/qr-batches/:id/codes.csv'}),
    );
    for (const secret of [path.split('link=')[1], batch.codes.at(-1), 'select '])
      expect(server.output).not.toContain(secret);
  },
);

test('a download that fails before its first byte is an error, not a file', async () => {
  const batch = await addBatch(company);
  await breakReads('qr_codes', 'code');
  const response = await company.admin.fetch(`/qr-batches/${batch.id}/labels.pdf`);
  expect(await response.json()).toMatchObject({code: 'server_error'});
  expect(response.headers.get('content-disposition')).toBeNull();
});

test('a code that cannot be sent is logged without the code or its recipient', async () => {
  const {phone, email} = await company.addAccount('mechanic', {email: 'ravi@example.test'});
  sms.status = 500;
  for (const [identifier, cause] of [
    [phone, 'The SMS gateway answered 500.'],
    [email, 'The mail server answered 550 to RCPT TO.'],
  ]) {
    const response = await company.visitor.fetch('/auth/otp/request', {
      method: 'POST',
      headers: {'content-type': 'application/json'},
      body: JSON.stringify({identifier}),
    });
    expect((await linesOf(response))[0].stack).toContain(cause);
    expect(server.output).not.toContain(identifier.slice(-10));
  }
  for (const {text} of sms.messages)
    expect(server.output).not.toMatch(new RegExp(`\\b${/\d{6}/.exec(text)}\\b`));
});

test('SIGTERM ends the process cleanly, and its log holds no token', async () => {
  const {accessToken, refreshToken} = company.admin;
  const renewed = await company.visitor.post('/auth/refresh', {refreshToken});
  server.child.kill('SIGTERM');
  expect((await server.ended).exitCode).toBe(0);
  for (const token of [accessToken, refreshToken, ...Object.values(renewed)])
    expect(server.output).not.toContain(token);
});
