import {atOnce} from '../server/test/support/client.ts';
import {dayFromToday} from '../server/test/support/company.ts';
import {addBatch, scan} from '../server/test/support/packs.ts';
import {
  addPhoto,
  checkScreen,
  expect,
  openOutbox,
  openTab,
  pickDay,
  press,
  screen,
  sheet,
  test,
} from './support/index.ts';
import {typeCode} from './support/scanning.ts';

const header = page => page.getByRole('button', {name: /^Outbox:/});

test('a payment dated by a wrong clock is refused, corrected and sent once', async ({
  company,
  openAs,
}) => {
  const retailer = await company.addRetailer();
  const page = await openAs(retailer, {path: 'ledger'});
  await page.getByRole('button', {name: 'Record payment'}).waitFor();
  await page.context().setOffline(true);
  await page.clock.setSystemTime(Date.now() + 3 * 86_400_000);
  await press(page, 'Record payment');
  await sheet(page).getByLabel('Amount').fill('4,000');
  await addPhoto(page);
  await press(sheet(page), 'Save');
  await expect(header(page)).toHaveAccessibleName('Outbox: Offline, 1 queued');

  await press(page, 'Profile');
  await press(page, 'Sign out');
  await expect(sheet(page)).toContainText('1 item in your outbox has not been sent');
  await checkScreen(page, 'sign-out-queued');
  await press(sheet(page), 'Cancel');

  await openOutbox(page);
  await expect(screen(page)).toContainText(/Waiting to send.*₹4,000Queued/);
  await checkScreen(page, 'outbox-waiting');
  await page.context().setOffline(false);
  await expect(screen(page)).toContainText(
    /Needs attention.*Only a cheque can carry a future date/,
  );
  await checkScreen(page, 'outbox-refused');

  await press(page, 'Fix and resend');
  await press(sheet(page), 'Send again');
  await expect(sheet(page).getByRole('alert')).toContainText('Only a cheque');
  await pickDay(sheet(page), 'Paid on', dayFromToday());
  await checkScreen(page, 'outbox-fix-payment');
  await press(sheet(page), 'Remove Photo 1');
  await press(sheet(page), 'Send again');

  await expect(page.getByText('Nothing is waiting')).toBeVisible();
  expect(await retailer.all('/payments')).toMatchObject([
    {amount: '4000.00', paidOn: dayFromToday(), receiptUrl: null},
  ]);
  await checkScreen(page, 'outbox-empty');
});

test('a queued order shows its old and new prices, and is discarded only after asking', async ({
  company,
  openAs,
}) => {
  const retailer = await company.addRetailer();
  const dearer = await company.addPart({partNumber: 'DP-1042', unitPrice: '500', mrp: '900'});
  const withdrawn = await company.addPart({partNumber: 'BS-2210', unitPrice: '815'});
  const page = await openAs(retailer);
  await press(page, 'Add DP-1042');
  await press(page, 'Add BS-2210');
  await page.context().setOffline(true);
  await checkScreen(page, 'tab-badge');
  await openTab(page, 'Cart');
  await press(page, 'Place order');
  await expect(page.getByRole('button', {name: 'Place order'})).toBeHidden();
  await openOutbox(page);

  await company.admin.put('/prices', {...dearer, unitPrice: '550'});
  await company.admin.patch(`/products/${withdrawn.id}`, {active: false});
  await page.context().setOffline(false);
  await press(page, 'Review changes');
  await expect(sheet(page)).toContainText(/DP-1042.*Old price₹500New price₹550/);
  await expect(sheet(page)).toContainText(/BS-2210.*No longer sold/);
  await expect(sheet(page)).toContainText(/Old total₹1,315New total, before GST₹550/);
  await checkScreen(page, 'outbox-price-changes');
  await press(sheet(page), 'Cancel');

  await press(page, 'Discard');
  await press(sheet(page), 'Cancel');
  await expect(header(page)).toHaveAccessibleName('Outbox: Online, 1 to check');
  await press(page, 'Discard');
  await press(sheet(page), 'Discard');
  await expect(page.getByText('Nothing is waiting')).toBeVisible();
  expect(await retailer.all('/orders')).toEqual([]);
});

test('queued scans say what they came to, and those over the limit wait for tomorrow', async ({
  company,
  openAs,
}) => {
  const mechanic = await company.addUser('mechanic');
  const {codes} = await addBatch(company, {quantity: 3, points: 20});
  await atOnce(48, () => scan(mechanic, codes[0]));
  const page = await openAs(mechanic);
  await page.context().setOffline(true);
  for (const code of codes) {
    await typeCode(page, code);
    await expect(sheet(page)).toBeHidden();
    await expect(screen(page)).toContainText('Queued offline');
  }
  await openOutbox(page);
  await expect(header(page)).toHaveAccessibleName('Outbox: Offline, 3 queued');

  await page.context().setOffline(false);
  await expect(screen(page)).toContainText(
    /over the daily limit.*earned 20 points.*Genuine.*Already scanned/,
  );
  await checkScreen(page, 'outbox-scans');

  await press(page, 'Send tomorrow');
  await press(page, 'Clear');
  await expect(screen(page)).toContainText(/Waiting to send.*Goes after/);
  await expect(screen(page)).not.toContainText('Genuine');
  expect(await mechanic.all('/scans')).toHaveLength(50);
});
