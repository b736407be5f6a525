import {deliver} from '../server/test/support/commission.ts';
import {checkScreen, choose, expect, LONG_SHOP_NAME, press, test} from './support/index.ts';

test("a salesman's Performance follows the admin's target, rate and payout", async ({
  company,
  openAs,
}) => {
  const salesman = await company.addUser('salesman', {name: 'Imran Shaikh'});
  const retailer = await company.addRetailer({salesman, shopName: LONG_SHOP_NAME});
  const phone = await openAs(salesman, {path: 'performance'});
  await expect(phone.getByText('No target')).toBeVisible();
  await checkScreen(phone, 'performance-empty');

  const desk = await openAs(company.admin, {path: 'targets'});
  const sheet = desk.getByRole('dialog');
  const hisRow = desk.getByRole('button', {name: /Imran Shaikh/});
  await hisRow.click();
  await sheet.getByLabel(/^Target for/).fill('1,00,000');
  await press(sheet, 'Save');
  await expect(desk.getByText('₹1,00,000 to go of ₹1,00,000')).toBeVisible();
  await checkScreen(desk, 'targets');
  await press(desk, 'Next month');
  await hisRow.filter({hasText: 'No target'}).click();
  await expect(sheet.getByLabel(/^Target for/)).toHaveValue('1,00,000');
  await checkScreen(desk, 'target-sheet');

  await desk.goto('commission-rates');
  await press(desk, /Company rate/);
  await sheet.getByRole('textbox').fill('2');
  await press(sheet, 'Save');
  await expect(hisRow).toContainText('2%');
  await deliver(company, retailer, '42000');
  await hisRow.click();
  await sheet.getByRole('textbox').fill('101');
  await press(sheet, 'Save');
  await expect(sheet.getByText('Enter 100 or less.')).toBeVisible();
  await sheet.getByRole('textbox').fill('2.5');
  await press(sheet, 'Save');
  await expect(hisRow).toContainText('2.5%');
  await checkScreen(desk, 'rates');
  const order = await deliver(company, retailer, '18500');
  await company.admin.post('/credit-notes', {
    retailerId: retailer.id,
    orderId: order.id,
    amount: '590',
    returnedValue: '500',
    reason: 'Wrong part',
  });
  await hisRow.click();
  await checkScreen(desk, 'rate-sheet');
  await desk.route('**/commission-rates?*', route => route.abort(), {times: 1});
  await press(sheet, 'Use the company rate');
  await expect(sheet).toContainText('No connection');
  await press(sheet, 'Use the company rate');
  await expect(hisRow).toContainText('2%');
  await deliver(company, retailer, '7500');

  await phone.reload();
  for (const text of [
    '₹68,000',
    '68%',
    '₹32,000 to go of ₹1,00,000',
    '₹1,440',
    '2.5% of ₹500 returned',
  ])
    await expect(phone.getByText(text)).toBeVisible();
  await checkScreen(phone, 'performance');

  await desk.goto('commission');
  await desk.getByRole('button', {name: 'Mark paid'}).first().click();
  await expect(sheet).toContainText('Mark ₹150 as paid?');
  await press(sheet, 'Mark paid');
  await press(desk, 'All salesmen');
  await choose(sheet, /Imran Shaikh/);
  await expect(desk.getByText('₹1,290')).toBeVisible();
  await checkScreen(desk, 'commission');
  await press(desk, 'Mark all paid');
  await checkScreen(desk, 'commission-confirm');
  await press(sheet, 'Mark paid');
  await expect(desk.getByText(/^Mark (all )?paid$/)).toHaveCount(0);

  await phone.reload();
  await phone.getByText('2% of ₹7,500').scrollIntoViewIfNeeded();
  await expect(phone.getByText('2% of ₹42,000')).toBeVisible();
  await expect(phone.getByText('Paid', {exact: true})).toHaveCount(4);
  await checkScreen(phone, 'performance-paid');
});
