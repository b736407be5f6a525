// A request starts as the user that the server last saw. These change that user in between.
import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {testCompany} from './support/test-company.ts';

const company = testCompany();
const change = (user, fields) => company.admin.patch(`/users/${user.id}`, fields);

test("the first read after a move gives the new region's prices", async () => {
  const [retailer, region] = [await company.addRetailer(), await company.addRegion()];
  const here = await company.addPart();
  const there = await company.addPart({regionId: region.id});
  expect(await retailer.all('/catalogue')).toMatchObject([{id: here.id}]);

  await change(retailer, {regionId: region.id});
  expect(await retailer.all('/catalogue')).toMatchObject([{id: there.id}]);
});

test('the first write after a move is stored once', async () => {
  const [retailer, region] = [await company.addRetailer(), await company.addRegion()];
  const part = await company.addPart({regionId: region.id});
  await retailer.get('/me');

  await change(retailer, {regionId: region.id});
  const order = await company.addOrder(retailer, {part});
  expect(await company.admin.all('/orders', {regionId: region.id})).toEqual([order]);
});

test('a suspension and its end each apply to the very next request', async () => {
  const retailer = await company.addRetailer();
  const part = await company.addPart();
  await retailer.get('/orders');

  await change(retailer, {status: 'suspended'});
  await expect(company.addOrder(retailer, {part})).rejects.toMatchObject({
    code: 'account_inactive',
  });
  await change(retailer, {status: 'active'});
  expect(await retailer.all('/orders')).toEqual([]);
});

test('an admin who has been demoted can change nothing', async () => {
  const admin = await company.addUser('admin');
  await admin.get('/regions');

  await change(admin, {role: 'mechanic'});
  const name = 'Never made';
  await expect(admin.post('/regions', {name})).rejects.toMatchObject({status: 403});
  expect(await company.admin.all('/regions')).not.toContainEqual(expect.objectContaining({name}));
});

test('a sign-in that has ended cannot take a step that crosses the row rules', async () => {
  const mechanic = await company.addUser('mechanic');
  await mechanic.get('/me');

  await company.visitor.post('/auth/sign-out', {refreshToken: mechanic.refreshToken});
  await expect(mechanic.put('/push-registration', {token: randomUUID()})).rejects.toMatchObject({
    code: 'signed_out',
  });
});
