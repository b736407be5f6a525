import {readdir} from 'node:fs/promises';
import path from 'node:path';
import {expect, test} from 'vitest';
import {redactorFor} from '../src/modules/deletions/redaction.ts';
import {decideAccount, onboard, TAX_ID} from './support/accounts.ts';
import {atOnce} from './support/client.ts';
import {dayFromToday} from './support/company.ts';
import {lateBy} from './support/ledger.ts';
import {addBatch, scan} from './support/packs.ts';
import {testCompany} from './support/test-company.ts';

const company = testCompany();

const complete = ({id}) => company.admin.post(`/deletion-requests/${id}/complete`);
const erase = async user => complete(await user.post('/deletion-requests'));
const addNote = ({id, salesman}, note) =>
  salesman.post('/follow-ups', {retailerId: id, note, nextDate: dayFromToday(1)});

/** The tables, the job queue's included, in which any row matches. */
async function tablesHolding(pattern) {
  const tables = await company.sql(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const searches = tables.map(
    ({name}) => `select '${name}' as name from ${name} held where held::text ~* $1`,
  );
  return (await company.sql(searches.join(' union '), [pattern])).map(({name}) => name);
}

async function storedOf(urls) {
  const files = (await readdir(company.mediaFolder, {recursive: true})).join();
  return urls.filter(url => files.includes(path.basename(url)));
}

test('asking again, even at once, gives the same open request, and the profile shows it', async () => {
  const mechanic = await company.addUser('mechanic');
  const {answers} = await atOnce(5, () => mechanic.post('/deletion-requests'));
  expect(answers).toEqual(Array(5).fill({...answers[0], userId: mechanic.id, status: 'open'}));
  expect((await mechanic.get('/me')).deletionRequestedAt).toBe(answers[0].createdAt);
  await expect(mechanic.post(`/deletion-requests/${answers[0].id}/complete`)).rejects.toMatchObject(
    {status: 403},
  );

  const {refusals} = await atOnce(3, () => complete(answers[0]));
  expect(refusals.map(({code}) => code)).toEqual(['already_decided', 'already_decided']);
});

test("no table or upload keeps a deleted retailer's details, and the ledger still adds up", async () => {
  const details = {
    name: 'Zubin Wadia',
    phone: '98123 45670',
    email: 'zw1970@example.com',
    address: '14 Quarry Lane, Pune',
  };
  const traces = 'zubin|wadia|98123.?45670|zw1970|quarry';
  const quoted = 'ZUBIN WADIA (098123-45670, zw1970@example.com) of 14 Quarry Lane Pune';
  const retailer = await company.addRetailer({...details, shopName: 'Kept Motors', taxId: TAX_ID});
  const photos = await Promise.all([1, 2, 3, 4, 5].map(() => company.addPhoto(retailer)));
  const [earlierPortrait, portrait, claimPhoto, receiptUrl] = photos;
  await retailer.patch('/me', {photoUrl: earlierPortrait});
  await retailer.patch('/me', {photoUrl: portrait});

  const {admin} = company;
  const rejection = {decision: 'reject', reason: quoted};
  const claim = await retailer.post('/claims', {
    kind: 'product_issue',
    description: quoted,
    photoUrls: [claimPhoto],
  });
  await admin.post(`/approvals/claims/${claim.id}`, rejection);
  const payment = await retailer.post('/payments', {amount: '50', mode: 'cash', receiptUrl});
  await admin.post(`/approvals/payments/${payment.id}`, rejection);
  const cancelled = await company.addOrder(retailer);
  await admin.post(`/orders/${cancelled.id}/status`, {status: 'cancelled', reason: quoted});
  const collected = await company.addOrder(retailer, {status: 'confirmed'});
  await admin.post(`/orders/${collected.id}/status`, {
    status: 'dispatched',
    carrier: 'Zubin himself',
    trackingNo: details.phone,
  });
  await admin.post('/points/adjustments', {userId: retailer.id, delta: 10, reason: quoted});
  await addNote(retailer, `Spoke to ${quoted}`);
  await company.addBill(retailer, '10000', lateBy(3));
  await company.addPayment(retailer, '4000');
  const ledgerOf = () => admin.get('/ledger', {retailerId: retailer.id});
  const {items, ageing} = await ledgerOf();
  expect(await tablesHolding(traces)).toEqual(
    expect.arrayContaining(['public.users', 'public.follow_ups']),
  );
  expect(await storedOf(photos)).toEqual(photos);

  const request = await retailer.post('/deletion-requests');
  expect(await admin.all('/deletion-requests', {status: 'open'})).toMatchObject([
    {id: request.id, name: details.name, balance: '6000.00', overdue: '6000.00'},
  ]);
  await complete(request);

  expect(await tablesHolding(traces)).toEqual([]);
  expect(await storedOf(photos)).toEqual([receiptUrl]);
  expect(await ledgerOf()).toMatchObject({items, ageing, balance: '6000.00'});
  expect(await retailer.salesman.all('/retailers')).toMatchObject([
    {shopName: 'Kept Motors', taxId: TAX_ID, phone: null},
  ]);
});

test('a deleted mechanic is signed out everywhere, his codes stay claimed and his number is free', async () => {
  const mechanic = await company.addUser('mechanic', {name: 'Yusuf Qadri', phone: '9812345671'});
  const {codes} = await addBatch(company, {quantity: 1});
  await scan(mechanic, codes[0]);
  await scan(mechanic, 'upi://pay?pa=9812345671@bank&pn=Yusuf%20Qadri');
  await erase(mechanic);

  expect(await tablesHolding('yusuf|qadri|9812345671')).toEqual([]);
  const {visitor, admin} = company;
  await expect(mechanic.get('/me')).rejects.toMatchObject({status: 401});
  await expect(
    visitor.post('/auth/refresh', {refreshToken: mechanic.refreshToken}),
  ).rejects.toMatchObject({status: 401});
  await expect(company.signIn(mechanic.phone)).rejects.toMatchObject({code: 'no_account'});
  await expect(admin.patch(`/users/${mechanic.id}`, {status: 'active'})).rejects.toMatchObject({
    code: 'account_erased',
  });

  const newcomer = await company.addUser('mechanic', {phone: mechanic.phone});
  expect(await newcomer.all('/scans')).toEqual([]);
  expect((await scan(newcomer, codes[0])).result).toBe('duplicate');
});

test('a deleted salesman leaves his own notes, and a namesake stays in those of others', async () => {
  const salesman = await company.addUser('salesman', {name: 'Xavier Lobo'});
  const [his, others] = [await company.addRetailer({salesman}), await company.addRetailer()];
  await addNote(his, 'Cheque handed to Xavier Lobo');
  await addNote(others, 'Ask for Xavier, the accountant');
  await decideAccount(company, await onboard(company, salesman), 'reject', 'Mr Lobo, visit again');
  await erase(salesman);

  const noteOn = async ({id}) => (await company.admin.all('/follow-ups', {retailerId: id}))[0].note;
  expect(await noteOn(his)).toBe('Cheque handed to …');
  expect(await noteOn(others)).toBe('Ask for Xavier, the accountant');
  expect(await tablesHolding('lobo')).toEqual([]);
  expect((await his.get('/me')).salesman).toBeNull();
});

test('a pending user can be deleted, and then neither approved nor submitted again', async () => {
  const salesman = await company.addUser('salesman');
  const shop = await onboard(company, salesman);
  await erase(await company.signIn(shop.phone));

  expect(await company.admin.all('/approvals/accounts')).toEqual([]);
  expect(await salesman.all('/retailers')).toEqual([]);
  await expect(decideAccount(company, shop, 'approve')).rejects.toMatchObject({
    code: 'account_erased',
  });
  await expect(salesman.patch(`/users/${shop.id}`, {phone: shop.phone})).rejects.toMatchObject({
    code: 'account_erased',
  });
});

test.each([
  ['राम कुमार जी ने कहा', '… जी ने कहा'],
  ['राम आराम से देंगे', '… आराम से देंगे'],
  ['Call +91 98765-43210 or (987) 654 3210', 'Call +91 … or (…'],
  ['Mail R.K+Shop@Example.com.', 'Mail ….'],
  ['At 4/b (rear),\nmill road today', 'At … today'],
  ['Pays 9,876 at the mill', 'Pays 9,876 at the mill'],
])('%j is struck out as %j', (text, expected) => {
  const redact = redactorFor({
    name: 'राम कुमार',
    phone: '+919876543210',
    email: 'r.k+shop@example.com',
    address: '4/B (Rear), Mill Road',
  });
  expect(redact(text)).toBe(expected);
});
