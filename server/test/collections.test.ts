import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {atOnce} from './support/client.ts';
import {dayFromToday} from './support/company.ts';
import {lateBy} from './support/ledger.ts';
import {testCompany} from './support/test-company.ts';

const company = testCompany();
const note = (shop, days, fields) =>
  shop.salesman.post('/follow-ups', {
    retailerId: shop.id,
    note: 'Will pay',
    nextDate: dayFromToday(days),
    ...fields,
  });
const shopsIn = async (user, path, query) =>
  (await user.all(path, {limit: 1, ...query})).map(({shopName}) => shopName);

async function addDebtor(shopName, amount, daysLate, fields) {
  const shop = await company.addRetailer({shopName, ...fields});
  await company.addBill(shop, amount, lateBy(daysLate));
  return shop;
}

test('Collections puts those due today first, then goes by overdue amount', async () => {
  const small = await addDebtor('Small', '1000', 45);
  const {salesman} = small;
  await addDebtor('Large', '9000', 5, {salesman});
  await addDebtor('Not due', '50000', -5, {salesman});
  await company.addPayment(await addDebtor('In advance', '100', 5, {salesman}), '900');
  await addDebtor("Another's", '99000', 5);

  expect(await shopsIn(salesman, '/collections')).toEqual(['Large', 'Small', 'Not due']);
  expect(await shopsIn(salesman, '/collections', {q: 'sma'})).toEqual(['Small']);

  await note(small, 0);
  expect(await shopsIn(salesman, '/collections')).toEqual(['Small', 'Large', 'Not due']);
  expect(await salesman.get('/collections', {limit: 1})).toMatchObject({
    owed: '60000.00',
    overdue: '10000.00',
    ageing: {notDue: '50000.00', days1To30: '9000.00', days31To60: '1000.00'},
    items: [
      {dueToday: true, note: 'Will pay', overdue: '1000.00', ageing: {days31To60: '1000.00'}},
    ],
  });

  await note(small, 7);
  expect(await shopsIn(salesman, '/collections')).toEqual(['Large', 'Small', 'Not due']);
});

test('a missed contact stays due only while money is overdue', async () => {
  const shop = await addDebtor('Missed', '1000', 10);
  await note(shop, -2);
  expect(await shop.salesman.all('/collections')).toMatchObject([{dueToday: true}]);
  await company.addPayment(shop, '1000');
  expect(await shop.salesman.all('/collections')).toEqual([]);
  await note(shop, 0);
  expect(await shop.salesman.all('/collections')).toMatchObject([{dueToday: true, owed: '0.00'}]);
});

test('a note is stored once, and is hidden from the retailer', async () => {
  const shop = await company.addRetailer();
  const clientId = randomUUID();
  const {answers, refusals} = await atOnce(5, () => note(shop, 3, {clientId}));
  expect(refusals).toEqual([]);
  expect(await company.admin.all('/follow-ups', {retailerId: shop.id})).toEqual([answers[0]]);
  await expect(shop.get('/follow-ups', {retailerId: shop.id})).rejects.toMatchObject({status: 403});
});

test('dues and notes move with a retailer to the new salesman', async () => {
  const shop = await addDebtor('Moved', '1000', 10);
  await note(shop, 0);
  const successor = await company.addUser('salesman');
  await company.admin.patch(`/users/${shop.id}`, {assignedSalesmanId: successor.id});

  expect(await successor.all('/collections')).toMatchObject([
    {shopName: 'Moved', note: 'Will pay'},
  ]);
  expect(await shop.salesman.get('/collections')).toMatchObject({items: [], owed: '0.00'});
  await expect(note(shop, 1)).rejects.toMatchObject({status: 404});
  for (const path of ['/follow-ups', '/ledger', '/ledger/open-items'])
    await expect(shop.salesman.get(path, {retailerId: shop.id})).rejects.toMatchObject({
      status: 404,
    });
});

test("the admin's Dues goes by what is owed, by region and lateness", async () => {
  const inRegion = {regionId: (await company.addRegion()).id};
  await addDebtor('Sixty', '2000', 60, inRegion);
  await addDebtor('Sixty-one', '1000', 61, inRegion);
  await addDebtor('Today', '3000', 0, inRegion);
  await addDebtor('Elsewhere', '7000', 100);
  const shops = query => shopsIn(company.admin, '/dues', {...inRegion, ...query});

  expect(await shops()).toEqual(['Today', 'Sixty', 'Sixty-one']);
  expect(await shops({lateBy: 0})).toEqual(['Sixty', 'Sixty-one']);
  expect(await shops({lateBy: 60})).toEqual(['Sixty-one']);
  expect(await company.admin.get('/dues', inRegion)).toMatchObject({
    owed: '6000.00',
    overdue: '3000.00',
  });
});
