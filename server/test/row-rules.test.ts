import pg from 'pg';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {Database} from '../src/database/database.ts';
import {SummariesService} from '../src/modules/dashboard/summaries.service.ts';
import {demoCompany} from './support/demo-company.ts';

const company = demoCompany();
const DENIED = '42501';

// What each role may read, written apart from the policies and run as the owner. `:me` is the user.
const MY_SHOPS = '(select id from users where assigned_salesman_id = :me)';
const MY_REGION = '(select region_id from users where id = :me)';
const partners = rule => ({salesman: rule, retailer: rule, mechanic: rule});
const trade = {salesman: `retailer_id in ${MY_SHOPS}`, retailer: 'retailer_id = :me'};
const ofOrder = {
  salesman: `order_id in (select id from orders where ${trade.salesman})`,
  retailer: `order_id in (select id from orders where ${trade.retailer})`,
};
const earners = rule => ({retailer: rule, mechanic: rule});
const inMyRegion = `(region_ids = '{}' or ${MY_REGION} = any(region_ids))`;
const nobody = {admin: 'false'};
const onlyOwn = {...partners('user_id = :me'), admin: 'user_id = :me'};

/** Unless a table says otherwise, admins read all of it and other roles none. */
const readable = {
  announcements: partners(
    `${inMyRegion} and (roles = '{}' or (select role::text from users where id = :me) = any(roles))`,
  ),
  audit_entries: {},
  bills: trade,
  campaigns: partners(`status = 'approved' and ${inMyRegion}`),
  claim_photos: earners('claim_id in (select id from claims where user_id = :me)'),
  claims: earners('user_id = :me'),
  client_writes: onlyOwn,
  commission_rates: {},
  commissions: {salesman: 'salesman_id = :me'},
  daily_totals: {},
  deletion_requests: partners('user_id = :me'),
  dispatches: ofOrder,
  follow_ups: {salesman: trade.salesman},
  incentives: earners('true'),
  ledger_entries: trade,
  media: partners(`(owner_id = :me and attached_at is null) or url in (
    select image_url from products
    union select image_url from incentives where (select role from users where id = :me) <> 'salesman'
    union select image_url from campaigns where status = 'approved' and ${inMyRegion}
    union select photo_url from users where :me in (id, assigned_salesman_id)
    union select receipt_url from payments where ${trade.retailer} or ${trade.salesman}
    union select file_url from bills where ${trade.retailer} or ${trade.salesman}
    union select photo_url from claim_photos join claims on id = claim_id where user_id = :me)`),
  notifications: {...onlyOwn, salesman: `user_id = :me and subject_id in ${MY_SHOPS}`},
  open_items: trade,
  order_history: ofOrder,
  order_lines: ofOrder,
  orders: trade,
  payments: trade,
  points_entries: earners('user_id = :me'),
  prices: {
    salesman: 'region_id in (select region_id from users where assigned_salesman_id = :me)',
    retailer: `region_id = ${MY_REGION}`,
  },
  products: partners('true'),
  push_registrations: nobody,
  qr_batches: {
    mechanic: `status = 'recalled' and id in (select batch_id from scans where mechanic_id = :me)`,
  },
  qr_codes: {},
  ranking_blocks: {},
  rate_limits: nobody,
  read_marks: onlyOwn,
  regions: partners('true'),
  reward_rules: {},
  scans: {mechanic: 'mechanic_id = :me'},
  sessions: nobody,
  sign_in_codes: nobody,
  summary_progress: {},
  targets: {salesman: 'salesman_id = :me'},
  users: {...partners('id = :me'), salesman: ':me in (id, assigned_salesman_id)'},
};

let owner;
beforeAll(async () => {
  await company.visitor.post('/auth/otp/request', {identifier: company.admin.phone});
  owner = new pg.Client(company.databaseUrl);
  await owner.connect();
  await company.server.get(SummariesService).summarise();
});
afterAll(() => owner.end());

const rowsOf = async (text, values) => (await owner.query(text, values)).rows;

/** Runs one statement as a role's user, lets `inspect` see the outcome as the owner, and undoes it. */
async function attempt(role, text, {values, inspect} = {}) {
  await owner.query(
    `begin; savepoint before; set local role brakeline_${role}; set local brakeline.user_id = '${company.people[role].id}'`,
  );
  const outcome = await owner.query(text, values).catch(({code}) => ({code}));
  await owner.query(outcome.code ? 'rollback to before' : 'reset role');
  const inspected = await inspect?.();
  await owner.query('rollback');
  return {rows: outcome.rows, rowCount: outcome.rowCount, code: outcome.code, inspected};
}

test('every table has row-level security, and is listed here', async () => {
  const tables = await rowsOf(
    `select relname, relrowsecurity from pg_class where relnamespace = 'public'::regnamespace and relkind in ('r', 'p', 'v', 'm')`,
  );
  expect(tables.filter(table => !table.relrowsecurity)).toEqual([]);
  expect(tables.map(table => table.relname).sort()).toEqual(Object.keys(readable).sort());
});

describe.each(['admin', 'salesman', 'retailer', 'mechanic'])('the %s role', role => {
  test.each(Object.keys(readable))(
    "reads its own rows of %s, and cannot touch others'",
    async table => {
      const rule = readable[table][role] ?? String(role === 'admin');
      const mine = `(${rule.replaceAll(':me', `'${company.people[role].id}'`)}) is true`;
      const places = where => `select ctid from ${table} where ${where} order by ctid`;
      expect(await rowsOf(places('true')), 'the table needs rows to prove anything').not.toEqual(
        [],
      );

      const read = await attempt(role, places('true'));
      expect(read.code === DENIED ? [] : read.rows).toEqual(await rowsOf(places(mine)));

      const [other] = await rowsOf(
        `select to_json(${table}) as row from ${table} where not ${mine} limit 1`,
      );
      if (!other) return;
      // A change moves a row, so untouched rows are those that stay in their places.
      const inspect = () => rowsOf(places(`not ${mine}`));
      const before = await inspect();
      const columns = await rowsOf(
        `select attname from pg_attribute where attrelid = $1::regclass and attnum > 0 and attgenerated = '' and attidentity = ''`,
        [table],
      );
      const names = columns.map(({attname}) => `"${attname}"`);
      const copy = `json_populate_record(null::${table}, $1)`;
      const values = [other.row];

      const inserted = await attempt(
        role,
        `insert into ${table} (${names}) select ${names} from ${copy}`,
        {values},
      );
      expect(inserted.code).toBe(DENIED);
      for (const [text, given] of [
        [`delete from ${table}`],
        ...names.map(name => [`update ${table} set ${name} = (${copy}).${name}`, values]),
      ]) {
        const {inspected} = await attempt(role, text, {values: given, inspect});
        const left = new Set(inspected.map(({ctid}) => ctid));
        expect(
          before.filter(({ctid}) => !left.has(ctid)),
          text,
        ).toEqual([]);
      }
    },
  );
});

test.each([
  ['retailer', `update users set role = 'admin'`],
  ['retailer', 'update users set assigned_salesman_id = null'],
  ['retailer', `update payments set status = 'verified'`],
  ['retailer', `update orders set status = 'delivered'`],
  ['retailer', 'update orders set total_paise = 1'],
  ['retailer', 'update prices set unit_price_paise = 1'],
  ['retailer', 'delete from open_items'],
  ['salesman', `update users set status = 'active'`],
  ['salesman', `update users set phone = '+919999999999'`],
  ['salesman', 'update commissions set amount_paise = 1'],
  ['mechanic', 'select from qr_codes'],
  ['mechanic', 'update points_entries set delta = 1000'],
  ['mechanic', 'insert into points_entries select * from points_entries'],
  ['mechanic', `update claims set status = 'approved'`],
  ['mechanic', `update products set name = ''`],
  ['admin', 'update ledger_entries set reason = null'],
  ['admin', 'delete from audit_entries'],
])('the %s role is denied: %s', async (role, statement) => {
  expect((await attempt(role, statement)).code).toBe(DENIED);
});

test.each(['ledger_entries', 'audit_entries'])('not even the owner changes %s', async table => {
  for (const statement of [
    `update ${table} set id = id`,
    `delete from ${table}`,
    `truncate ${table} cascade`,
  ]) {
    await expect(owner.query(statement)).rejects.toThrow('never changed');
  }
});

test('a request whose sign-in has ended has no grants at all', async () => {
  const read = company.server
    .get(Database)
    .asSignedIn(crypto.randomUUID(), tx => tx.db.execute('select from regions'));
  await expect(read).rejects.toMatchObject({cause: {code: DENIED}});
});
