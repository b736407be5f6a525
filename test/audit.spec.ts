import {checkScreen, choose, expect, LONG_SHOP_NAME, press, screen, test} from './support/index.ts';

test('the audit trail tells changes in plain words, by record and by admin', async ({
  company,
  openAs,
}) => {
  const retailer = await company.addRetailer({
    shopName: LONG_SHOP_NAME,
  });
  const part = await company.addPart({partNumber: 'DP-1042', unitPrice: '640.50', mrp: '890'});
  const order = await company.addOrder(retailer, {part, qty: 200, status: 'confirmed'});
  const colleague = await company.addUser('admin', {name: 'Kavita Rao'});
  await colleague.post('/credit-notes', {
    retailerId: retailer.id,
    amount: '1180',
    reason: 'Short supply',
  });
  await company.admin.patch(`/users/${retailer.id}`, {phone: '97123 45678'});

  const page = await openAs(company.admin, {path: 'audit'});
  const trail = screen(page);
  const sheet = page.getByRole('dialog');
  await expect(trail).toContainText('Credit note');
  await expect(trail).toContainText('Phone');
  await expect(trail).not.toContainText(/97123|credit_note|118000|[0-9a-f]{8}-/);
  await checkScreen(page, 'audit');

  await press(page, 'Any person or record');
  await sheet.getByRole('searchbox').fill('dp1042');
  await expect(sheet.getByRole('radio')).toHaveCount(1);
  await checkScreen(page, 'audit-search');
  await sheet.getByRole('radio').click();
  await expect(trail).toContainText('₹640.50');
  await expect(trail).not.toContainText('Credit note');

  await press(page, 'DP-1042');
  await sheet.getByRole('searchbox').fill(String(order.number));
  await choose(sheet, /Order/);
  await expect(trail).toContainText('Confirmed');
  await expect(trail).toContainText('₹1,28,100');

  await press(page, 'Any admin');
  await choose(sheet, /Kavita Rao/);
  await expect(trail).toContainText('No changes found');
  await checkScreen(page, 'audit-empty');
  await press(page, String(order.number));
  await press(sheet, 'Any person or record');
  await expect(trail).toContainText('₹1,180');
});
