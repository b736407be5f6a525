import {expect, test} from 'vitest';
import {moveRetailers} from './support/accounts.ts';
import {dayFromToday} from './support/company.ts';
import {lateBy} from './support/ledger.ts';
import {testCompany} from './support/test-company.ts';

const company = testCompany();
const idsOf = items => items.map(({id}) => id);

test('a salesman lists his own retailers with balance and overdue', async () => {
  const owing = await company.addRetailer({shopName: 'A Owing'});
  const {salesman} = owing;
  const ahead = await company.addRetailer({shopName: 'B Ahead', salesman});
  await company.addBill(await company.addRetailer(), '999');
  await company.addBill(owing, '1000', lateBy(5));
  await company.addBill(owing, '2000', {dueDate: dayFromToday()});
  await company.addPayment(ahead, '500');

  expect(await salesman.all('/retailers', {limit: 1})).toMatchObject([
    {id: owing.id, balance: '3000.00', overdue: '1000.00'},
    {id: ahead.id, balance: '-500.00', overdue: '0.00'},
  ]);
  await expect(owing.get('/retailers')).rejects.toMatchObject({status: 403});
});

test('a suspended salesman counts as none until his retailers are moved, and orders keep him', async () => {
  const retailer = await company.addRetailer();
  const order = await company.addOrder(retailer);
  const unassigned = async () => idsOf(await company.admin.all('/retailers', {unassigned: true}));
  await company.admin.patch(`/users/${retailer.salesman.id}`, {status: 'suspended'});
  expect((await retailer.get('/me')).salesman).toBeNull();
  expect(await unassigned()).toEqual([retailer.id]);
  await expect(company.addOrder(retailer)).rejects.toMatchObject({code: 'no_salesman'});

  const successor = await company.addUser('salesman');
  await moveRetailers(company, [retailer], successor);
  expect(await unassigned()).toEqual([]);
  expect((await company.addOrder(retailer)).salesmanId).toBe(successor.id);
  expect((await retailer.get(`/orders/${order.id}`)).salesmanId).toBe(retailer.salesman.id);
});

test('a move takes all of its retailers or none, and is audited once for each', async () => {
  const shops = [await company.addRetailer(), await company.addRetailer()];
  const salesman = await company.addUser('salesman');
  const mechanic = await company.addAccount('mechanic');
  await expect(moveRetailers(company, [...shops, mechanic], salesman)).rejects.toMatchObject({
    status: 404,
  });
  await expect(moveRetailers(company, shops, mechanic)).rejects.toMatchObject({
    code: 'salesman_invalid',
  });
  await expect(moveRetailers({admin: salesman}, shops, salesman)).rejects.toMatchObject({
    status: 403,
  });
  expect(await salesman.all('/retailers')).toEqual([]);

  expect(await moveRetailers(company, shops, salesman)).toEqual({moved: 2});
  expect(await moveRetailers(company, shops, salesman)).toEqual({moved: 0});
  expect(
    await company.sql(
      `select record_id as id from audit_entries where changes->>'assignedSalesmanId' = $1 order by 1`,
      [salesman.id],
    ),
  ).toEqual(shops.map(({id}) => ({id})));
});

test('a moved retailer is closed to the old salesman at once, and open to the new one', async () => {
  const retailer = await company.addRetailer({shopName: 'Moved Motors'});
  const {id: retailerId, salesman: former} = retailer;
  const successor = await company.addUser('salesman');
  const part = await company.addPart();
  const order = await company.addOrder(retailer, {part});
  const bill = await company.addBill(retailer, '900', {
    ...lateBy(5),
    fileUrl: await company.addPhoto(company.admin),
  });
  const cash = {retailerId, amount: '100', mode: 'cash'};
  const payment = await former.post('/payments', {
    ...cash,
    receiptUrl: await company.addPhoto(former),
  });
  const note = {retailerId, note: 'Will pay soon', nextDate: dayFromToday()};
  await former.post('/follow-ups', note);

  const ofShop = `retailerId=${retailerId}`;
  const records = [
    `/users/${retailerId}`,
    `/orders/${order.id}`,
    `/payments/${payment.id}`,
    payment.receiptUrl,
    bill.fileUrl,
    `/catalogue?${ofShop}`,
    `/ledger?${ofShop}`,
    `/ledger/open-items?${ofShop}`,
    `/follow-ups?${ofShop}`,
    `/ledger/statement.pdf?${ofShop}&from=${dayFromToday(-30)}&to=${dayFromToday()}`,
  ];
  const lists = ['/users', '/retailers', '/orders', '/payments', '/collections'];
  const writes = [
    salesman => salesman.patch(`/users/${retailerId}`, {address: 'Elsewhere'}),
    salesman => salesman.post('/payments', cash),
    salesman => salesman.post('/follow-ups', note),
    salesman =>
      salesman.post('/orders', {
        retailerId,
        lines: [{productId: part.id, qty: 1, unitPrice: part.unitPrice}],
      }),
    salesman =>
      salesman.post(`/orders/${order.id}/status`, {status: 'cancelled', reason: 'Mistake'}),
  ];

  await moveRetailers(company, [retailer], successor);
  for (const path of records) {
    const statuses = [(await former.fetch(path)).status, (await successor.fetch(path)).status];
    expect(statuses, path).toEqual([404, 200]);
  }
  for (const path of lists) {
    expect(JSON.stringify(await former.get(path)), path).not.toContain(retailerId);
    expect(JSON.stringify(await successor.get(path)), path).toContain(retailerId);
  }
  for (const write of writes) {
    await expect(write(former)).rejects.toMatchObject({status: 404});
    await write(successor);
  }
});
