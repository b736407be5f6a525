import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {Database} from '../src/database/database.ts';
import {UsersService} from '../src/modules/users/users.service.ts';
import {TAX_ID} from './support/accounts.ts';
import {atOnce} from './support/client.ts';
import {holdLocks} from './support/locks.ts';
import {testCompany} from './support/test-company.ts';

const company = testCompany();
const change = (user, changes, by = company.admin) => by.patch(`/users/${user.id}`, changes);

test('a phone number is one number however it is written', async () => {
  const user = await company.addAccount('mechanic', {phone: '98765 43210'});
  expect(user).toMatchObject({phone: '+919876543210', status: 'active'});
  for (const phone of ['098765-43210', '+91 98765 43210', '919876543210']) {
    await expect(company.addAccount('retailer', {phone})).rejects.toMatchObject({
      code: 'phone_in_use',
    });
    expect(await company.admin.all('/users', {q: phone})).toEqual([user]);
  }
  expect((await company.addAccount('mechanic', {phone: '9160912345'})).phone).toBe('+919160912345');
});

test('an e-mail address is unique in any letter case, and can be cleared', async () => {
  const first = await company.addAccount('mechanic', {email: 'Shop@Example.com'});
  const second = await company.addAccount('mechanic');
  const take = () => change(second, {email: 'SHOP@example.com'});
  await expect(take()).rejects.toMatchObject({code: 'email_in_use'});
  await change(first, {email: ''});
  expect((await take()).email).toBe('shop@example.com');
});

test('a tax ID is checked whatever its case and spacing', async () => {
  expect((await company.addAccount('retailer', {taxId: '27 aapfu0939f 1zv'})).taxId).toBe(TAX_ID);
  await expect(company.addAccount('retailer', {taxId: '27AAPFU0939F1ZO'})).rejects.toMatchObject({
    details: [{field: 'taxId', code: 'tax_id_invalid'}],
  });
});

test('only an admin needs no region', async () => {
  await expect(company.addAccount('mechanic', {regionId: null})).rejects.toMatchObject({
    details: [{field: 'regionId', code: 'required'}],
  });
  const admin = await company.addAccount('admin', {regionId: null});
  await expect(change(admin, {role: 'mechanic'})).rejects.toMatchObject({code: 'region_required'});
  await change(admin, {role: 'mechanic', regionId: company.region.id});
});

test('a closed region takes nobody new, but its users can still be edited', async () => {
  const {id: regionId} = await company.addRegion();
  const user = await company.addAccount('mechanic', {regionId});
  await company.admin.patch(`/regions/${regionId}`, {active: false});
  await expect(company.addAccount('mechanic', {regionId})).rejects.toMatchObject({
    code: 'region_inactive',
  });
  expect((await change(user, {name: 'Renamed', regionId})).name).toBe('Renamed');
});

test('only a retailer has a salesman, and only an active one is given', async () => {
  const [salesman, mechanic] = [
    await company.addAccount('salesman'),
    await company.addAccount('mechanic'),
  ];
  const refused = (role, {id}) =>
    expect(company.addAccount(role, {assignedSalesmanId: id})).rejects.toMatchObject({
      code: 'salesman_invalid',
    });
  await refused('mechanic', salesman);
  await refused('retailer', mechanic);
  await change(salesman, {status: 'suspended'});
  await refused('retailer', salesman);
});

test('a role changes only while no trade hangs on it', async () => {
  const trading = await company.addRetailer();
  const idle = await company.addRetailer();
  await company.addBill(trading, '100');
  for (const user of [trading, idle.salesman])
    await expect(change(user, {role: 'mechanic'})).rejects.toMatchObject({code: 'role_in_use'});
  expect(await change(idle, {role: 'mechanic'})).toMatchObject({
    role: 'mechanic',
    assignedSalesmanId: null,
  });
  expect(await idle.all('/scans')).toEqual([]);
});

test('the same new user sent 50 times at once is made once', async () => {
  const fields = {clientId: randomUUID(), name: 'Sent Often', phone: '9811111111'};
  const {answers} = await atOnce(50, () => company.addAccount('mechanic', fields));
  expect(answers).toHaveLength(50);
  expect(await company.admin.all('/users', {q: 'often sent'})).toEqual([answers[49]]);
});

test('suspension applies on the next request, and leaves only the profile, deletion and sign-out', async () => {
  const retailer = await company.addRetailer();
  await change(retailer, {status: 'suspended'});
  await expect(retailer.get('/orders')).rejects.toMatchObject({
    status: 403,
    code: 'account_inactive',
  });
  await expect(retailer.patch('/me', {name: 'Other'})).rejects.toMatchObject({
    code: 'account_inactive',
  });
  expect((await retailer.get('/me')).status).toBe('suspended');
  expect((await retailer.post('/deletion-requests')).status).toBe('open');

  await change(retailer, {status: 'active'});
  expect(await retailer.all('/orders')).toEqual([]);

  await change(retailer, {status: 'suspended'});
  await retailer.post('/auth/sign-out', {refreshToken: retailer.refreshToken});
  await expect(retailer.get('/me')).rejects.toMatchObject({status: 401});
});

test('a profile edit changes the profile and nothing of the standing', async () => {
  const retailer = await company.addRetailer();
  const before = await retailer.get('/me');
  const own = {
    name: 'नया नाम',
    photoUrl: await company.addPhoto(retailer),
    language: 'hi',
    mutedTopics: ['orders'],
  };
  const region = await company.addRegion();
  const standing = {
    role: 'admin',
    regionId: region.id,
    assignedSalesmanId: null,
    phone: '9822222222',
    email: 'me@example.com',
  };
  expect(await retailer.patch('/me', {...own, ...standing})).toEqual({...before, ...own});
  await expect(change(retailer, standing, retailer)).rejects.toMatchObject({status: 403});
});

test('nobody changes their own role, status or region', async () => {
  const [admin, salesman] = [await company.addUser('admin'), await company.addUser('salesman')];
  const region = await company.addRegion();
  for (const user of [admin, salesman]) {
    for (const changes of [{role: 'mechanic'}, {status: 'suspended'}, {regionId: region.id}])
      await expect(change(user, changes, user)).rejects.toMatchObject({code: 'own_standing'});
  }
  await change(admin, {status: 'suspended'});
});

test('the audit row names a changed personal field without its value', async () => {
  const user = await company.addAccount('retailer');
  const changes = {phone: '9833333333', shopName: 'Renamed Motors'};
  await change(user, changes);
  await change(user, changes);
  expect(
    await company.sql(
      `select changes, personal_fields from audit_entries where record_id = $1 and action = 'update'`,
      [user.id],
    ),
  ).toEqual([{changes: {shopName: 'Renamed Motors'}, personal_fields: ['phone']}]);
});

test.each([{phone: '9844400001'}, {email: 'right@example.test'}, {email: null}])(
  'correcting an account to %o signs out whoever held its earlier details',
  async changes => {
    const stranger = await company.addUser('mechanic', {email: `${randomUUID()}@example.test`});
    await change(stranger, changes);
    await expect(stranger.get('/me')).rejects.toMatchObject({code: 'signed_out'});
  },
);

test("a first e-mail address signs nobody out, and neither does an admin's own new number", async () => {
  const admin = await company.addUser('admin');
  await change(admin, {email: 'first@example.test'});
  await change(admin, {phone: '9844400002'}, admin);
  expect(await admin.get('/me')).toMatchObject({phone: '+919844400002'});
});

test("changing a shop's phone does not deadlock with a bill that is being posted", async () => {
  const shop = await company.addAccount('retailer');
  // A bill's foreign key takes the first lock, and its posting the second.
  const lockShop = strength => `select from users where id = '${shop.id}' for ${strength}`;
  const posting = await holdLocks(company.databaseUrl, lockShop('key share'));
  const changed = change(shop, {phone: '9844400003'});
  await posting.untilWaitedFor();
  await posting.client.query(lockShop('no key update'));
  await posting.release();
  expect(await changed).toMatchObject({phone: '+919844400003'});
});

test('many users are saved at once, a salesman after his 6,000 retailers included', async () => {
  const known = await change(await company.addAccount('mechanic'), {status: 'suspended'});
  const person = (role, number, assignedSalesmanId) => ({
    id: randomUUID(),
    role,
    name: `Bulk ${number}`,
    phone: `+91${9_600_000_000 + number}`,
    regionId: company.region.id,
    assignedSalesmanId,
  });
  const salesman = person('salesman', 0);
  const retailers = Array.from({length: 6000}, (_, index) =>
    person('retailer', index + 1, salesman.id),
  );
  const [sessionId] = company.admin.refreshToken.split('.');
  await company.server
    .get(Database)
    .asSignedIn(sessionId, (tx, admin) =>
      company.server
        .get(UsersService)
        .saveMany({...admin, tx}, [...retailers, salesman, {...known, name: 'Corrected'}]),
    );
  expect(await company.admin.get(`/users/${known.id}`)).toEqual({...known, name: 'Corrected'});
  expect(await company.admin.get(`/users/${retailers[0].id}`)).toMatchObject({
    status: 'active',
    assignedSalesmanName: 'Bulk 0',
  });
});
