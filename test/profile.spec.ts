import {onboard} from '../server/test/support/accounts.ts';
import {addBatch, scan} from '../server/test/support/packs.ts';
import {
  addPhoto,
  askForCode,
  checkScreen,
  choose,
  expect,
  field,
  LONG_SHOP_NAME,
  press,
  screen,
  sheet,
  shown,
  test,
} from './support/index.ts';

test('a retailer edits the profile and asks for deletion, and an admin completes it', async ({
  company,
  openAs,
}) => {
  const shopName = LONG_SHOP_NAME;
  const retailer = await company.addRetailer({shopName, address: '31 Station Road, Sangli'});
  await company.addBill(retailer, '6000');
  const page = await openAs(retailer, {path: 'profile'});
  await checkScreen(page, 'profile');

  await press(page, 'Edit profile');
  await field(page, 'Name').fill('Sanjay Agarwal');
  await addPhoto(page);
  await expect(shown(page, 'Photo 1')).toBeVisible();
  await checkScreen(page, 'profile-edit');
  await press(page, 'Save');
  await expect(page.getByRole('button', {name: 'View Photo', exact: true})).toBeVisible();
  const payments = page.getByRole('switch', {name: 'Payments'});
  await payments.click();
  await expect(payments).not.toBeChecked();
  expect(await retailer.get('/me')).toMatchObject({
    name: 'Sanjay Agarwal',
    mutedTopics: ['payments'],
  });

  await press(page, 'Request account deletion');
  await expect(sheet(page)).toContainText(/as tax law requires.*You owe ₹6,000/s);
  await checkScreen(page, 'profile-deletion');
  await press(page, 'Send request');
  await expect(shown(page, 'Deletion requested on')).toBeVisible();
  await checkScreen(page, 'profile-end');

  const desk = await openAs(company.admin, {path: 'deletion-requests', wide: true});
  await expect(shown(desk, shopName)).toBeVisible();
  await checkScreen(desk, 'deletion-requests');
  await press(desk, 'Delete account');
  await expect(sheet(desk)).toContainText(/still owes ₹6,000.*as tax law requires/);
  await checkScreen(desk, 'deletion-confirm');
  await press(desk, 'Delete for good');
  await expect(shown(desk, 'No open requests')).toBeVisible();
  await choose(desk, 'Completed');
  await desk.getByRole('button', {name: shopName}).click();
  await expect(shown(desk, 'Deleted user')).toBeVisible();
  await checkScreen(desk, 'user-deleted');

  await page.reload();
  await askForCode(page, retailer.phone);
  await expect(page.getByRole('alert')).toContainText('Accounts are issued by the company');
});

test('an erased person is named in Hindi wherever their records show', async ({
  company,
  openAs,
}) => {
  const {admin} = company;
  const mechanic = await company.addUser('mechanic');
  await scan(mechanic, (await addBatch(company)).codes[0]);
  const claim = await mechanic.post('/claims', {kind: 'product_issue', description: 'Squeals'});
  const request = await mechanic.post('/deletion-requests');
  await admin.post(`/deletion-requests/${request.id}/complete`);

  const page = await openAs(admin, {path: 'profile'});
  await choose(page, 'हिन्दी');
  const ofClaims = ['approvals?kind=claims', `claims/${claim.id}`];
  const ofAccount = [`users/${mechanic.id}`, `users/${mechanic.id}/points`];
  for (const path of ['scans', 'audit', ...ofClaims, ...ofAccount]) {
    await page.goto(path);
    await expect(screen(page), path).toContainText('मिटाया गया यूज़र');
    await expect(screen(page), path).not.toContainText('Deleted user');
  }
});

test('pending and suspended users can ask for deletion too', async ({company, openAs}) => {
  const suspended = await company.addUser('salesman');
  const pending = await company.signIn((await onboard(company, suspended)).phone);
  await company.admin.patch(`/users/${suspended.id}`, {status: 'suspended'});
  for (const user of [pending, suspended]) {
    const page = await openAs(user);
    await press(page, 'Request account deletion');
    await press(page, 'Send request');
    await expect(shown(page, 'Deletion requested on')).toBeVisible();
    await checkScreen(page, 'inactive-deletion');
  }
  expect(await company.admin.all('/deletion-requests')).toMatchObject([
    {userId: pending.id},
    {userId: suspended.id},
  ]);
});
