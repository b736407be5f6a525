import {toDecimal} from '@brakeline/contract';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {atOnce} from './support/client.ts';
import {addRetailerAtRate, deliver, moveOrder} from './support/commission.ts';
import {dayFromToday} from './support/company.ts';
import {testCompany} from './support/test-company.ts';

const company = testCompany();
const amountsOf = async salesman => (await salesman.all('/commissions')).map(row => row.amount);
const performanceOf = salesman => salesman.get('/performance');
const returnGoods = (order, returnedValue) =>
  company.admin.post('/credit-notes', {
    retailerId: order.retailerId,
    orderId: order.id,
    amount: returnedValue,
    returnedValue,
    reason: 'Wrong part',
  });

async function deliverTenCutToSeven(retailer) {
  const part = await company.addPart({unitPrice: '100'});
  const order = await company.addOrder(retailer, {part, qty: 10});
  await moveOrder(company, order, 'confirmed', {lines: [{productId: part.id, qty: 7}]});
  await moveOrder(company, order, 'dispatched');
  return moveOrder(company, order, 'delivered');
}

describe('rates', () => {
  test("a delivery copies the salesman's rate, else the company's, else none", async () => {
    const retailer = await company.addRetailer();
    const {id: salesmanId, name} = retailer.salesman;
    await deliver(company, retailer, '1000');
    await company.admin.put('/commission-rates', {rate: 9});
    await company.admin.put('/commission-rates', {rate: '1.5%'});
    await deliver(company, retailer, '1000');
    await company.admin.put('/commission-rates', {salesmanId, rate: 3});
    await deliver(company, retailer, '1000');
    expect(await company.admin.get('/commission-rates', {q: name})).toMatchObject({
      companyRate: '1.50',
      items: [{salesmanId, rate: '3.00'}],
    });
    await company.admin.put('/commission-rates', {salesmanId, rate: 0});
    await deliver(company, retailer, '1000');
    await company.admin.delete('/commission-rates', {salesmanId});
    await deliver(company, retailer, '1000');

    expect(await amountsOf(retailer.salesman)).toEqual(['15.00', '0.00', '30.00', '15.00', '0.00']);
    expect((await performanceOf(retailer.salesman)).thisMonth.achieved).toBe('5000.00');
  });

  test('only an admin sets a rate or target, and only for a salesman', async () => {
    const {id, salesman} = await company.addRetailer();
    const target = {month: dayFromToday(), amount: '100'};
    for (const [path, fields] of [
      ['/commission-rates', {rate: 5}],
      ['/targets', target],
    ]) {
      await expect(salesman.put(path, {salesmanId: salesman.id, ...fields})).rejects.toMatchObject({
        status: 403,
      });
      await expect(company.admin.put(path, {salesmanId: id, ...fields})).rejects.toMatchObject({
        status: 404,
      });
    }
    for (const rate of [-1, 100.01, '1.005', 'two'])
      await expect(company.admin.put('/commission-rates', {rate})).rejects.toMatchObject({
        code: 'invalid_input',
      });
  });
});

describe('earning', () => {
  test('an order of 10,000 billed at 11,800 earns 200 at 2%, once delivered', async () => {
    const retailer = await addRetailerAtRate(company, 2);
    const order = await company.addOrder(retailer, {unitPrice: '10000', status: 'dispatched'});
    await company.addBill(retailer, '11800', {orderId: order.id});
    expect(await amountsOf(retailer.salesman)).toEqual([]);

    await atOnce(5, () => moveOrder(company, order, 'delivered'));
    expect(await retailer.salesman.all('/commissions')).toMatchObject([
      {
        shopName: retailer.shopName,
        orderNumber: order.number,
        orderTotal: '10000.00',
        rate: '2.00',
        amount: '200.00',
        status: 'accrued',
        date: dayFromToday(),
      },
    ]);
  });

  test('ten at 100 cut to seven earn 28 at 4%, and 20 once two are returned', async () => {
    const retailer = await addRetailerAtRate(company, 4);
    const order = await deliverTenCutToSeven(retailer);
    await company.admin.put('/commission-rates', {salesmanId: retailer.salesman.id, rate: 10});
    await returnGoods(order, '200');

    expect(await amountsOf(retailer.salesman)).toEqual(['-8.00', '28.00']);
    expect(await performanceOf(retailer.salesman)).toMatchObject({
      thisMonth: {achieved: '700.00'},
      unpaidCommission: '20.00',
    });
  });

  test('a return shrinks it though the salesman has left, and its reversal restores it', async () => {
    const retailer = await addRetailerAtRate(company, 4);
    const salesmanId = retailer.salesman.id;
    const unpaid = async () =>
      (await company.admin.get('/commissions/unpaid', {salesmanId})).amount;
    const order = await deliverTenCutToSeven(retailer);
    await company.admin.patch(`/users/${salesmanId}`, {status: 'suspended'});

    const {refId} = await returnGoods(order, '200');
    expect(await unpaid()).toBe('20.00');
    await company.admin.post('/reversals', {refId, reason: 'Mistyped'});
    expect(await unpaid()).toBe('28.00');
  });

  test('after any returns it is the rate of what was kept, rounded once, half up', async () => {
    const paise = fc.integer({min: 1, max: 99_999});
    const earnsOnKept = async (kept, returns, rate) => {
      const retailer = await addRetailerAtRate(company, toDecimal(rate));
      const order = await deliver(
        company,
        retailer,
        toDecimal(returns.reduce((a, b) => a + b, kept)),
      );
      await Promise.all(returns.map(value => returnGoods(order, toDecimal(value))));
      expect((await performanceOf(retailer.salesman)).unpaidCommission).toBe(
        toDecimal(Math.floor((kept * rate + 5000) / 10_000)),
      );
    };
    await fc.assert(
      fc.asyncProperty(paise, fc.array(paise, {maxLength: 4}), fc.nat(10_000), earnsOnKept),
      {seed: 7, numRuns: 8, examples: [[25, [25, 25], 200]]},
    );
  });

  test("the row of a shop without a name does not keep its owner's", async () => {
    const retailer = await addRetailerAtRate(company, 2, {
      name: 'Farida Contractor',
      shopName: null,
    });
    const order = await deliver(company, retailer, '100');
    const rows = await company.sql('select * from commissions where order_id = $1', [order.id]);
    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain('Farida');
  });
});

describe('performance', () => {
  test('an order delivered on 31 January at 18:35 UTC counts in February', async () => {
    const retailer = await addRetailerAtRate(company, 2);
    const salesmanId = retailer.salesman.id;
    await company.admin.put('/targets', {salesmanId, month: '2026-02-14', amount: '4,000'});
    company.clock.moveTo('2026-01-31T18:25:00Z');
    await deliver(company, retailer, '300');
    company.clock.moveTo('2026-01-31T18:35:00Z');
    await deliver(company, retailer, '1000');

    const {thisMonth, months} = await performanceOf(retailer.salesman);
    expect(thisMonth).toEqual({month: '2026-02-01', target: '4000.00', achieved: '1000.00'});
    expect(months).toEqual([
      ...['09', '10', '11', '12'].map(month => ({
        month: `2025-${month}-01`,
        target: null,
        achieved: '0.00',
      })),
      {month: '2026-01-01', target: null, achieved: '300.00'},
      thisMonth,
    ]);
    expect(await company.admin.all('/targets')).toContainEqual(
      expect.objectContaining({salesmanId, ...thisMonth}),
    );
  });

  test('a target can be changed and removed, and the one before it is offered', async () => {
    const {id: salesmanId} = await company.addAccount('salesman', {name: 'Zubin Target'});
    const inMay = () => company.admin.all('/targets', {month: '2026-05-31', q: 'zubin'});
    for (const [month, amount] of [
      ['03', '300'],
      ['05', '400'],
      ['05', '500'],
    ])
      await company.admin.put('/targets', {salesmanId, month: `2026-${month}-01`, amount});
    expect(await inMay()).toMatchObject([{target: '500.00', earlierTarget: '300.00'}]);

    await company.admin.delete('/targets', {salesmanId, month: '2026-05-09'});
    expect(await inMay()).toMatchObject([{target: null}]);
    expect(await company.admin.all('/targets', {limit: 2})).toEqual(
      await company.admin.all('/targets'),
    );
  });

  test("moving a retailer changes nobody's past, and an open order keeps its salesman", async () => {
    const retailer = await addRetailerAtRate(company, 2);
    const {salesman} = retailer;
    const successor = await company.addUser('salesman');
    await deliver(company, retailer, '1000');
    const onTheRoad = await company.addOrder(retailer, {unitPrice: '500', status: 'dispatched'});
    const past = () => Promise.all([performanceOf(salesman), salesman.all('/commissions')]);
    const before = await past();

    await company.admin.patch(`/users/${retailer.id}`, {
      assignedSalesmanId: successor.id,
      shopName: 'Renamed',
    });
    expect(await past()).toEqual(before);
    await moveOrder(company, onTheRoad, 'delivered');
    expect(await amountsOf(salesman)).toEqual(['10.00', '20.00']);
    expect(await successor.all('/commissions', {salesmanId: salesman.id})).toEqual([]);
    await expect(retailer.get('/commissions')).rejects.toMatchObject({status: 403});
  });
});

describe('paying', () => {
  test('one row is marked paid once, and only by an admin', async () => {
    const retailer = await addRetailerAtRate(company, 2);
    await deliver(company, retailer, '1000');
    await deliver(company, retailer, '500');
    const [{id}] = await retailer.salesman.all('/commissions');
    await expect(retailer.salesman.post(`/commissions/${id}/paid`)).rejects.toMatchObject({
      status: 403,
    });

    const {answers, refusals} = await atOnce(3, () =>
      company.admin.post(`/commissions/${id}/paid`),
    );
    expect(answers).toMatchObject([{id, status: 'paid', paidOn: dayFromToday()}]);
    expect(refusals.map(({code}) => code)).toEqual(Array(2).fill('commission_already_paid'));
    expect((await performanceOf(retailer.salesman)).unpaidCommission).toBe('20.00');
  });

  test("all of a salesman's are marked only if they are what the admin saw", async () => {
    const [retailer, other] = [
      await addRetailerAtRate(company, 2),
      await addRetailerAtRate(company, 2),
    ];
    const salesmanId = retailer.salesman.id;
    const look = filters => company.admin.get('/commissions/unpaid', {salesmanId, ...filters});
    const pay = seen => company.admin.post('/commissions/paid', {salesmanId, ...seen});
    company.clock.moveTo('2026-03-10T06:00:00Z');
    await deliver(company, retailer, '100');
    company.clock.moveTo();
    await deliver(company, other, '1000');
    await deliver(company, retailer, '1000');
    const seen = await look();
    await deliver(company, retailer, '500');

    await expect(pay(seen)).rejects.toMatchObject({code: 'commission_changed'});
    expect(await look()).toEqual({count: 3, amount: '32.00'});
    await pay({to: '2026-03-31', ...(await look({to: '2026-03-31'}))});
    expect(await pay(await look())).toEqual({count: 2, amount: '30.00'});
    expect(await retailer.salesman.all('/commissions', {status: 'accrued'})).toEqual([]);
    expect((await performanceOf(other.salesman)).unpaidCommission).toBe('20.00');
  });
});
