import {dayFromToday} from '../server/test/support/company.ts';
import {lateBy} from '../server/test/support/ledger.ts';
import {
  addPhoto,
  checkScreen,
  choose,
  expect,
  field,
  LONG_SHOP_NAME,
  openTab,
  pick,
  pickDay,
  press,
  restartOffline,
  row,
  screen,
  screenTitle,
  sheet,
  submit,
  test,
} from './support/index.ts';
import {balanceOf} from './support/ledger.ts';

const shopName = LONG_SHOP_NAME;

async function openPaymentApprovals({company, openAs}) {
  const page = await openAs(company.admin);
  await openTab(page, 'Approvals');
  await choose(page, /^Payments/);
  return page;
}

test('a payment is pending until an admin verifies it, and only then lowers the balance', async ({
  company,
  openAs,
}) => {
  const retailer = await company.addRetailer({shopName});
  const page = await openAs(retailer, {path: 'ledger'});
  await expect(page.getByText('No entries yet')).toBeVisible();
  await checkScreen(page, 'ledger-empty');
  await company.addBill(retailer, '10000');

  await press(page, 'Record payment');
  await field(page, 'Amount').fill('13,75');
  await press(page, 'Save');
  await expect(page.getByText('The comma is unclear')).toBeVisible();
  await field(page, 'Amount').fill('4,000');
  await choose(page, 'Bank transfer');
  await field(page, 'Reference (UTR)').fill('N220871');
  await checkScreen(page, 'record-payment');
  await submit(page);
  await expect(row(page, 'Bank transfer N220871')).toContainText('Pending');
  await expect(balanceOf(page)).toHaveText('₹10,000');

  await retailer.salesman.post('/payments', {
    retailerId: retailer.id,
    amount: '4000',
    mode: 'cash',
  });
  const office = await openPaymentApprovals({company, openAs});
  await expect(office.getByText('Likely repeat')).toHaveCount(1);
  await checkScreen(office, 'payment-approvals');
  await press(office, 'See it');
  await expect(screen(office)).toContainText(/Paid byBank transfer N220871/);
  await press(office, 'Back');
  await office.getByRole('button', {name: 'Reject'}).first().click();
  await field(office, 'Reason').fill('Recorded twice');
  await submit(office, 'Reject');
  await expect(office.getByText('Likely repeat')).toBeHidden();
  await press(office, 'Approve');
  await expect(office.getByText('No payments to verify')).toBeVisible();

  await page.reload();
  await expect(balanceOf(page)).toHaveText('₹6,000');
  await expect(row(page, 'Cash')).toContainText(/Recorded twice.*Rejected/);
});

test('a payment against a bill waits offline with its receipt, and arrives once', async ({
  company,
  openAs,
}) => {
  const retailer = await company.addRetailer({shopName});
  const fileUrl = await company.addPhoto(company.admin);
  await company.addBill(retailer, '6000', {billNo: 'BL/26-27/0902', ...lateBy(40)});
  await company.addBill(retailer, '4000', {billNo: 'BL/26-27/0931', fileUrl});
  const page = await openAs(retailer, {path: 'ledger'});
  await row(page, 'BL/26-27/0931').click();
  await expect(page.getByRole('button', {name: 'View Copy of the bill'})).toBeVisible();
  await checkScreen(page, 'bill');

  await page.context().setOffline(true);
  await press(sheet(page), 'Record payment');
  await addPhoto(page);
  await page.getByRole('button', {name: /^Remove/}).waitFor();
  await submit(page);
  await restartOffline(page);
  await expect(row(page, 'Cash')).toContainText(/₹4,000.*Queued/);
  await expect(balanceOf(page)).toHaveText('₹10,000');
  await checkScreen(page, 'ledger-offline');
  await press(screen(page), 'Retry');
  await expect(page.getByRole('status')).toContainText(/No connection.*Retry/);
  expect(await retailer.all('/payments')).toEqual([]);

  await page.context().setOffline(false);
  await expect(row(page, 'Cash')).toContainText('Pending');
  const payments = await retailer.all('/payments');
  expect(payments).toMatchObject([{billNo: 'BL/26-27/0931', receiptUrl: expect.any(String)}]);

  const office = await openAs(company.admin, {path: `payments/${payments[0].id}`});
  await press(office, 'View Receipt');
  await expect(sheet(office).locator('img')).toHaveJSProperty('naturalWidth', 64);
  await press(office, 'Close');
  await checkScreen(office, 'payment');
  await press(office, 'Approve');
  await expect(screen(office).getByText('Verified', {exact: true})).toBeVisible();

  await press(page, 'Open bills');
  await expect(row(page, 'days late')).toContainText(/0902.*₹6,000.*40 days late/);
  await expect(row(page, 'BL/26-27/0931')).toBeHidden();
  await checkScreen(page, 'open-bills');
});

test('the office enters an opening due, a charge and a post-dated cheque, and mends a mistake', async ({
  company,
  openAs,
}) => {
  const retailer = await company.addRetailer({shopName});
  const page = await openAs(company.admin, {path: `retailers/${retailer.id}/ledger`});
  async function add(entry, typed, beforeSaving) {
    await press(page, 'Add entry');
    await row(sheet(page), entry).click();
    for (const [label, text] of Object.entries(typed)) await field(page, label).fill(text);
    await beforeSaving?.();
    await submit(page);
  }

  await press(page, 'Add entry');
  await checkScreen(page, 'add-entry');
  await press(page, 'Close');
  await add('Opening due', {'Bill number': 'OLD/17', 'Amount with GST': '1,84,000'}, () =>
    checkScreen(page, 'opening-due'),
  );
  await row(page, 'OLD/17').click();
  await press(page, 'Reverse');
  await field(page, 'Reason').fill('One zero too many');
  await checkScreen(page, 'reversal');
  await submit(page, 'Reverse');
  await expect(balanceOf(page)).toHaveText('₹0');

  await add('Opening due', {'Bill number': 'OLD/17', 'Amount with GST': '18,400'});
  await add('Charge', {'Amount with GST': '350', Reason: 'Freight'}, () =>
    checkScreen(page, 'charge'),
  );
  await add('Credit note', {'Amount with GST': '400', Reason: 'Rate difference'}, () =>
    pick(page, 'Against bill', 'OLD/17'),
  );
  await press(page, 'Record payment');
  await field(page, 'Amount').fill('18000');
  await choose(page, 'Cheque');
  await field(page, 'Cheque number').fill('118203');
  await pickDay(page, 'Date on the cheque', dayFromToday(9));
  await submit(page);
  await expect(row(page, 'Cheque 118203')).toContainText('Post-dated');
  await expect(balanceOf(page)).toHaveText('₹18,350');
  expect(await retailer.all('/ledger/open-items')).toMatchObject([
    {open: '350.00'},
    {open: '18000.00'},
  ]);
  await checkScreen(page, 'office-ledger');

  await page.goto('payments?status=verified');
  await expect(page.getByText('No payments here')).toBeVisible();
  await choose(page, 'Pending');
  await expect(row(page, shopName)).toContainText('₹18,000');
  await checkScreen(page, 'payments');
});

test('a bill leads to its PDF and to its order', async ({company, openAs}) => {
  const retailer = await company.addRetailer();
  const order = await company.addOrder(retailer, {status: 'confirmed'});
  const pdf = '%PDF-1.7\n%%EOF';
  const {url: fileUrl} = await company.admin.upload('/media', pdf);
  await company.addBill(retailer, '590', {billNo: 'BL/0931', orderId: order.id, fileUrl});
  const page = await openAs(retailer, {path: 'ledger'});
  await row(page, 'BL/0931').click();
  await checkScreen(page, 'bill-of-order');

  const opening = page.context().waitForEvent('request', request => request.isNavigationRequest());
  await press(page, 'Open PDF');
  const file = await fetch((await opening).url());
  expect(await file.text()).toBe(pdf);

  await press(page, `Order ${order.number}`);
  await expect(screenTitle(page)).toHaveText(`Order ${order.number}`);
});
