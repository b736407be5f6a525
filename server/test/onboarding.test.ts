import {expect, test} from 'vitest';
import {decideAccount, onboard, TAX_ID} from './support/accounts.ts';
import {atOnce} from './support/client.ts';
import {testCompany} from './support/test-company.ts';

const company = testCompany();

async function application(fields) {
  const salesman = await company.addUser('salesman');
  const shop = await onboard(company, salesman, fields);
  return {salesman, shop, correct: changes => salesman.patch(`/users/${shop.id}`, changes)};
}
const awaiting = async ({id}) =>
  (await company.admin.all('/approvals/accounts')).find(account => account.id === id);
const noticesAbout = ({id}) =>
  company.sql(
    'select user_id as "to", kind from notifications where record_id = $1 order by created_at',
    [id],
  );

test("a salesman's new retailer is his own, and orders only once approved", async () => {
  const {salesman, shop} = await application();
  expect(shop).toMatchObject({status: 'pending', assignedSalesmanId: salesman.id});
  expect(await awaiting(shop)).toMatchObject({
    assignedSalesmanName: salesman.name,
    sameTaxIdAs: [],
  });
  const retailer = await company.signIn(shop.phone);
  await expect(company.addOrder(retailer)).rejects.toMatchObject({code: 'account_inactive'});

  await decideAccount(company, shop, 'approve');
  expect(await awaiting(shop)).toBeUndefined();
  expect(await noticesAbout(shop)).toEqual([{to: salesman.id, kind: 'account_approved'}]);
  expect(await company.addOrder(retailer)).toMatchObject({status: 'placed'});
});

test('a salesman creates no other role, sets no e-mail and decides nothing', async () => {
  const {salesman, shop, correct} = await application();
  const other = await company.addAccount('salesman');
  for (const fields of [
    {role: 'admin'},
    {email: 'mine@example.com'},
    {assignedSalesmanId: other.id},
  ]) {
    await expect(onboard(company, salesman, fields)).rejects.toMatchObject({
      code: 'admin_only_change',
    });
    await expect(correct(fields)).rejects.toMatchObject({code: 'admin_only_change'});
  }
  await expect(correct({status: 'active'})).rejects.toMatchObject({code: 'admin_only_change'});
  await expect(
    salesman.post(`/approvals/accounts/${shop.id}`, {decision: 'approve'}),
  ).rejects.toMatchObject({status: 403});
});

test('a phone in use is refused without saying whose it is', async () => {
  const {phone} = await company.addRetailer();
  const {salesman, correct} = await application();
  const refusal = {code: 'phone_in_use', details: undefined};
  await expect(onboard(company, salesman, {phone})).rejects.toMatchObject(refusal);
  await expect(correct({phone})).rejects.toMatchObject(refusal);
});

test('a repeated tax ID is pointed out to the admin', async () => {
  await company.addRetailer({shopName: 'First Branch', taxId: TAX_ID});
  const {shop} = await application({taxId: TAX_ID.toLowerCase()});
  expect((await awaiting(shop)).sameTaxIdAs).toEqual(['First Branch']);
});

test('a rejected account shows its salesman why, and he can correct and submit it again', async () => {
  const {salesman, shop, correct} = await application();
  await expect(decideAccount(company, shop, 'reject')).rejects.toMatchObject({
    code: 'invalid_input',
  });
  await decideAccount(company, shop, 'reject', 'Wrong number');
  expect(await salesman.all('/retailers')).toMatchObject([
    {status: 'suspended', statusReason: 'Wrong number'},
  ]);
  expect(await noticesAbout(shop)).toEqual([{to: salesman.id, kind: 'account_rejected'}]);

  const corrected = {
    phone: '+919844444444',
    taxId: TAX_ID,
    regionId: (await company.addRegion()).id,
  };
  await correct({...corrected, status: 'pending'});
  expect(await awaiting(shop)).toMatchObject({...corrected, statusReason: null});
});

test.each(['salesman', 'admin'])(
  'when the %s corrects a phone before approval, the first number is signed out',
  async role => {
    const {salesman, shop} = await application();
    const stranger = await company.signIn(shop.phone);
    await (role === 'admin' ? company.admin : salesman).patch(`/users/${shop.id}`, {
      phone: String(9_500_000_000 + ++company.count),
    });
    await decideAccount(company, shop, 'approve');
    await expect(stranger.get('/me')).rejects.toMatchObject({status: 401});
  },
);

test('of approvals racing rejections, one wins and the others are told', async () => {
  const {shop} = await application();
  const {answers, refusals} = await atOnce(10, index =>
    decideAccount(company, shop, index % 2 ? 'approve' : 'reject', 'No'),
  );
  expect(refusals.map(({code}) => code)).toEqual(Array(9).fill('already_decided'));
  expect([await company.admin.get(`/users/${shop.id}`)]).toEqual(answers);
  expect(await noticesAbout(shop)).toHaveLength(1);
});

test('activating a pending account by editing it is an approval too', async () => {
  const {salesman, shop} = await application();
  const {approvedAt} = await company.admin.patch(`/users/${shop.id}`, {status: 'active'});
  expect(approvedAt).not.toBeNull();
  expect(await noticesAbout(shop)).toEqual([{to: salesman.id, kind: 'account_approved'}]);
});

test('after approval a salesman edits only the contact details, and lifts no suspension', async () => {
  const {shop, correct} = await application();
  await decideAccount(company, shop, 'approve');
  await company.admin.patch(`/users/${shop.id}`, {status: 'suspended'});
  const contact = {name: 'New Owner', shopName: 'New Name', address: '4 Ring Road'};
  expect(await correct({...contact, phone: shop.phone})).toMatchObject({
    ...contact,
    status: 'suspended',
  });

  const region = await company.addRegion();
  for (const changes of [
    {phone: '9855555555'},
    {email: 'a@example.com'},
    {regionId: region.id},
    {taxId: TAX_ID},
    {status: 'pending'},
  ])
    await expect(correct(changes)).rejects.toMatchObject({code: 'admin_only_change'});
});
