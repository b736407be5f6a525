import {dayFromToday} from '../server/test/support/company.ts';
import {lateBy} from '../server/test/support/ledger.ts';
import {checkScreen, expect, pickDay, press, test} from './support/index.ts';
import {balanceOf, row, submit, type} from './support/ledger.ts';

const shopName = 'Shree Ganesh Automobiles and Spare Parts Centre';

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
  await type(page, 'Note', 'Cash will be ready by evening');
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
  await type(page, 'Amount', '4200');
  await submit(page);
  await expect(row(page, 'Cash')).toContainText(/₹4,200.*Pending/);
});
