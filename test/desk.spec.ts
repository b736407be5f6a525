import {readdir, readFile} from 'node:fs/promises';
import {buffer} from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import {npmRun, startBuiltServer} from '../server/test/support/built-server.ts';
import {CATALOGUE, csv, DUES, recordsOf, xlsx} from '../server/test/support/spreadsheets.ts';
import {checkScreen, expect, openTab, press, screenTitle, test as base} from './support/index.ts';

const BUILD_MS = 600_000;

/** The same fixtures, on what `npm run build` makes and `npm start` runs. */
const test = base.extend({
  build: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from it
    async ({}, provide) => provide(await npmRun(['build'])),
    {scope: 'worker', timeout: BUILD_MS},
  ],
  server: async ({build: _build}, provide) => {
    const server = await startBuiltServer();
    await provide(server);
    await server.stop();
  },
  company: ({server}, provide) => provide(server.company),
  baseURL: ({server}, provide) => provide(`${server.url}/desk/`),
  viewport: {width: 1280, height: 800},
});

// One worker runs them all, so that the build is made once.
test.describe.configure({mode: 'serial'});
// A breach of the content security policy is a console error too.
test.beforeEach(({context, watchErrors}) => watchErrors(context));

const shown = page => page.getByRole('main');
const sheet = page => page.getByRole('dialog');

async function chooseFile(page, button, name, content, mimeType = 'text/csv') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, button)]);
  await chooser.setFiles({name, mimeType, buffer: content});
}

/** A file's link opens in a new tab, which may be gone before the download is reported. */
async function downloadBy(page, button) {
  const started = new Promise(resolve => {
    page.once('download', resolve);
    page.once('popup', popup => popup.once('download', resolve));
  });
  await press(page, button);
  const download = await started;
  return {name: download.suggestedFilename(), content: await readFile(await download.path())};
}

async function submit(page, values, button) {
  for (const [label, value] of Object.entries(values))
    await sheet(page).getByLabel(label, {exact: true}).fill(value);
  await press(sheet(page), button);
  await expect(sheet(page)).toBeHidden();
}

async function importRows(page, count) {
  await press(page, `Import ${count} rows`);
  await expect(shown(page)).toContainText(`${count} rows were imported.`);
  await press(page, 'Import another file');
}

test('a company goes from its spreadsheets to taking orders', async ({
  server,
  company,
  page: admin,
  context,
  signIn,
}) => {
  const settings = {...server.settings, PUBLIC_URL: server.url};
  await npmRun(['admin:create', '--', '--name', 'Asha Rao', '--phone', '96000 00001'], settings);
  const policy = (await admin.goto('')).headers()['content-security-policy'];
  expect(policy).toContain("default-src 'none'; script-src 'self';");
  await signIn(admin, '+919600000001');
  await openTab(admin, 'Manage');
  await press(admin, 'Regions');
  await press(admin, 'Add region');
  await submit(admin, {Name: 'North'}, 'Save');
  await admin.goBack();
  await press(admin, 'Spreadsheets');
  await admin.reload();
  await expect(screenTitle(admin)).toHaveText('Spreadsheets');
  await checkScreen(admin, 'spreadsheets');
  expect((await downloadBy(admin, 'Download template')).name).toBe('catalogue-template.xlsx');

  const pads = ['0551200', 'Front disc pad set', 'Disc pads', 'Ertiga, XL6'];
  const faulty = csv([CATALOGUE, [...pads, 'Nort', '12,40', 1700]]);
  await chooseFile(admin, 'Choose a file', 'prices.csv', faulty);
  await expect(admin.getByRole('listitem')).toHaveText([
    /Row 2Unit price “12,40”The comma is unclear/,
    /Row 2Region “Nort”No region has this name/,
  ]);
  await checkScreen(admin, 'import-faults');
  const prices = xlsx([
    ['Dealer price list'],
    ['Sr', 'Part No.', 'Description', 'Category', 'Vehicle', 'Region', 'Rate', 'M.R.P.'],
    [1, ...pads, 'north', '₹1,240', 1700],
    [2, 'BS-7', '=Shoe set', 'Shoes', 'Ace', 'North', 610.5, 800],
  ]);
  await chooseFile(admin, 'Choose the file again', 'prices.xlsx', prices);
  await expect(admin.getByRole('group', {name: 'Matched'})).toContainText('Rate → Unit price');
  await expect(admin.getByRole('group', {name: 'Ignored'})).toContainText('Sr');
  expect(await company.admin.all('/products')).toEqual([]);
  await checkScreen(admin, 'import-preview');
  await importRows(admin, 2);

  const shopName = 'Shree Ganesh Automobiles and Spare Parts';
  const people = csv([
    ['Role', 'Name', 'Phone', 'Region', 'Shop name', 'Salesman phone'],
    ['Retailer', 'Ganesh Patil', '96000 00003', 'North', shopName, '96000 00002'],
    ['Salesman', 'Kiran More', '96000 00002', 'North'],
  ]);
  await admin.getByRole('radio', {name: 'Users'}).click();
  await chooseFile(admin, 'Choose a file', 'people.csv', people);
  await expect(shown(admin)).toContainText('Role: Retailer');
  await importRows(admin, 2);

  const dues = csv([
    DUES,
    ['2-Aug-25', 'B/101', shopName, '1,40,000.00 Dr', '1-Sep-25'],
    ['9-Sep-25', 'On Account', shopName, '12,500.00 Cr'],
    ['', '', '', '1,27,500.00 Dr'],
  ]);
  await admin.getByRole('radio', {name: 'Opening dues'}).click();
  await chooseFile(admin, 'Choose a file', 'receivables.csv', dues);
  await expect(shown(admin)).toContainText('File total₹1,27,500');
  await checkScreen(admin, 'import-dues');
  await importRows(admin, 2);

  const shop = await context.newPage();
  await shop.goto('');
  await signIn(shop, '+919600000003');
  await expect(shown(shop)).toContainText(/0551200.*₹1,240.*MRP ₹1,700/);
  await press(shop, 'Add 0551200');
  await press(shop, 'View cart');
  await press(shop, 'Place order');
  await expect(screenTitle(shop)).toHaveText(/^Order/);
  await shop.goto('ledger');
  await expect(shown(shop)).toContainText('₹1,27,500');

  const [order] = await company.admin.all('/orders');
  const invoice = new PDFDocument().text('Tax invoice');
  invoice.end();
  await admin.goto(`orders/${order.id}`);
  await press(admin, 'Attach bill');
  await chooseFile(admin, 'PDF', 'invoice.pdf', await buffer(invoice), 'application/pdf');
  await submit(admin, {'Bill number': 'B/102', 'Amount with GST': '1,463.20'}, 'Attach bill');
  const {bills} = await company.admin.get(`/orders/${order.id}`);
  expect(await (await company.admin.fetch(bills[0].fileUrl)).text()).toMatch(/^%PDF/);
  await shop.reload();
  await expect(shown(shop)).toContainText('₹1,28,963.20');

  await admin.goto('products');
  await expect(shown(admin)).toContainText('0551200');
  await admin.getByRole('searchbox').fill('shoe');
  await expect(shown(admin)).not.toContainText('0551200');
  await checkScreen(admin, 'export');
  const {content} = await downloadBy(admin, 'Export to Excel');
  expect(await recordsOf(content)).toMatchObject([{Name: '=Shoe set', 'Unit price': 610.5}]);
});

test('a sign-in ends with its tab, and what two tabs queued outlives them both', async ({
  company,
  page,
  context,
  signIn,
}) => {
  const {phone} = await company.addAccount('retailer');
  await page.goto('ledger');
  await signIn(page, phone);
  await expect(screenTitle(page)).toHaveText('Ledger');
  // A tab opened from another starts with a copy of its sign-in.
  const [twin] = await Promise.all([
    page.waitForEvent('popup'),
    page.evaluate(() => !!window.open(location.href)),
  ]);
  await expect(screenTitle(twin)).toHaveText('Ledger');

  await context.route('**/payments', route => route.abort());
  for (const [tab, Amount] of [
    [page, '100'],
    [twin, '200'],
    [page, '300'],
  ]) {
    await press(tab, 'Record payment');
    await submit(tab, {Amount}, 'Save');
  }
  await Promise.all([page.close(), twin.close()]);
  await context.unrouteAll();

  const later = await context.newPage();
  await later.goto('ledger');
  await expect(later.getByLabel('Phone or e-mail', {exact: true})).toBeVisible();
  expect(await company.admin.all('/payments')).toEqual([]);
  // A second code is given 30 seconds after the first.
  await expect(() => company.visitor.post('/auth/otp/request', {identifier: phone})).toPass();
  await signIn(later, phone);
  await expect
    .poll(async () => (await company.admin.all('/payments')).map(({amount}) => amount))
    .toEqual(['300.00', '200.00', '100.00']);
});

test('the build holds nothing from dev/', async ({company}) => {
  const folder = new URL('../app/dist/desk/assets/', import.meta.url);
  const scripts = (await readdir(folder)).filter(name => name.endsWith('.js'));
  const built = (await Promise.all(scripts.map(name => readFile(new URL(name, folder))))).join();
  expect(built.includes('Export to Excel')).toBe(true);
  for (const [file, mark] of [
    ['app/contact-picker.ts', 'Farida Qureshi'],
    ['demo/logins.ts', 'brakeline.test'],
    ['demo/logins.ts', '90000 0000'],
    ['server/inbox-page.ts', '/dev/'],
  ]) {
    const source = await readFile(new URL(`../dev/${file}`, import.meta.url), 'utf8');
    expect([source.includes(mark), built.includes(mark)], mark).toEqual([true, false]);
  }
  for (const path of ['/dev/inbox', '/app/'])
    expect((await company.visitor.fetch(path)).status).toBe(404);
});
