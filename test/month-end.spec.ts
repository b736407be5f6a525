import {readFile} from 'node:fs/promises';
import {dayFromToday} from '../server/test/support/company.ts';
import {lateBy, textOfPdf} from '../server/test/support/ledger.ts';
import {addRule} from '../server/test/support/rewards.ts';
import {
  checkScreen,
  choose,
  expect,
  field,
  openTab,
  pick,
  pickDay,
  press,
  row,
  screen,
  submit,
  test,
} from './support/index.ts';
import {balanceOf} from './support/ledger.ts';

const shopName = 'जय भवानी ऑटो पार्ट्स';

test('after a part payment, a bounced cheque and a return, every figure agrees', async ({
  company,
  openAs,
}) => {
  await company.admin.put('/commission-rates', {rate: 2});
  await addRule(company, {role: 'retailer', pointsPerOrderValue: 1});
  const retailer = await company.addRetailer({shopName});
  const order = await company.addOrder(retailer, {unitPrice: '500', qty: 20, status: 'delivered'});
  await company.addBill(retailer, '11800', {
    orderId: order.id,
    billNo: 'BL/26-27/0931',
    ...lateBy(5),
  });

  const office = await openAs(company.admin, {path: 'dues'});
  await expect(row(office, shopName)).toContainText('₹11,800');
  await checkScreen(office, 'dues');
  await row(office, shopName).click();

  await test.step('cash and a cheque arrive at the office', async () => {
    await press(office, 'Record payment');
    await field(office, 'Amount').fill('3000');
    await submit(office);
    await press(office, 'Record payment');
    await field(office, 'Amount').fill('4000');
    await choose(office, 'Cheque');
    await field(office, 'Cheque number').fill('004512');
    await submit(office);
    await expect(balanceOf(office)).toHaveText('₹4,800');
  });

  await test.step('the cheque bounces', async () => {
    await row(office, 'Cheque 004512').click();
    await press(office, 'Mark as bounced');
    await field(office, 'Reason').fill('Funds insufficient');
    await field(office, 'Bounce charge').fill('500');
    await checkScreen(office, 'bounce');
    await submit(office, 'Mark as bounced');
    await expect(screen(office).getByText('Bounced', {exact: true})).toBeVisible();
    await press(office, 'Back');
    await expect(balanceOf(office)).toHaveText('₹9,300');
  });

  await test.step('two sets come back', async () => {
    await press(office, 'Add entry');
    await row(office, 'Return of goods').click();
    await pick(office, 'Delivered order', `Order ${order.number}`);
    await field(office, 'Goods returned, before GST').fill('11000');
    await field(office, 'Amount with GST').fill('1180');
    await field(office, 'Reason').fill('Two sets damaged');
    await press(office, 'Save');
    await expect(office.getByText('At most ₹10,000 of this order')).toBeVisible();
    await checkScreen(office, 'return');
    await field(office, 'Goods returned, before GST').fill('1000');
    await submit(office);
    await expect(balanceOf(office)).toHaveText('₹8,120');
  });

  await test.step("the retailer's ledger, statement and points", async () => {
    const page = await openAs(retailer, {path: 'ledger'});
    await expect(balanceOf(page)).toHaveText('₹8,120');
    await expect(page.getByText('₹7,620 overdue')).toBeVisible();
    await expect(row(page, 'Cheque 004512 bounced')).toContainText('Balance ₹8,800');
    await checkScreen(page, 'ledger');

    await press(page, 'Statement');
    await pickDay(page, 'From', dayFromToday(-7));
    await checkScreen(page, 'statement');
    const download = page.waitForEvent('download');
    await submit(page, 'Open PDF');
    const statement = textOfPdf(await readFile(await (await download).path()));
    expect(statement).toContain('Opening balance ₹11,800.00 Dr');
    expect(statement).toContain('Cheque 004512 bounced ₹4,000.00 ₹8,800.00 Dr');
    expect(statement).toContain('closing balance ₹4,500.00 ₹8,180.00 ₹8,120.00 Dr');

    await openTab(page, 'Rewards');
    await expect(page.getByText('90', {exact: true})).toBeVisible();
  });

  await test.step("the salesman's collections and commission", async () => {
    const page = await openAs(retailer.salesman, {path: 'collections'});
    await expect(row(page, shopName)).toContainText(/Owes ₹8,120.*₹7,620/);
    await openTab(page, 'Performance');
    await expect(page.getByText('₹200', {exact: true})).toBeVisible();
    await expect(page.getByText('−₹20', {exact: true})).toBeVisible();
  });
});
