import {dayFromToday, picture} from '../server/test/support/company.ts';
import {lateBy} from '../server/test/support/ledger.ts';
import {
  checkScreen,
  expect,
  openTab,
  pickDay,
  press,
  restartOffline,
  test,
} from './support/index.ts';
import {balanceOf, choose, row, submit, type} from './support/ledger.ts';

const shopName = 'Shree Ganesh Automobiles and Spare Parts Centre';

async function openPaymentApprovals({company, openAs}) {
  const page = await openAs(company.admin);
  await openTab(page, 'Approvals');
  await page.getByRole('radio', {name: /^Payments/}).click();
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
  await type(page, 'Amount', '13,75');
  await press(page, 'Save');
  await expect(page.getByText('The comma is unclear')).toBeVisible();
  await type(page, 'Amount', '4,000');
  await page.getByRole('radio', {name: 'Bank transfer'}).click();
  await type(page, 'Reference', 'N220871');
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
  await office.getByRole('button', {name: 'Reject'}).first().click();
  await type(office, 'Reason', 'Recorded twice');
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
  await press(page.getByRole('dialog'), 'Record payment');
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: 'Gallery'}).click();
  await (
    await chooser
  ).setFiles({name: 'receipt.jpg', mimeType: 'image/jpeg', buffer: await picture()});
  await page.getByRole('button', {name: /^Remove/}).waitFor();
  await submit(page);
  await restartOffline(page);
  await expect(row(page, 'Cash')).toContainText(/₹4,000.*Queued/);
  await expect(balanceOf(page)).toHaveText('₹10,000');
  await checkScreen(page, 'ledger-offline');
  expect(await retailer.all('/payments')).toEqual([]);

  await page.context().setOffline(false);
  await expect(row(page, 'Cash')).toContainText('Pending');
  const payments = await retailer.all('/payments');
  expect(payments).toMatchObject([{billNo: 'BL/26-27/0931', receiptUrl: expect.any(String)}]);

  const office = await openAs(company.admin, {path: `payments/${payments[0].id}`});
  await press(office, 'View Receipt');
  await expect(office.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 64);
  await press(office, 'Close');
  await checkScreen(office, 'payment');
  await press(office, 'Approve');
  await expect(office.getByRole('main').getByText('Verified', {exact: true})).toBeVisible();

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
  const page = await openAs(company.admin, {path: `retailers/${retailer.id}/ledger`, wide: true});
  async function add(entry, typed, beforeSaving) {
    await press(page, 'Add entry');
    await row(page.getByRole('dialog'), entry).click();
    for (const [label, text] of Object.entries(typed)) await type(page, label, text);
    await beforeSaving?.();
    await submit(page);
  }

  await add('Opening due', {'Bill number': 'OLD/17', Amount: '1,84,000'}, () =>
    checkScreen(page, 'opening-due'),
  );
  await row(page, 'OLD/17').click();
  await press(page, 'Reverse');
  await type(page, 'Reason', 'One zero too many');
  await checkScreen(page, 'reversal');
  await submit(page, 'Reverse');
  await expect(balanceOf(page)).toHaveText('₹0');

  await add('Opening due', {'Bill number': 'OLD/17', Amount: '18,400'});
  await add('Charge', {Amount: '350', Reason: 'Freight'});
  await add('Credit note', {Amount: '400', Reason: 'Rate difference'}, () =>
    choose(page, 'Against bill', 'OLD/17'),
  );
  await press(page, 'Record payment');
  await type(page, 'Amount', '18000');
  await page.getByRole('radio', {name: 'Cheque'}).click();
  await type(page, 'Cheque number', '118203');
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
  await page.getByRole('radio', {name: 'Pending'}).click();
  await expect(row(page, shopName)).toContainText('₹18,000');
  await checkScreen(page, 'payments');
});
