import fc from 'fast-check';
import {afterEach, describe, expect, test} from 'vitest';
import {pointsForLines, pointsKept} from '../src/modules/points/order-points.ts';
import {atOnce} from './support/client.ts';
import {dayFromToday} from './support/company.ts';
import {addBatch, scan} from './support/packs.ts';
import {addIncentive, addMechanicWithPoints, addRule, adjustPoints} from './support/rewards.ts';
import {testCompany} from './support/test-company.ts';

const company = testCompany();
afterEach(() => company.sql('delete from reward_rules'));

const balanceOf = async user => (await user.get('/points')).balance;
const editRule = ({id}, changes) => company.admin.patch(`/reward-rules/${id}`, changes);

describe('reward rules', () => {
  test("a scan earns by the part's rule, else the default; among several, the latest start", async () => {
    const mechanic = await company.addUser('mechanic');
    const {codes, part} = await addBatch(company, {quantity: 10});
    const earned = async () => (await scan(mechanic, codes.pop())).points;
    const rule = (pointsPerScan, from, fields) =>
      addRule(company, {pointsPerScan, validFrom: dayFromToday(from), ...fields});
    const productId = part.id;

    await rule(91, -9, {validTo: dayFromToday(-1)});
    await rule(92, 1);
    await rule(93, 0, {role: 'retailer'});
    await rule(94, 0, {productId: (await company.addPart()).id});
    expect(await scan(mechanic, codes.pop())).toMatchObject({result: 'genuine', points: 0});

    await rule(10, -1, {validTo: dayFromToday()});
    await rule(5, -2);
    expect(await earned()).toBe(10);
    const own = await rule(20, -30, {productId});
    expect(await earned()).toBe(20);
    const twin = await rule(0, -30, {productId});
    expect(await earned()).toBe(0);
    await editRule(twin, {active: false});
    await editRule(own, {pointsPerScan: 25});
    expect(await earned()).toBe(25);
    expect(await balanceOf(mechanic)).toBe(55);
  });

  test('cannot end before they start, and are for admins alone', async () => {
    const backwards = {validTo: dayFromToday(-1)};
    const refusal = {details: [{field: 'validTo', code: 'ends_before_start'}]};
    const rule = await addRule(company, {role: 'retailer', pointsPerOrderValue: 1.5});

    await expect(addRule(company, backwards)).rejects.toMatchObject(refusal);
    await expect(editRule(rule, backwards)).rejects.toMatchObject(refusal);
    expect(await company.admin.all('/reward-rules')).toEqual([
      {...rule, pointsPerOrderValue: '1.50'},
    ]);
    const mechanic = await company.addUser('mechanic');
    await expect(addRule({admin: mechanic})).rejects.toMatchObject({status: 403});
  });
});

describe("a retailer's points", () => {
  const earnAt = (pointsPerOrderValue, productId) =>
    addRule(company, {role: 'retailer', pointsPerOrderValue, productId});
  const giveBack = (order, value) =>
    company.admin.post('/credit-notes', {
      retailerId: order.retailerId,
      orderId: order.id,
      amount: value,
      returnedValue: value,
      reason: 'Wrong part',
    });
  async function deliver(order, lines) {
    for (const step of [
      {status: 'confirmed', lines},
      {status: 'dispatched', carrier: 'Van'},
      {status: 'delivered'},
    ])
      await company.admin.post(`/orders/${order.id}/status`, step);
  }
  async function deliveredThousand() {
    await earnAt(1);
    const retailer = await company.addRetailer();
    const order = await company.addOrder(retailer, {unitPrice: '1000.00', status: 'delivered'});
    return {retailer, order};
  }

  test("post on delivery by each line's rule, for what was supplied, rounded down once", async () => {
    const retailer = await company.addRetailer();
    const plain = await company.addPart({unitPrice: '95.00'});
    const special = await company.addPart({unitPrice: '72.00'});
    await earnAt(1);
    await earnAt(2.5, special.id);
    const order = await retailer.post('/orders', {
      lines: [plain, special].map(({id, unitPrice}) => ({productId: id, qty: 2, unitPrice})),
    });

    expect(await balanceOf(retailer)).toBe(0);
    await deliver(order, [{productId: special.id, qty: 1}]);
    expect(await balanceOf(retailer)).toBe(Math.floor(1.9 + 1.8));
  });

  test('₹1,000 at 1 is 10; ₹100 returned leaves 9, until that is reversed', async () => {
    const {retailer, order} = await deliveredThousand();
    expect(await balanceOf(retailer)).toBe(10);
    const {refId} = await giveBack(order, '100.00');
    expect(await balanceOf(retailer)).toBe(9);

    await company.admin.post('/reversals', {refId, reason: 'Mistyped'});
    await giveBack(order, '500.00');
    expect(await retailer.all('/points/history')).toMatchObject([
      {delta: -5, forReturn: true},
      {delta: 1, forReturn: true},
      {delta: -1, forReturn: true},
      {delta: 10, forReturn: false, reason: 'order', refId: order.id, note: String(order.number)},
    ]);
  });

  test('small returns at once take what one return of their sum would', async () => {
    const {retailer, order} = await deliveredThousand();
    await atOnce(8, () => giveBack(order, '25.00'));
    expect(await balanceOf(retailer)).toBe(8);
  });

  test('may fall below zero after a return, which blocks redeeming', async () => {
    const {retailer, order} = await deliveredThousand();
    const redeem = async pointsCost =>
      retailer.post('/redemptions', {incentiveId: (await addIncentive(company, {pointsCost})).id});

    await redeem(10);
    await giveBack(order, '300.00');
    expect(await retailer.get('/points')).toMatchObject({balance: -3, pending: 10});
    await expect(redeem(1)).rejects.toMatchObject({code: 'not_enough_points', details: {short: 4}});
  });

  test('do not depend on how lines are split, and never grow with a return', () => {
    const upTo = max => fc.integer({min: 1, max});
    const line = fc.record({qty: upTo(1000), unitPrice: upTo(50_000_000), rate: upTo(100_000)});
    const property = fc.property(fc.array(line, {minLength: 1}), upTo(100), (lines, percent) => {
      const earned = pointsForLines(lines);
      const split = lines.flatMap(whole => [1, whole.qty - 1].map(qty => ({...whole, qty})));
      expect(pointsForLines(split)).toBe(earned);

      const total = lines.reduce((sum, {qty, unitPrice}) => sum + qty * unitPrice, 0);
      const kept = share => pointsKept(earned, total, Math.floor((total * share) / 100));
      expect([kept(0), kept(100)]).toEqual([earned, 0]);
      expect(kept(percent)).toBeLessThanOrEqual(kept(percent - 1));
    });
    fc.assert(property, {seed: 4});
  });
});

describe('the history', () => {
  test('explains each entry, newest first', async () => {
    const mechanic = await addMechanicWithPoints(company, 100);
    const {codes, part} = await addBatch(company, {points: 20});
    await scan(mechanic, codes[0]);
    const {id: incentiveId} = await addIncentive(company, {title: 'Torch'});
    const claim = await mechanic.post('/redemptions', {incentiveId});

    expect(await mechanic.all('/points/history', {limit: 2})).toMatchObject([
      {delta: -50, reason: 'redemption', status: 'pending', refId: claim.id, note: 'Torch'},
      {delta: 20, reason: 'scan', note: `${part.partNumber} · ${part.name}`},
      {delta: 100, reason: 'adjustment', note: 'Opening balance'},
    ]);
  });

  test('is open to its owner and admins alone', async () => {
    const {id: userId} = await addMechanicWithPoints(company, 100);
    const retailer = await company.addRetailer();

    expect(await company.admin.get('/points', {userId})).toMatchObject({balance: 100});
    for (const path of ['/points', '/points/history']) {
      await expect(retailer.get(path, {userId})).rejects.toMatchObject({status: 404});
      await expect(retailer.salesman.get(path, {userId})).rejects.toMatchObject({status: 403});
    }
  });
});

test('an adjustment needs an admin, a reason and someone who earns points, and is audited', async () => {
  const retailer = await company.addRetailer();
  const refused = (adjustment, refusal) => expect(adjustment).rejects.toMatchObject(refusal);

  await refused(adjustPoints({admin: retailer}, retailer, 30), {status: 403});
  await refused(adjustPoints(company, retailer, 30, ' '), {details: [{field: 'reason'}]});
  await refused(adjustPoints(company, retailer, 0), {details: [{field: 'delta'}]});
  await refused(adjustPoints(company, retailer.salesman, 30), {code: 'earns_no_points'});

  await adjustPoints(company, retailer, -30, 'Counted twice');
  expect(await balanceOf(retailer)).toBe(-30);
  const audited = `select changes from audit_entries where record_type = 'points' and record_id = $1`;
  expect(await company.sql(audited, [retailer.id])).toMatchObject([{changes: {delta: -30}}]);
});
