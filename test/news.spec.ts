import {dayFromToday, picture} from '../server/test/support/company.ts';
import {broadcast} from '../server/test/support/news.ts';
import {addBatch, scan, setBatchStatus} from '../server/test/support/packs.ts';
import {
  checkScreen,
  expect,
  openTab,
  pickDay,
  press,
  screen,
  screenTitle,
  sheet,
  tab,
  test,
} from './support/index.ts';

const toast = (page, text) => page.getByRole('status').filter({hasText: text});
const expectUnread = (page, count) =>
  expect(tab(page, 'News')).toHaveAccessibleName(count ? new RegExp(`\\b${count}\\b`) : 'News');

const withPush = ({url}) => ({
  storageState: {origins: [{origin: url, localStorage: [{name: 'push', value: 'on'}]}]},
});
const pushIsReady = user =>
  expect.poll(() => user.get('/push-registration')).toMatchObject({registered: true});

test('a dispatch reaches the retailer as a push, which opens the order', async ({
  company,
  openAs,
}) => {
  const shop = await company.addRetailer({shopName: 'Shri Siddhivinayak Automobiles and Spares'});
  const order = await company.addOrder(shop, {qty: 24, status: 'confirmed'});
  const dispatched = `Order ${order.number} dispatched`;
  await company.addPayment(shop, '4000');
  const retailer = await openAs(shop, {path: 'orders', ...withPush(company)});
  await expectUnread(retailer, 1);
  await pushIsReady(shop);

  const admin = await openAs(company.admin, {path: `orders/${order.id}`});
  await press(admin, 'Dispatch');
  await sheet(admin).getByLabel('Carrier').fill('Deccan Roadways');
  await sheet(admin).getByLabel('Tracking').fill('LR 552 019');
  await press(sheet(admin), 'Dispatch');

  await toast(retailer, dispatched).click();
  await expect(screen(retailer)).toContainText('LR 552 019');
  await press(retailer, 'Back');
  await expectUnread(retailer, 2);

  const salesman = await openAs(shop.salesman, {path: 'news', ...withPush(company)});
  await expect(screen(salesman).getByText('· New')).toHaveCount(3);
  await expectUnread(salesman, 0);
  await checkScreen(salesman, 'news-updates');
  await press(salesman, /Payment of ₹4,000 verified/);
  await expect(screenTitle(salesman)).toHaveText('Payment');
  await press(salesman, 'Back');
  await expect(screen(salesman).getByText('· New')).toHaveCount(3);
  await openTab(salesman, 'Collections');
  await openTab(salesman, 'News');
  await expect(screen(salesman)).toContainText(dispatched);
  await expect(screen(salesman).getByText('· New')).toHaveCount(0);

  await admin.goto('/dev/push');
  await press(admin, 'New order');
  await toast(salesman, `New order ${order.number}`).click();
  await expect(screenTitle(salesman)).toHaveText(`Order ${order.number}`);
});

test('a broadcast to mechanics is seen by mechanics and not by retailers', async ({
  company,
  openAs,
}) => {
  const [fitter, shop] = [await company.addUser('mechanic'), await company.addRetailer()];
  const mechanic = await openAs(fitter, {path: 'outbox', ...withPush(company)});
  await pushIsReady(fitter);

  const admin = await openAs(company.admin, {path: 'broadcast'});
  await admin.getByLabel('Title').fill('Scan before you fit');
  await admin.getByLabel('Message').fill('Copies of our packs have been seen in the market.');
  await press(admin, 'Send announcement');
  await expect(screen(admin)).toContainText('Fill this in.');
  await admin.getByRole('checkbox', {name: 'Mechanics'}).click();
  await admin.getByRole('switch', {name: 'Also send a push'}).click();
  await expect(screen(admin)).toContainText('It reaches 1 person. A push goes to 1.');
  await checkScreen(admin, 'broadcast');
  await press(admin, 'Send announcement');
  await expect(sheet(admin)).toContainText('It reaches 1 person.');
  await checkScreen(admin, 'broadcast-question');
  await press(sheet(admin), 'Send');

  await toast(mechanic, 'Scan before you fit').click();
  await expect(screenTitle(mechanic)).toHaveText('News');
  await expect(screen(mechanic)).toContainText('Copies of our packs');
  await Promise.all([mechanic.waitForResponse('**/push-registration'), press(mechanic, 'Profile')]);
  await expect(screen(mechanic)).toContainText('Push notifications');
  await expect(screen(mechanic)).not.toContainText('Push is not set up');
  await expect(admin.getByLabel('Title')).toHaveValue('');
  await admin.getByText('Mechanics · All regions · With push').scrollIntoViewIfNeeded();
  await checkScreen(admin, 'broadcast-sent');

  const retailer = await openAs(shop);
  await retailer.clock.install();
  await openTab(retailer, 'News');
  await expect(screen(retailer)).toContainText('Nothing here yet');
  await checkScreen(retailer, 'news-empty');

  await broadcast(company, {title: 'Stock-taking', roles: ['retailer'], push: false});
  await retailer.clock.fastForward(31_000);
  await expect(screen(retailer)).toContainText('Stock-taking');
  await expect(screen(retailer)).not.toContainText('Scan before you fit');
  await retailer.goto('profile');
  await expect(screen(retailer)).toContainText('Push is not set up');
});

test('a campaign goes from draft to banner, and is withdrawn', async ({company, openAs}) => {
  const shop = await company.addRetailer();
  const admin = await openAs(company.admin, {path: 'broadcast'});
  await press(admin, 'Campaigns');
  await press(admin, 'New campaign');
  await sheet(admin).getByLabel('Title').fill('Ceramic pads');
  const [chooser] = await Promise.all([
    admin.waitForEvent('filechooser'),
    press(sheet(admin), 'Gallery'),
  ]);
  await chooser.setFiles({name: 'banner.jpg', mimeType: 'image/jpeg', buffer: await picture()});
  await pickDay(sheet(admin), 'Last day', dayFromToday(10));
  await checkScreen(admin, 'campaign-sheet');
  await press(sheet(admin), 'Save draft');
  await expect(sheet(admin)).toBeHidden();

  await press(admin, 'Edit');
  await sheet(admin).getByLabel('Title').fill('Ceramic disc pads are here');
  await press(sheet(admin), /^Regions/);
  await admin.getByRole('checkbox', {name: 'Central'}).click();
  await press(admin, 'Done');
  await press(admin, 'Save draft');
  await expect(sheet(admin)).toBeHidden();
  await expect(screen(admin)).toContainText('· Central');
  await checkScreen(admin, 'campaigns');
  await press(admin, 'Submit');
  await expect(admin.getByRole('button', {name: 'Withdraw'})).toBeVisible();

  await press(admin, 'Back');
  await openTab(admin, 'Approvals');
  await expect(screen(admin)).toContainText('Ceramic disc pads are here');
  await checkScreen(admin, 'campaign-approvals');
  await press(admin, 'Approve');
  await press(admin, 'See all campaigns');
  await expect(screen(admin)).toContainText('Live');

  const retailer = await openAs(shop);
  await expectUnread(retailer, 1);
  await openTab(retailer, 'News');
  await expect(retailer.getByRole('img', {name: 'Ceramic disc pads are here'})).toBeVisible();
  await checkScreen(retailer, 'news-banner');

  await press(admin, 'Withdraw');
  await press(sheet(admin), 'Withdraw');
  await expect(admin.getByRole('button', {name: 'Submit'})).toBeVisible();
  await retailer.getByRole('radio', {name: 'Offers'}).click();
  await expect(screen(retailer)).toContainText('Offers appear here while they run.');
});

test('a recall notice leads a mechanic to the packs that he scanned', async ({company, openAs}) => {
  const fitter = await company.addUser('mechanic');
  const batch = await addBatch(company);
  await scan(fitter, batch.codes[0]);
  await setBatchStatus(company, batch, 'recalled');

  const mechanic = await openAs(fitter);
  await expectUnread(mechanic, 1);
  await openTab(mechanic, 'News');
  await expect(screen(mechanic)).toContainText('Do not fit it.');
  await checkScreen(mechanic, 'news-recall');
  await press(mechanic, new RegExp(`Recall of ${batch.part.partNumber}`));
  await expect(screenTitle(mechanic)).toHaveText('Recalled packs');
  await expect(screen(mechanic)).toContainText(batch.part.partNumber);
});
