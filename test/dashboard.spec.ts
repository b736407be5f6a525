import {addRetailerAtRate, deliver} from '../server/test/support/commission.ts';
import {dayFromToday} from '../server/test/support/company.ts';
import {addBatch, scan} from '../server/test/support/packs.ts';
import {
  checkScreen,
  choose,
  expect,
  LONG_SHOP_NAME,
  openTab,
  pickDay,
  press,
  sheet,
  tab,
  test,
} from './support/index.ts';

async function tradeIn(company, {id: regionId}, shopName, partNumber, value) {
  const retailer = await addRetailerAtRate(company, 2, {regionId, shopName});
  await deliver(company, retailer, String(value));
  await company.addOrder(retailer, {unitPrice: '700'});
  await company.addBill(retailer, String(value), {
    billDate: dayFromToday(-100),
    dueDate: dayFromToday(-70),
  });
  await company.addPayment(retailer, String(value / 4));
  const {codes} = await addBatch(company, {quantity: 1, part: await company.addPart({partNumber})});
  for (const code of [...codes, ...codes])
    await scan(await company.addUser('mechanic', {regionId}), code);
}

test('each total and need opens its list with the same region and dates', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.admin);
  const shown = text => page.getByText(text).filter({visible: true});
  const card = name => page.getByRole('button', {name});
  await expect(shown('Nothing is waiting for you.')).toBeVisible();
  await checkScreen(page, 'dashboard-empty');

  await tradeIn(company, company.region, 'Highway Motors', 'BS-2210', 20_000);
  await tradeIn(
    company,
    await company.addRegion({name: 'North'}),
    LONG_SHOP_NAME,
    'DP-1042',
    42_000,
  );
  await page.reload();
  await expect(card(/^Orders/)).toContainText('₹63,400');
  await checkScreen(page, 'dashboard');
  await press(page, 'All regions');
  await choose(page, 'North');

  for (const [opener, inItsList] of [
    [/^Orders ₹42,700/, '₹42,000'],
    [/^Payments ₹10,500/, '₹10,500'],
    [/^Scans 2 /, 'DP-1042'],
    [/^Commission ₹840/, '2% of ₹42,000'],
    [/^1 order to confirm/, '₹700'],
    [/^One code, 2 mechanics/, 'DP-1042'],
    [/^₹31,500 over 60 days late/, LONG_SHOP_NAME],
    [/2 orders ₹42,700/, '₹42,000'],
  ]) {
    await card(opener).click();
    await expect(card('Back')).toBeVisible();
    await expect(shown(inItsList).first()).toBeVisible();
    await expect(shown(/Highway Motors|BS-2210/)).toHaveCount(0);
    await press(page, 'Back');
  }
  await shown('Top parts').scrollIntoViewIfNeeded();
  await checkScreen(page, 'dashboard-rankings');

  await press(page, 'This month');
  await choose(page, 'Last month');
  await card(/^Commission ₹0/).click();
  await expect(shown('No commission here')).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Last month');
  await pickDay(sheet(page), 'To', dayFromToday());
  await press(page, 'Apply');
  await expect(card(/^Orders/)).toContainText('₹42,700');
});

test('Approvals opens on the first kind that waits, and its badge counts down', async ({
  company,
  openAs,
}) => {
  const retailer = await company.addRetailer({shopName: LONG_SHOP_NAME});
  await retailer.post('/payments', {amount: '4000', mode: 'cash'});
  const mechanic = await company.addUser('mechanic');
  await mechanic.post('/claims', {
    kind: 'product_issue',
    description: 'The lining cracked',
    photoUrls: [],
  });
  const page = await openAs(company.admin);
  const chosenKind = page
    .getByRole('radiogroup', {name: 'Approvals'})
    .getByRole('radio', {checked: true});

  await expect(tab(page, 'Approvals')).toHaveAccessibleName('Approvals, 2');
  await press(page, /^2 approvals waiting/);
  await expect(chosenKind).toHaveText('Claims 1');
  await checkScreen(page, 'approvals');
  await press(page, /^Approve/);
  await expect(tab(page, 'Approvals')).toHaveAccessibleName('Approvals, 1');
  await expect(chosenKind).toHaveText('Claims');

  await openTab(page, 'Dashboard');
  await openTab(page, 'Approvals');
  await expect(chosenKind).toHaveText('Payments 1');
  await expect(page.getByText('₹4,000')).toBeVisible();
});
