import {decideAccount, onboard, TAX_ID} from '../server/test/support/accounts.ts';
import {lateBy} from '../server/test/support/ledger.ts';
import {
  checkScreen,
  choose,
  expect,
  field,
  LONG_SHOP_NAME,
  openTab,
  press,
  restartOffline,
  row,
  screenTitle,
  sheet,
  shown,
  test,
} from './support/index.ts';

test('a shop onboarded from a contact is rejected, corrected and approved, and places its first order', async ({
  company,
  openAs,
  signIn,
}) => {
  const {salesman} = await company.addRetailer({
    shopName: 'Sai Auto Spares',
    phone: '98220 11001',
    taxId: TAX_ID,
  });
  await company.addPart({partNumber: 'DP-1042'});
  const phone = await openAs(salesman);
  const pickContact = async name => {
    await press(phone, 'Pick from contacts');
    await row(phone.getByRole('dialog', {name: 'Contacts'}), name).click();
  };

  await press(phone, 'Onboard retailer');
  await field(phone, 'Shop name').fill(LONG_SHOP_NAME);
  await field(phone, 'Owner name').fill('Farida Qureshi');
  await pickContact('Gopal Tyres');
  await expect(shown(phone, 'That contact has no phone number')).toBeVisible();
  await pickContact('Anil Deshmukh');
  await expect(field(phone, 'Phone')).toHaveValue('98220 11001');
  await press(phone, 'Send for approval');
  await expect(shown(phone, 'Another account already uses this phone')).toBeVisible();
  await checkScreen(phone, 'onboard');

  await pickContact('Farida Qureshi');
  const numbers = phone
    .getByRole('dialog', {name: 'Which number?'})
    .getByRole('button', {name: /\d{4}/});
  await expect(numbers).toHaveCount(3);
  await checkScreen(phone, 'onboard-numbers');
  await numbers.first().click();
  await field(phone, 'GSTIN').fill(TAX_ID.toLowerCase());
  await press(phone, 'Send for approval');
  await expect(phone.getByRole('button', {name: LONG_SHOP_NAME})).toContainText('Pending');

  const desk = await openAs(company.admin);
  await openTab(desk, 'Approvals');
  await choose(desk, 'Accounts');
  await expect(shown(desk, 'This GSTIN is also used by Sai Auto Spares.')).toBeVisible();
  await checkScreen(desk, 'account-approvals');
  await press(desk, 'Reject');
  await field(desk, 'Reason').fill('Add the address of this branch.');
  await press(sheet(desk), 'Reject');
  await expect(shown(desk, 'No accounts to approve')).toBeVisible();

  await row(phone, LONG_SHOP_NAME).click();
  await expect(shown(phone, 'Add the address of this branch.')).toBeVisible();
  await checkScreen(phone, 'retailer-rejected');
  await press(phone, 'Correct and resubmit');
  await pickContact('Deny access');
  await expect(phone.getByRole('button', {name: 'Pick from contacts'})).toBeHidden();
  await field(phone, 'Address').fill('6 Solapur Road, Pune');
  await press(phone, 'Send for approval');
  await expect(shown(phone, 'as soon as an admin approves')).toBeVisible();

  const [applicant] = await company.admin.all('/approvals/accounts');
  const counter = await openAs(null);
  await signIn(counter, applicant.phone);
  await expect(screenTitle(counter)).toHaveText('Pending approval');
  await desk.reload();
  await expect(shown(desk, '6 Solapur Road, Pune')).toBeVisible();
  await press(desk, 'Approve');
  await expect(shown(desk, 'was approved')).toBeVisible();

  await press(counter, 'Check again');
  await press(counter, /^Add.*DP-1042/);
  await openTab(counter, 'Cart');
  await press(counter, 'Place order');
  await expect
    .poll(() => salesman.all('/orders'))
    .toMatchObject([{retailerId: applicant.id, status: 'placed'}]);
  await phone.reload();
  await press(phone, 'Orders');
  await expect(phone.getByRole('button', {name: '1001'})).toContainText('Placed');
});

test("a salesman's shops, balances and prices are all on the phone from the first screen on", async ({
  company,
  openAs,
}) => {
  const owing = await company.addRetailer({
    shopName: LONG_SHOP_NAME,
    name: 'Sanjay Agarwal',
    address: '31 Station Road, Sangli',
    taxId: TAX_ID,
  });
  const {salesman} = owing;
  const {id: regionId} = await company.addRegion({name: 'Konkan'});
  const distant = await company.addRetailer({shopName: 'Highway Motors', salesman, regionId});
  await company.addPart({partNumber: 'DP-1042', regionId, unitPrice: '640'});
  await company.addBill(owing, '112400', lateBy(10));
  await company.addBill(owing, '35850');
  await company.addPayment(distant, '500');
  await decideAccount(company, await onboard(company, salesman), 'reject', 'Add the GSTIN.');

  const page = await openAs(salesman);
  await expect(page.getByRole('button', {name: LONG_SHOP_NAME})).toContainText(
    /₹1,48,250.*₹1,12,400 overdue/,
  );
  await expect(shown(page, 'Add the GSTIN.')).toBeVisible();
  await checkScreen(page, 'retailers');
  const keptRegion = id => Object.keys(sessionStorage).some(key => key.endsWith(id));
  await page.waitForFunction(keptRegion, regionId);

  await restartOffline(page);
  await page.getByRole('searchbox').fill('motors high');
  await expect(page.getByRole('button', {name: LONG_SHOP_NAME})).toBeHidden();
  await row(page, 'Highway Motors').click();
  await expect(page.getByRole('heading', {name: 'Highway Motors'})).toBeVisible();
  await expect(shown(page, '₹500')).toBeVisible();
  await press(page, 'Book order');
  await expect(shown(page, '₹640').first()).toBeVisible();

  await page.context().setOffline(false);
  await page.goto('retailers');
  await choose(page, 'Overdue 1');
  await row(page, LONG_SHOP_NAME).click();
  await expect(shown(page, '₹35,850')).toBeVisible();
  await checkScreen(page, 'retailer');
  await press(page, 'Edit');
  await field(page, 'Address').fill('2 Ring Road, Sangli');
  await checkScreen(page, 'retailer-contact');
  await press(page, 'Save');
  await expect(sheet(page)).toBeHidden();
  await expect(shown(page, '2 Ring Road, Sangli')).toBeVisible();
  await press(page, 'Record payment');
  await expect(field(page, 'Amount')).toBeVisible();
});
