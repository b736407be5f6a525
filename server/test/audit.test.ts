import {expect, test} from 'vitest';
import {testCompany} from './support/test-company.ts';

const company = testCompany();
const trail = filters => company.admin.all('/audit', filters);
const changesOf = entry =>
  Object.fromEntries(entry.changes.map(({field, values}) => [field, values]));

test('of personal fields a row keeps the names, never the values', async () => {
  const {id} = await company.addAccount('retailer', {
    name: 'Farida Contractor',
    phone: '9712345678',
    email: 'farida@example.test',
    address: '14 Lamington Road',
    shopName: 'Grant Road Spares',
  });
  await company.admin.patch(`/users/${id}`, {name: 'Farida Mistry', phone: '9787654321'});
  await company.admin.post('/credit-notes', {
    retailerId: id,
    amount: '50',
    reason: 'Promised to Farida',
    reference: '9712345678',
  });

  const stored = await company.sql(
    'select * from audit_entries where $1 in (record_id, owner_id)',
    [id],
  );
  expect(stored).toHaveLength(3);
  expect(JSON.stringify(stored)).not.toMatch(/farida|9712345678|9787654321|lamington/i);
  const [credit, edit, creation] = await trail({recordId: id});
  expect(changesOf(credit)).toMatchObject({amount: ['50.00'], reason: null, reference: null});
  expect(changesOf(edit)).toEqual({name: null, phone: null});
  expect(creation).toMatchObject({
    action: 'create',
    recordName: 'Grant Road Spares',
    actorName: company.admin.name,
  });
  expect(changesOf(creation)).toEqual({
    role: ['retailer'],
    name: null,
    phone: null,
    email: null,
    address: null,
    shopName: ['Grant Road Spares'],
    regionId: ['Central'],
  });
});

test('records read by their names, money in rupees and rates in percent', async () => {
  const part = await company.addPart({partNumber: 'DP-1042', unitPrice: '640.50', mrp: '890'});
  const salesman = await company.addAccount('salesman');
  await company.admin.put('/commission-rates', {salesmanId: salesman.id, rate: 1.75});

  const [price] = await trail({recordId: part.id, recordType: 'price'});
  expect(price.recordName).toBe('DP-1042');
  expect(changesOf(price)).toEqual({regionId: ['Central'], unitPrice: ['640.50'], mrp: ['890.00']});
  const [rate] = await trail({recordType: 'commission_rate'});
  expect([rate.recordName, changesOf(rate)]).toEqual([salesman.name, {rate: ['1.75']}]);
});

test("a shop's trail has what admins did to its orders, bills and payments", async () => {
  const retailer = await company.addRetailer({shopName: 'Sai Auto Spares'});
  const order = await company.addOrder(retailer, {status: 'confirmed'});
  const bill = await company.addBill(retailer, '590', {orderId: order.id, billNo: 'BL/26/7'});
  await company.addPayment(retailer, '100');
  await company.addPayment(await company.addRetailer(), '100');

  const entries = await trail({recordId: retailer.id, limit: 3});
  expect(
    entries.map(entry => [entry.action, entry.recordType, entry.recordName, entry.ownerName]),
  ).toEqual([
    ['approve', 'payment', null, 'Sai Auto Spares'],
    ['create', 'bill', 'BL/26/7', 'Sai Auto Spares'],
    ['update', 'order', String(order.number), 'Sai Auto Spares'],
    ['create', 'user', 'Sai Auto Spares', null],
  ]);
  expect(JSON.stringify(entries.map(changesOf))).not.toMatch(/[0-9a-f]{8}-[0-9a-f]{4}/);
  for (const [q, {id}] of [
    ['spares SAI', retailer],
    [`#${order.number}`, order],
    ['bl/26/7', bill],
  ])
    expect(await company.admin.all('/audit/records', {q})).toMatchObject([{id}]);
  expect(await company.admin.all('/audit/records', {q: '%'})).toEqual([]);
});

test('it can be narrowed to one admin, and never changed', async () => {
  const colleague = await company.addUser('admin');
  await colleague.post('/regions', {name: 'East'});

  expect(await trail({actorId: colleague.id})).toMatchObject([{recordName: 'East'}]);
  for (const statement of ['delete from audit_entries', `update audit_entries set changes = '{}'`])
    await expect(company.sql(statement)).rejects.toThrow('never changed');
});
