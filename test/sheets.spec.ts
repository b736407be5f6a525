import {addBatch} from '../server/test/support/packs.ts';
import {checkScreen, expect, field, press, sheet, test} from './support/index.ts';

test('the sheets that many screens share are accessible on a small phone', async ({
  company,
  openAs,
}) => {
  const retailer = await company.addRetailer();
  const part = await company.addPart();
  const order = await company.addOrder(retailer, {part, status: 'confirmed'});
  const receiptUrl = await company.addPhoto(retailer);
  await retailer.post('/payments', {amount: '4000', mode: 'cash', receiptUrl});
  const page = await openAs(company.admin);

  async function open(name, path, ...buttons) {
    if (path) await page.goto(path);
    for (const button of buttons) await press(page, button);
    await expect(sheet(page)).toBeVisible();
    await checkScreen(page, `sheet-${name}`);
  }

  await open('dates', 'orders', 'Any time');
  await open('picker', 'orders', 'All regions');
  await open('dispatch', `orders/${order.id}`, 'Dispatch');
  await open('cancel-order', `orders/${order.id}`, 'Cancel order');
  await open('reason', 'approvals?kind=payments', 'Reject');
  await open('photo', 'approvals?kind=payments', 'View Receipt');
  await open('price', `products/${part.id}`, /MRP/);
  await open('menu', 'regions', /^Actions/);
  await open('new-reward', 'incentives', 'Add reward');
  await open('new-user', 'users', 'Add user');
  await open('errors', 'regions', 'Add region', 'Save');
  await field(sheet(page), 'Name').fill('North');
  await open('discard', null, 'Cancel');
  await expect(sheet(page)).toContainText('Discard');
});

test('a field fits in the height that a keyboard leaves, under the longest heading', async ({
  company,
  openAs,
}) => {
  const batch = await addBatch(company);
  const page = await openAs(company.admin, {path: `batches/${batch.id}`});
  await press(page, 'Recall');
  await page.setViewportSize({width: 360, height: 290});
  const reason = field(sheet(page), 'Reason');
  await expect(async () => {
    await reason.scrollIntoViewIfNeeded();
    await expect(reason).toBeInViewport({ratio: 1, timeout: 500});
  }).toPass({timeout: 15_000});
  await expect(sheet(page).getByRole('button', {name: 'Recall'})).toBeInViewport({ratio: 1});
});
