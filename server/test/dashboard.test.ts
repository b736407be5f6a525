import {money, toDecimal} from '@brakeline/contract';
import fc from 'fast-check';
import {beforeAll, describe, expect, test} from 'vitest';
import {blocksCovering} from '../src/modules/dashboard/blocks.ts';
import {SummariesService} from '../src/modules/dashboard/summaries.service.ts';
import {addRetailerAtRate, moveOrder} from './support/commission.ts';
import {dayFromToday} from './support/company.ts';
import {addBatch, scan} from './support/packs.ts';
import {testCompany} from './support/test-company.ts';

const company = testCompany();
const summarise = () => company.server.get(SummariesService).summarise();
const sumOf = (rows, field) =>
  toDecimal(rows.reduce((sum, row) => sum + money.parse(row[field]), 0));
const withStatus = (rows, status) => rows.filter(row => row.status === status);
const addDays = (day, days) =>
  new Date(Date.parse(day) + days * 86_400_000).toISOString().slice(0, 10);

const territories = [];
const parts = [];
let codes;
let turn = 0;

/** An order, a payment and a scan or two, which differ from one call to the next. */
async function trade() {
  const number = ++turn;
  const {retailers, mechanic} = territories[number % 2];
  const retailer = retailers[number % 3];
  const order = await retailer.post('/orders', {
    lines: [0, 3].map(offset => {
      const {id, unitPrice} = parts[(number + offset) % parts.length];
      return {productId: id, unitPrice, qty: 2 + ((number * 7 + offset) % 9)};
    }),
  });
  for (const status of [[], ['confirmed'], ['confirmed', 'dispatched', 'delivered']][number % 3])
    await moveOrder(company, order, status);
  await (number % 4 ? company.admin : retailer).post('/payments', {
    retailerId: retailer.id,
    amount: `${number}00.25`,
    mode: 'cash',
  });
  await scan(mechanic, codes[number]);
  if (number % 3 === 0) await scan(mechanic, number % 2 ? codes[number] : 'not one of ours');
}

async function tradeDaysAgo(...daysAgo) {
  for (const days of daysAgo) {
    company.clock.moveTo(`${dayFromToday(-days)}T00:05:00+05:30`);
    await trade();
  }
  company.clock.moveTo();
}

function topFive(sales) {
  const totals = new Map();
  for (const [id, count, paise] of sales) {
    const [, countSoFar, paiseSoFar] = totals.get(id) ?? [id, 0, 0];
    totals.set(id, [id, countSoFar + count, paiseSoFar + paise]);
  }
  return [...totals.values()]
    .filter(([, , paise]) => paise > 0)
    .sort((a, b) => b[2] - a[2] || a[0].localeCompare(b[0]))
    .slice(0, 5)
    .map(([id, count, paise]) => [id, count, toDecimal(paise)]);
}

async function expectToEqualLists(filters) {
  const {admin} = company;
  const [totals, topParts, topRetailers, orders, payments, scans, commissions] = await Promise.all([
    ...['', '/top-parts', '/top-retailers'].map(path => admin.get(`/dashboard${path}`, filters)),
    admin.all('/orders', {...filters, status: 'not_cancelled'}),
    ...['/payments', '/scans', '/commissions'].map(path => admin.all(path, filters)),
  ]);
  const verified = withStatus(payments, 'verified');
  const {trend, ...figures} = totals;
  expect(figures).toEqual({
    orders: {
      amount: sumOf(orders, 'total'),
      count: orders.length,
      open: orders.length - withStatus(orders, 'delivered').length,
    },
    payments: {
      amount: sumOf(verified, 'amount'),
      verified: verified.length,
      pending: withStatus(payments, 'pending_verification').length,
    },
    scans: {count: scans.length, genuine: scans.filter(({result}) => result === 'genuine').length},
    commission: {
      amount: sumOf(commissions, 'amount'),
      paid: sumOf(withStatus(commissions, 'paid'), 'amount'),
      accrued: sumOf(withStatus(commissions, 'accrued'), 'amount'),
    },
  });
  expect(sumOf(trend.points, 'amount')).toBe(figures.orders.amount);

  const details = await Promise.all(orders.map(({id}) => admin.get(`/orders/${id}`)));
  const lines = details.flatMap(order => order.lines);
  expect(topParts.items.map(({id, units, amount}) => [id, units, amount])).toEqual(
    topFive(lines.map(line => [line.productId, line.qty, line.qty * money.parse(line.unitPrice)])),
  );
  expect(topRetailers.items.map(shop => [shop.id, shop.orders, shop.amount])).toEqual(
    topFive(orders.map(order => [order.retailerId, 1, money.parse(order.total)])),
  );
}

async function expectAllToEqualLists() {
  const spans = [
    [400, -30],
    [70, 3],
    [17, 17],
    [1, 0],
    ...fc.sample(fc.tuple(fc.nat(210), fc.nat(210)), {seed: 3, numRuns: 2}),
  ];
  for (const span of spans) {
    const days = {from: dayFromToday(-Math.max(...span)), to: dayFromToday(-Math.min(...span))};
    await expectToEqualLists(days);
    await expectToEqualLists({...days, regionId: territories[1].regionId});
  }
}

async function changeThePast() {
  const {admin} = company;
  const [toCancel, ...toCut] = await admin.all('/orders', {status: 'placed'});
  const [toDeliver, ...toCancelLate] = await admin.all('/orders', {status: 'confirmed'});
  for (const order of [toCancel, ...toCancelLate]) await moveOrder(company, order, 'cancelled');
  for (const order of toCut) {
    const {lines} = await admin.get(`/orders/${order.id}`);
    await moveOrder(company, order, 'confirmed', {
      lines: lines.map(({productId}, qty) => ({productId, qty})),
    });
  }
  for (const status of ['dispatched', 'delivered']) await moveOrder(company, toDeliver, status);
  for (const {id} of await admin.all('/approvals/payments'))
    await admin.post(`/approvals/payments/${id}`, {decision: 'approve'});
  const oldest = (await admin.all('/commissions', {status: 'accrued'})).at(-1);
  await admin.post(`/commissions/${oldest.id}/paid`);
}

describe('each total equals the sum of its list', () => {
  beforeAll(async () => {
    for (const {id: regionId} of [company.region, await company.addRegion()]) {
      const retailers = [];
      for (const rate of [1.75, 2, 3])
        retailers.push(await addRetailerAtRate(company, rate, {regionId}));
      territories.push({
        regionId,
        retailers,
        mechanic: await company.addUser('mechanic', {regionId}),
      });
    }
    for (let number = 1; number <= 7; number++) {
      const part = await company.addPart({unitPrice: `${number}33.35`});
      await company.admin.put('/prices', {...part, regionId: territories[1].regionId});
      parts.push(part);
    }
    ({codes} = await addBatch(company, {quantity: 50}));
    await tradeDaysAgo(200, 200, 131, 130, 90, 71, 70, 40, 17, 17, 5, 3, 2, 1, 0);
  });

  test('before any day is summarised', expectAllToEqualLists);

  test('after summarising, even twice at once', async () => {
    await Promise.all([summarise(), summarise()]);
    const [{through}] = await company.sql('select through::text from summary_progress');
    expect([dayFromToday(-2), dayFromToday(-1)]).toContain(through);
    await expectAllToEqualLists();
  });

  test('after summarised days are changed and added to, and again the next night', async () => {
    await changeThePast();
    await tradeDaysAgo(300, 131, 70, 17, 17, 3);
    await expectAllToEqualLists();
    await summarise();
    await expectAllToEqualLists();
  });

  test('after catching up on missed nights', async () => {
    const lastNight = [dayFromToday(-71)];
    await company.sql('update summary_progress set through = $1', lastNight);
    await company.sql('delete from daily_totals where day > $1', lastNight);
    await company.sql('delete from ranking_blocks where first_day + days - 1 > $1', lastNight);
    await expectAllToEqualLists();
    await summarise();
    await expectAllToEqualLists();
  });

  test('when days change while they are being summarised', async () => {
    let changing = true;
    const changes = changeThePast().finally(() => (changing = false));
    while (changing) {
      await company.sql('delete from summary_progress');
      await summarise();
    }
    await changes;
    await expectAllToEqualLists();
  });

  test("today's orders and scans write nothing to the summaries", async () => {
    const sizes = () =>
      company.sql(
        'select count(*) from daily_totals union all select count(*) from ranking_blocks',
      );
    const before = await sizes();
    await company.addOrder(territories[0].retailers[0]);
    await scan(territories[0].mechanic, codes[0]);
    expect(await sizes()).toEqual(before);
    await expectToEqualLists({from: dayFromToday(), to: dayFromToday()});
  });

  test("a region's past stays as it was when its people move", async () => {
    const [{regionId, retailers, mechanic}, elsewhere] = territories;
    const filters = {regionId, from: dayFromToday(-400), to: dayFromToday()};
    const before = await company.admin.get('/dashboard', filters);
    for (const {id} of [...retailers, mechanic])
      await company.admin.patch(`/users/${id}`, {regionId: elsewhere.regionId});

    expect(before.scans.count).toBeGreaterThan(0);
    expect(await company.admin.get('/dashboard', filters)).toEqual(before);
    await expectToEqualLists(filters);
  });
});

test('blocks cover any days exactly once, and a year takes few', () => {
  fc.assert(
    fc.property(fc.nat(5000), fc.nat(365), (start, length) => {
      const from = addDays('2020-01-01', start);
      const blocks = blocksCovering(from, addDays(from, length));
      const edges = [from, ...blocks.map(({firstDay, days}) => addDays(firstDay, days))];
      expect([...blocks.map(({firstDay}) => firstDay), addDays(from, length + 1)]).toEqual(edges);
      expect(blocks.length).toBeLessThan(18);
    }),
    {seed: 11},
  );
});

test("the trend goes by the company's days, months or years, and stops at today", async () => {
  const {id: regionId} = await company.addRegion();
  const retailer = await company.addRetailer({regionId});
  company.clock.moveTo('2026-01-31T18:25:00Z');
  await company.addOrder(retailer, {unitPrice: '100'});
  company.clock.moveTo('2026-01-31T18:35:00Z');
  await company.addOrder(retailer, {unitPrice: '250'});
  const trendFrom = async from => {
    const {trend} = await company.admin.get('/dashboard', {regionId, from, to: '2026-03-31'});
    return [trend.step, ...trend.points.map(point => `${point.from} ${point.amount}`)];
  };

  expect(await trendFrom('2026-01-31')).toEqual(['day', '2026-01-31 100.00', '2026-02-01 250.00']);
  expect(await trendFrom('2025-12-15')).toEqual([
    'month',
    '2025-12-01 0.00',
    '2026-01-01 100.00',
    '2026-02-01 250.00',
  ]);
  expect(await trendFrom('2024-01-01')).toEqual([
    'year',
    '2024-01-01 0.00',
    '2025-01-01 0.00',
    '2026-01-01 350.00',
  ]);
  await expect(trendFrom('2026-04-01')).rejects.toMatchObject({code: 'invalid_input'});
});
