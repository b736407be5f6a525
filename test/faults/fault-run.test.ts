import {profileRoutes} from '@brakeline/contract';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {dayFromToday} from '../../server/test/support/company.ts';
import {differences} from './books.ts';
import {FaultRun} from './fault-run.ts';
import {referenceBooks} from './reference.ts';
import {Tally} from './tally.ts';

const isFull = import.meta.env.MODE === 'full';
const operations = isFull ? 10_000 : 500;
const seed = Number(process.env.FAULT_SEED ?? 1);

/** What users who get in each other's way may be told. */
const FAIR_REFUSALS = [
  'admin_only_change',
  'already_decided',
  'not_enough_points',
  'order_cancelled',
  'order_move_refused',
  'out_of_stock',
  'payment_not_verified',
  'price_changed',
  'return_too_big',
  'scan_limit_reached',
];

const run = new FaultRun({operations, seed});
const {journal, struck} = run;
let expected;

beforeAll(
  async () => {
    await run.start();
    const began = Date.now();
    await run.work();
    expected = referenceBooks(run.world, journal);
    const seconds = Math.round((Date.now() - began) / 1000);
    const rows = Object.entries(expected).map(([book, {length}]) => [book, length]);
    console.log(
      [
        `Seed ${seed}: ${operations} operations by ${run.phones.length} users in ${seconds} s\n${run.made}`,
        `Faults that struck\n${struck}`,
        `Refusals\n${journal.refusals}`,
        `Rows of the reference\n${new Tally(rows)}`,
      ].join('\n\n'),
    );
  },
  (isFull ? 20 : 5) * 60_000,
);

afterAll(() => run.stop());

test('every kind of fault struck', () => {
  expect([...struck.keys()].filter(kind => struck.of(kind) > 0)).toEqual(
    expect.arrayContaining([
      'requests dropped',
      'requests repeated',
      'replies dropped',
      'access tokens lapsed',
      'phones restarted',
      'servers killed',
      'database connections cut',
    ]),
  );
});

test('every background job is done', async () => {
  const waiting = () => run.servers.sql('select * from graphile_worker.jobs');
  await expect.poll(waiting, {timeout: 90_000, interval: 200}).toEqual([]);
});

test('the database holds exactly what was acknowledged, and its figures equal the reference', async () => {
  expect(await differences(run.servers.sql, run.world.today, expected)).toEqual({});
  expect(journal.contradictions).toEqual([]);
});

test('every queued write came to an answer or a fair refusal', () => {
  expect(run.phones.flatMap(({promised}) => [...promised])).toEqual([]);
  expect([...journal.refusals.keys()].filter(code => !FAIR_REFUSALS.includes(code))).toEqual([]);
});

test('mechanics were stopped at 50 scans a day, and no sooner', async () => {
  const full = await run.servers.sql(
    'select mechanic_id as id from scans group by 1, received_on having count(*) = 50',
  );
  expect(full.map(({id}) => id)).toEqual(expect.arrayContaining([...journal.overLimit]));
  if (dayFromToday() === run.world.today) expect(journal.overLimit.size).toBeGreaterThan(0);
});

test('nobody was signed out', async () => {
  for (const phone of run.phones)
    expect(await phone.call(profileRoutes.get, {})).toMatchObject({answer: {id: phone.user.id}});
});

test('no server answered 500 or stopped by itself', () => {
  expect(run.servers.mishaps.slice(0, 5)).toEqual([]);
  expect(struck.of('replies of 500')).toBe(0);
});
