import {dayFromToday} from '../server/test/support/company.ts';
import {lateBy} from '../server/test/support/ledger.ts';
import {
  checkScreen,
  choose,
  expect,
  field,
  LONG_SHOP_NAME,
  pick,
  pickDay,
  press,
  row,
  sheet,
  submit,
  test,
} from './support/index.ts';
import {balanceOf} from './support/ledger.ts';

const shopName = LONG_SHOP_NAME;

/** Rows are recycled, so their order shows only in where they are drawn. */
async function isAbove(page, upper, lower) {
  const [first, second] = await Promise.all(
    [upper, lower].map(text => row(page, text).boundingBox()),
  );
  return first.y < second.y;
}

test('a salesman reminds a shop, notes a promise offline and collects', async ({
  company,
  openAs,
}) => {
  const shop = await company.addRetailer({shopName});
  const {salesman} = shop;
  const page = await openAs(salesman, {path: 'collections'});
  await expect(page.getByText('Nothing to collect')).toBeVisible();
  await checkScreen(page, 'collections-empty');

  await company.addBill(shop, '4200', {billNo: 'BL/0902', ...lateBy(45)});
  await company.addBill(shop, '35850', {billNo: 'BL/0931'});
  await company.addBill(
    await company.addRetailer({shopName: 'Highway Motors', salesman}),
    '9000',
    lateBy(5),
  );
  await page.reload();
  await expect(balanceOf(page)).toHaveText('₹49,050');
  await expect.poll(() => isAbove(page, 'Highway Motors', shopName)).toBe(true);

  await press(page, `Remind ${shopName}`);
  const shared = page.getByRole('dialog', {name: 'Share'});
  await expect(shared).toContainText(
    /BL\/0902: ₹4,200, due .* \(45 days late\)\n• BL\/0931: ₹35,850/,
  );
  await expect(shared).toContainText('Total: ₹40,050 (₹4,200 overdue)');
  await press(shared, 'Close');

  await page.context().setOffline(true);
  await page.getByRole('button', {name: 'Outbox: Offline'}).waitFor();
  await press(page, `Remind ${shopName}`);
  await expect(shared).toContainText(/When I last checked.*\s+Total: ₹40,050 \(₹4,200 overdue\)/);
  await press(shared, 'Close');

  await press(page, `Add note for ${shopName}`);
  await field(page, 'Note').fill('Cash will be ready by evening');
  await pickDay(page, 'Next contact', dayFromToday());
  await checkScreen(page, 'add-note');
  await submit(page);
  await expect(page.getByText('Cash will be ready by evening')).toBeVisible();
  await expect(page.getByText('Queued', {exact: true})).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByRole('heading', {name: 'Due today'})).toBeVisible();
  await expect.poll(() => isAbove(page, shopName, 'Highway Motors')).toBe(true);
  expect(await salesman.all('/follow-ups', {retailerId: shop.id})).toHaveLength(1);
  await page.reload();
  await row(page, shopName).waitFor();
  await checkScreen(page, 'collections');

  await row(page, shopName).click();
  await expect(page.getByText(`· ${salesman.name}`)).toBeVisible();
  await checkScreen(page, 'collection-notes');
  await press(page, 'Record payment');
  await field(page, 'Amount').fill('4200');
  await submit(page);
  await expect(row(page, 'Cash')).toContainText(/₹4,200.*Pending/);
});

test('without signal a salesman collects from a shop whose ledger he never opened', async ({
  company,
  openAs,
}) => {
  const shop = await company.addRetailer({shopName});
  await company.addBill(shop, '4200', lateBy(45));
  const page = await openAs(shop.salesman);
  await row(page, shopName).waitFor();

  await page.context().setOffline(true);
  await row(page, shopName).click();
  await press(page, 'Record payment');
  await expect(sheet(page)).toContainText(shopName);
  await field(page, 'Amount').fill('3000');
  await submit(page);
  await expect(row(page, 'Cash')).toContainText(/₹3,000.*Queued/);
  await expect(balanceOf(page)).toHaveText('₹4,200');
  await checkScreen(page, 'ledger-never-opened');

  await page.context().setOffline(false);
  await expect(row(page, 'Cash')).toContainText('Pending');
  expect(await shop.all('/payments')).toMatchObject([{amount: '3000.00'}]);
});

test('the office narrows dues by lateness and region, and payments by day and shop', async ({
  company,
  openAs,
}) => {
  const north = await company.addRegion({name: 'North'});
  const slow = await company.addRetailer({shopName: 'Highway Motors'});
  const prompt = await company.addRetailer({shopName: 'Awadh Spares', regionId: north.id});
  await company.addBill(slow, '9000', lateBy(70));
  await company.addBill(prompt, '5000', lateBy(5));
  await company.addPayment(slow, '1000', {paidOn: dayFromToday(-10)});
  await company.addPayment(prompt, '2000');
  const page = await openAs(company.admin, {path: 'dues'});
  const lists = (...shops) =>
    expect(row(page, /Highway|Awadh/)).toHaveText(shops.map(shop => new RegExp(shop.shopName)));

  await lists(slow, prompt);
  await choose(page, 'Over 60 days');
  await lists(slow);
  await choose(page, 'Overdue');
  await pick(page, 'All regions', 'North');
  await lists(prompt);
  await expect(balanceOf(page)).toHaveText('₹3,000');

  await page.goto('payments');
  await page.getByRole('searchbox').fill('highway');
  await lists(slow);
  await press(page, 'Clear search');
  await pick(page, 'Any time', 'Last 7 days');
  await lists(prompt);
  await pick(page, 'All regions', 'Central');
  await expect(page.getByText('No payments here')).toBeVisible();
});
