import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {decideAccount, moveRetailers, onboard} from './support/accounts.ts';
import {atOnce} from './support/client.ts';
import {addApprovedCampaign, broadcast} from './support/news.ts';
import {addIncentive, addMechanicWithPoints} from './support/rewards.ts';
import {testCompany} from './support/test-company.ts';

const company = testCompany();

const noticesOf = async (user, record) =>
  (await user.all('/news')).filter(({recordId}) => recordId === record.id).reverse();
const kindsFor = (record, ...people) =>
  Promise.all(people.map(async user => (await noticesOf(user, record)).map(({kind}) => kind)));
const unread = async user => (await user.get('/news/unread')).count;

describe('who is notified', () => {
  test('of an order: its salesman and the admins; of its dispatch: retailer and salesman', async () => {
    const [retailer, other] = [await company.addRetailer(), await company.addRetailer()];
    const order = await company.addOrder(retailer, {qty: 4, status: 'dispatched'});

    expect(
      await kindsFor(order, retailer, retailer.salesman, company.admin, other, other.salesman),
    ).toEqual([
      ['order_dispatched'],
      ['order_placed', 'order_dispatched'],
      ['order_placed'],
      [],
      [],
    ]);
    expect(await noticesOf(company.admin, order)).toMatchObject([
      {subjectName: retailer.shopName, label: String(order.number), amount: '2000.00'},
    ]);
    expect(await noticesOf(retailer, order)).toMatchObject([{subjectName: null}]);
  });

  test('of an order booked for a retailer: that retailer, and not its booker', async () => {
    const [retailer, part] = [await company.addRetailer(), await company.addPart()];
    const order = await retailer.salesman.post('/orders', {
      retailerId: retailer.id,
      lines: [{productId: part.id, qty: 1, unitPrice: part.unitPrice}],
    });
    expect(await kindsFor(order, retailer, retailer.salesman)).toEqual([['order_placed'], []]);
  });

  test('of a payment: the admins; of its decision: retailer and salesman', async () => {
    const retailer = await company.addRetailer();
    const payment = await retailer.post('/payments', {amount: '4000', mode: 'cash'});
    await company.admin.post(`/approvals/payments/${payment.id}`, {decision: 'approve'});
    expect(await kindsFor(payment, company.admin, retailer, retailer.salesman)).toEqual([
      ['payment_recorded'],
      ['payment_verified'],
      ['payment_verified'],
    ]);
  });

  test('of a claim: its owner; of an account: its salesman', async () => {
    const [mechanic, salesman] = [
      await addMechanicWithPoints(company, 100),
      await company.addUser('salesman'),
    ];
    const claim = await mechanic.post('/redemptions', {
      incentiveId: (await addIncentive(company)).id,
    });
    await company.admin.post(`/approvals/claims/${claim.id}`, {decision: 'approve'});
    await company.admin.post(`/claims/${claim.id}/fulfil`);
    const shop = await decideAccount(company, await onboard(company, salesman), 'reject', 'Closed');

    expect(await kindsFor(claim, mechanic, salesman)).toEqual([
      ['claim_approved', 'claim_fulfilled'],
      [],
    ]);
    expect(await kindsFor(shop, mechanic, salesman)).toEqual([[], ['account_rejected']]);
  });

  test('a salesman no longer reads of a shop that was moved', async () => {
    const retailer = await company.addRetailer();
    await company.addOrder(retailer);
    expect(await unread(retailer.salesman)).toBe(1);
    await moveRetailers(company, [retailer], await company.addUser('salesman'));
    expect(await retailer.salesman.all('/news', {type: 'notification'})).toEqual([]);
    expect(await unread(retailer.salesman)).toBe(0);
  });
});

describe('a broadcast', () => {
  test('reaches the users in its roles and regions, as counted beforehand', async () => {
    const {admin} = company;
    const {id: regionId} = await company.addRegion();
    const people = [
      await company.addUser('mechanic', {regionId}),
      await company.addUser('retailer', {regionId}),
      await company.addUser('mechanic'),
      admin,
    ];
    const suspended = await company.addAccount('mechanic', {regionId});
    await admin.patch(`/users/${suspended.id}`, {status: 'suspended'});
    const seenIn = (path, {id}) =>
      Promise.all(people.map(async user => (await user.all(path)).some(item => item.id === id)));

    const mechanicsThere = {roles: ['mechanic'], regionIds: [regionId]};
    expect(await admin.get('/broadcasts/audience', mechanicsThere)).toEqual({people: 1, byPush: 0});
    const narrow = await broadcast(company, mechanicsThere);
    expect(await seenIn('/news', narrow)).toEqual([true, false, false, false]);
    expect(await seenIn('/announcements', narrow)).toEqual([true, false, false, true]);

    const everyoneThere = {roles: [], regionIds: [regionId, regionId]};
    expect(await admin.get('/broadcasts/audience', everyoneThere)).toMatchObject({people: 3});
    expect(await seenIn('/news', await broadcast(company, everyoneThere))).toEqual([
      true,
      true,
      false,
      true,
    ]);
  });

  test('is sent once, by admins only, and to regions that exist', async () => {
    const repeated = {clientId: randomUUID(), title: 'Once'};
    const {answers} = await atOnce(10, () => broadcast(company, repeated));
    expect(answers).toEqual(Array(10).fill(answers[0]));

    await expect(broadcast(company, {regionIds: [randomUUID()]})).rejects.toMatchObject({
      details: [{field: 'regionIds'}],
    });
    const salesman = await company.addUser('salesman');
    await expect(salesman.post('/broadcasts', answers[0])).rejects.toMatchObject({status: 403});
  });
});

describe('news', () => {
  test('pages through every type, newest first, missing and repeating nothing', async () => {
    const retailer = await company.addRetailer();
    const made = [];
    for (let round = 0; round < 3; round++) {
      made.unshift((await broadcast(company)).id);
      made.unshift((await company.addPayment(retailer, '100')).id);
      made.unshift((await addApprovedCampaign(company)).id);
    }
    const whole = await retailer.all('/news');
    expect(whole.slice(0, 9).map(item => item.recordId ?? item.id)).toEqual(made);
    for (const limit of [1, 2, 4]) expect(await retailer.all('/news', {limit})).toEqual(whole);
    expect(await unread(retailer)).toBe(9);
  });

  test('is unread from the account’s creation until it has been shown', async () => {
    await broadcast(company);
    const [reader, other] = [await company.addUser('mechanic'), await company.addUser('mechanic')];
    expect(await unread(reader)).toBe(0);

    const [shown, later] = [await broadcast(company), await broadcast(company)];
    await reader.put('/news/read', {until: shown.sentAt});
    await reader.put('/news/read', {until: '2020-01-01T00:00:00+23:00'});
    expect((await reader.all('/news')).filter(item => item.unread)).toMatchObject([{id: later.id}]);
    expect([await unread(reader), await unread(other)]).toEqual([1, 2]);

    await reader.put('/news/read', {until: '2100-01-01T00:00:00Z'});
    expect(await unread(reader)).toBe(0);
    await broadcast(company);
    expect(await unread(reader)).toBe(1);
  });
});
