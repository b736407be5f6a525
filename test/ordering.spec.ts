import {picture} from '../server/test/support/company.ts';
import {
  checkScreen,
  expect,
  openOutbox,
  openTab,
  press,
  restartOffline,
  screenTitle,
  test,
} from './support/index.ts';

const row = (page, text) => page.getByRole('button', {name: text});
const sheet = page => page.getByRole('dialog');
const shown = page => page.getByRole('main');

async function fillIn(page, values) {
  for (const [label, value] of Object.entries(values))
    await sheet(page).getByLabel(label, {exact: true}).fill(value);
}

async function submit(page, label) {
  await press(sheet(page), label);
  await expect(sheet(page)).toBeHidden();
}

async function addPhoto(page) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(sheet(page), 'Gallery'),
  ]);
  await chooser.setFiles({name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await picture()});
}

test('an admin sets up a region, a product and a price, which a retailer there sees', async ({
  company,
  openAs,
}) => {
  const admin = await openAs(company.admin, {path: 'manage'});
  await checkScreen(admin, 'manage');
  await press(admin, 'Regions');
  await press(admin, 'Add region');
  await fillIn(admin, {Name: 'North'});
  await submit(admin, 'Save');
  await expect(shown(admin)).toContainText('North');
  await checkScreen(admin, 'regions');

  await press(admin, 'Back');
  await press(admin, 'Parts and prices');
  await expect(shown(admin)).toContainText('No parts yet');
  await press(admin, 'Add part');
  await fillIn(admin, {
    'Part number': 'DP-1042',
    Name: 'Front disc pad set',
    Category: 'Disc pads',
    'Vehicle fit': 'Swift, Dzire',
  });
  await admin.route('**/media', route => route.abort(), {times: 1});
  await addPhoto(admin);
  await row(sheet(admin), 'Retry').click();
  await checkScreen(admin, 'new-product');
  await submit(admin, 'Save');

  await row(admin, 'North').click();
  await fillIn(admin, {'Unit price': '1,175', MRP: '890'});
  await press(sheet(admin), 'Save');
  await expect(sheet(admin)).toContainText('The unit price cannot be above the MRP.');
  await fillIn(admin, {MRP: '1650'});
  await submit(admin, 'Save');
  await expect(shown(admin)).toContainText('₹1,175');
  await checkScreen(admin, 'product');

  const [north] = await company.admin.all('/regions', {q: 'North'});
  const shop = await openAs(await company.addRetailer({regionId: north.id}));
  await expect(shown(shop)).toContainText(/DP-1042.*Swift, Dzire.*₹1,175.*MRP ₹1,650/);
  await expect(row(shop, 'View DP-1042').locator('img')).toHaveJSProperty('naturalWidth', 64);

  await press(admin, 'Back');
  await press(admin, 'Actions for Front disc pad set');
  await submit(admin, 'Deactivate');
  await expect(row(admin, 'DP-1042')).toContainText('Inactive');
  await checkScreen(admin, 'products');
  await shop.reload();
  await expect(shown(shop)).toContainText('No parts on sale yet');
});

test('an order goes from the cart to delivery, and is ordered again', async ({company, openAs}) => {
  const retailer = await company.addRetailer({
    shopName: 'Shree Ganesh Automobiles and Spare Parts',
  });
  await company.addPart({
    partNumber: 'DP-1042',
    vehicleFit: 'Swift, Dzire',
    unitPrice: '640',
    mrp: '890',
  });
  await company.addPart({partNumber: 'BS-2210', name: 'Rear brake shoe set', category: 'Shoes'});

  const shop = await openAs(retailer);
  await shop.getByRole('radio', {name: 'Shoes'}).click();
  await expect(shown(shop)).not.toContainText('DP-1042');
  await shop.getByRole('radio', {name: 'All'}).click();
  await shop.getByRole('searchbox').fill('swift pad');
  await expect(shown(shop)).not.toContainText('BS-2210');
  await press(shop, 'Add DP-1042');
  await shop.getByLabel('Quantity of DP-1042').fill('3');
  await press(shop, 'Increase DP-1042');
  await press(shop, 'Clear search');
  await checkScreen(shop, 'catalogue');
  await press(shop, 'View cart');
  await expect(shown(shop)).toContainText(retailer.salesman.name);
  await checkScreen(shop, 'cart');
  await press(shop, 'Place order');
  await expect(row(shown(shop), 'Order 1001')).toContainText(/₹2,560.*Placed/);

  const salesman = await openAs(retailer.salesman, {path: 'book'});
  await row(salesman, 'Orders').click();
  await expect(row(salesman, 'Order 1001')).toContainText(/Shree Ganesh.*₹2,560.*Placed/);

  const admin = await openAs(company.admin, {path: 'orders'});
  await expect(row(admin, 'Order 1001')).toBeVisible();
  await checkScreen(admin, 'orders');
  await row(admin, 'Order 1001').click();
  await press(admin, 'Confirm order');
  await press(sheet(admin), 'Decrease DP-1042');
  await checkScreen(admin, 'confirm-order');
  await submit(admin, 'Confirm order');
  await press(admin, 'Dispatch');
  await fillIn(admin, {Carrier: 'Deccan Roadways', 'Tracking number': 'LR 552'});
  await submit(admin, 'Dispatch');
  await press(admin, 'Attach bill');
  await fillIn(admin, {'Bill number': 'BL/0931'});
  await sheet(admin).getByLabel('Amount').fill('2,265.60');
  await addPhoto(admin);
  await submit(admin, 'Attach bill');
  await checkScreen(admin, 'order-for-admin');
  await press(admin, 'Mark delivered');
  await submit(admin, 'Mark delivered');
  await expect(row(admin, 'Mark delivered')).toBeHidden();

  await row(shown(shop), 'Order 1001').click();
  await expect(shown(shop)).toContainText(
    /Delivered.*₹2,560 lowered to ₹1,920.*LR 552.*BL\/0931.*₹2,265.60.*4 ordered/,
  );
  await expect(row(shop, 'Cancel order')).toBeHidden();
  await checkScreen(shop, 'order');
  await row(shop, /^View /).click();
  await expect(sheet(shop).locator('img')).toHaveJSProperty('naturalWidth', 64);
  await submit(shop, 'Close');

  await press(shop, 'Order again');
  await press(shop, 'Place order');
  await row(shown(shop), /Order 1002.*₹2,560/).click();
  await press(shop, 'Cancel order');
  await fillIn(shop, {Reason: 'Ordered twice'});
  await submit(shop, 'Cancel order');
  await expect(shown(shop)).toContainText(/Cancelled.*Ordered twice/);
});

test('scrolling reaches the last part of a long catalogue', async ({company, openAs}) => {
  for (let number = 100; number <= 220; number++)
    await company.addPart({partNumber: `DP-${number}`});
  const shop = await openAs(await company.addRetailer());
  await shop.getByText('DP-100').hover();
  await expect(async () => {
    await shop.mouse.wheel(0, 10_000);
    await expect(shop.getByText('DP-220')).toBeVisible({timeout: 500});
  }).toPass();
});

test('without a salesman the cart cannot be sent, and says why', async ({company, openAs}) => {
  await company.addPart({partNumber: 'DP-1042'});
  const shop = await openAs(await company.addUser('retailer'));
  await press(shop, 'Add DP-1042');
  await openTab(shop, 'Cart');

  await expect(shown(shop)).toContainText('No salesman is assigned');
  await expect(row(shop, 'Place order')).toBeDisabled();
});

test('a changed price and a withdrawn part are shown, and the buyer confirms', async ({
  company,
  openAs,
}) => {
  const retailer = await company.addRetailer();
  const dearer = await company.addPart({partNumber: 'DP-1042', unitPrice: '500', mrp: '700'});
  const withdrawn = await company.addPart({partNumber: 'BS-2210'});
  const shop = await openAs(retailer);
  await press(shop, 'Add DP-1042');
  await shop.getByLabel('Quantity of DP-1042').fill('4');
  await press(shop, 'Add BS-2210');
  await Promise.all([shop.waitForResponse('**/catalogue/version'), press(shop, 'View cart')]);

  await company.admin.put('/prices', {...dearer, unitPrice: '550'});
  await company.admin.patch(`/products/${withdrawn.id}`, {active: false});
  await press(shop, 'Place order');
  await expect(shown(shop)).toContainText(/₹2,200.*Was ₹500 each.*No longer sold/);
  expect(await retailer.all('/orders')).toEqual([]);
  await checkScreen(shop, 'cart-changed');

  await press(shop, 'Confirm order');
  await expect(row(shown(shop), 'Order 1001')).toContainText('₹2,200');
});

test('a salesman books a market without signal, and confirms the order whose price changed', async ({
  company,
  openAs,
}) => {
  const {id: regionId} = await company.addRegion();
  const {salesman} = await company.addRetailer({shopName: 'Sai Auto Spares'});
  await company.addRetailer({shopName: 'Highway Motors', salesman, regionId});
  const part = await company.addPart({partNumber: 'DP-1042', unitPrice: '500', mrp: '900'});
  await company.admin.put('/prices', {...part, regionId, unitPrice: '600'});

  const page = await openAs(salesman);
  const storedKeys = () => page.evaluate(() => Object.keys(sessionStorage));
  for (const region of [regionId, company.region.id]) {
    await expect.poll(storedKeys).toContainEqual(expect.stringMatching(`catalogue.*${region}$`));
  }
  await restartOffline(page);
  await openTab(page, 'Book order');
  await row(page, 'Sai Auto Spares').click();
  await expect(shown(page)).toContainText(/Prices as of.*₹500/);
  await press(page, 'Add DP-1042');
  await checkScreen(page, 'book-for-shop');
  await press(page, 'Back');
  await row(page, 'Highway Motors').click();
  await press(page, 'Add DP-1042');
  await press(page, 'Back');
  await checkScreen(page, 'book-order');

  for (const cart of [/Sai Auto Spares.*₹500/, /Highway Motors.*₹600/]) {
    await row(page, cart).click();
    await press(page, 'View cart');
    await press(page, 'Place order');
    await expect(screenTitle(page)).toHaveText('Book order');
  }
  await row(shown(page), /^Orders/).click();
  await expect(row(shown(page), /₹\d00 Queued/)).toHaveCount(2);

  await company.admin.put('/prices', {...part, unitPrice: '550'});
  await page.context().setOffline(false);
  await expect(row(shown(page), 'Highway Motors')).toContainText('Placed');
  await expect(row(shown(page), 'Sai Auto Spares')).toContainText('Not sent');
  await openOutbox(page);
  await press(page, 'Review changes');
  await submit(page, 'Confirm order');
  await expect(page.getByText('It has reached the company.')).toBeVisible();
  expect((await salesman.all('/orders')).map(({total}) => total)).toEqual(['550.00', '600.00']);
});
