import {
  checkScreen,
  choose,
  expect,
  openOutbox,
  press,
  restartOffline,
  screen,
  screenTitle,
  test,
} from './support/index.ts';

const selectedTab = page => page.getByRole('tab', {selected: true});

test('language and theme apply at once and outlive a restart', async ({company, openAs}) => {
  const page = await openAs(await company.addUser('mechanic'), {path: 'profile'});
  await checkScreen(page, 'profile');

  await choose(page, 'Dark');
  await choose(page, 'हिन्दी');
  await expect(screenTitle(page)).toHaveText('प्रोफ़ाइल');
  await checkScreen(page, 'profile-dark');

  await restartOffline(page);
  await expect(page).toHaveTitle('प्रोफ़ाइल · Brakeline');
  await expect(page.getByRole('button', {name: 'आउटबॉक्स: ऑफ़लाइन'})).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'hi');
  await expect(screen(page)).toHaveCSS('background-color', 'rgb(15, 23, 42)');
});

test("each role's tabs fit a small phone in both languages", async ({company, openAs}) => {
  for (const role of ['retailer', 'mechanic', 'salesman', 'admin']) {
    const page = await openAs(await company.addUser(role));
    await checkScreen(page, `tabs-${role}`);
    for (const language of ['en', 'hi']) {
      await page.evaluate(code => window.i18n.changeLanguage(code), language);
      await expect(page.locator('html')).toHaveAttribute('lang', language);
      const labels = page.getByRole('tab').getByText(/\p{L}/u);
      const cutShort = await labels.evaluateAll(all =>
        all.map(label => label.scrollWidth > label.clientWidth),
      );
      expect(new Set(cutShort)).toEqual(new Set([false]));
    }
  }
});

test('a wide window has a side bar, addresses, Back and the keyboard', async ({
  company,
  openAs,
}) => {
  const page = await openAs(await company.addRetailer(), {wide: true});
  await expect(page).toHaveURL('catalogue');

  await page.keyboard.press('Tab');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL('orders');
  await expect(page).toHaveTitle('Orders · Brakeline');

  await openOutbox(page);
  await expect(page).toHaveURL('outbox');
  await expect(selectedTab(page)).toHaveAccessibleName('Orders');
  await checkScreen(page, 'side-bar');

  await page.goBack();
  await expect(screenTitle(page)).toHaveText('Orders');
  await page.goBack();
  await expect(screenTitle(page)).toHaveText('Catalogue');
  await page.goForward();
  await expect(selectedTab(page)).toHaveAccessibleName('Orders');

  await press(page, 'Profile');
  await expect(page).toHaveURL('profile');
  await page.reload();
  await expect(screenTitle(page)).toHaveText('Profile');
  await page.getByRole('tab', {name: 'Cart'}).click();
  await expect(screenTitle(page)).toHaveText('Cart');
  await expect(page).toHaveURL('cart');
});

test('a reloaded detail screen stays above its own tab', async ({company, openAs}) => {
  const desk = await openAs(company.admin, {path: 'manage', wide: true});
  await press(desk, 'Regions');
  await expect(desk).toHaveURL('regions');
  await desk.reload();
  await expect(screenTitle(desk)).toHaveText('Regions');
  await expect(selectedTab(desk)).toHaveAccessibleName('Manage');
  await press(desk, 'Back');
  await expect(screenTitle(desk)).toHaveText('Manage');

  const retailer = await company.addRetailer();
  const {id} = await company.addOrder(retailer);
  const shop = await openAs(retailer, {path: `orders/${id}`, wide: true});
  await expect(selectedTab(shop)).toHaveAccessibleName('Orders');
});

test("an unknown address, or another role's, opens the first tab", async ({company, openAs}) => {
  const page = await openAs(await company.addRetailer(), {path: 'nowhere/at-all'});
  await expect(page).toHaveURL('catalogue');

  await page.goto('manage');
  await expect(screenTitle(page)).toHaveText('Catalogue');
});
