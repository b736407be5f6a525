import {expect, test} from 'vitest';
import {dayFromToday} from './support/company.ts';
import {addBatch, scan} from './support/packs.ts';
import {testCompany} from './support/test-company.ts';

const company = testCompany();

test('waiting orders, a copied code and dues over 60 days late need the admin of their region', async () => {
  const retailer = await company.addRetailer();
  company.clock.moveTo(`${dayFromToday(-3)}T06:00:00Z`);
  await company.addOrder(retailer);
  company.clock.moveTo();
  for (const status of ['placed', 'confirmed', 'dispatched'])
    await company.addOrder(retailer, {status});
  for (const late of [60, 61, 90])
    await company.addBill(retailer, '1000', {
      billDate: dayFromToday(-100),
      dueDate: dayFromToday(-late),
    });
  await company.addPayment(retailer, '400');
  await retailer.post('/deletion-requests');
  const {codes, part} = await addBatch(company, {quantity: 1});
  for (let seen = 0; seen < 3; seen++) await scan(await company.addUser('mechanic'), codes[0]);

  expect(await company.admin.get('/dashboard/needs')).toEqual({
    orders: [
      {status: 'placed', count: 2, oldestPlacedOn: dayFromToday(-3)},
      {status: 'confirmed', count: 1, oldestPlacedOn: dayFromToday()},
    ],
    copiedCode: {code: codes[0].replaceAll('-', ''), partNumber: part.partNumber, mechanics: 3},
    longOverdue: {amount: '1600.00', retailers: 1},
    deletionRequests: 1,
  });
  const {id: regionId} = await company.addRegion();
  expect(await company.admin.get('/dashboard/needs', {regionId})).toMatchObject({
    orders: [],
    copiedCode: null,
    longOverdue: {amount: '0.00', retailers: 0},
  });
});

test('approvals are counted until they are decided', async () => {
  const retailer = await company.addRetailer();
  const mechanic = await company.addUser('mechanic');
  await retailer.salesman.post('/users', {
    role: 'retailer',
    name: 'New Owner',
    shopName: 'New Shop',
    phone: '9700000001',
    regionId: retailer.regionId,
  });
  await mechanic.post('/claims', {kind: 'product_issue', description: 'Cracked', photoUrls: []});
  const pay = amount => retailer.post('/payments', {amount, mode: 'cash'});
  const [{id}] = await Promise.all(['100', '200', '300'].map(pay));
  await company.admin.post(`/approvals/payments/${id}`, {decision: 'approve'});

  expect(await company.admin.get('/approvals')).toEqual({
    accounts: 1,
    claims: 1,
    payments: 2,
    campaigns: 0,
  });
  for (const path of ['/approvals', '/dashboard', '/dashboard/needs', '/audit'])
    await expect(retailer.salesman.get(path)).rejects.toMatchObject({status: 403});
});
