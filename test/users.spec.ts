import {
  checkScreen,
  choose,
  expect,
  field,
  LONG_SHOP_NAME,
  pick,
  press,
  row,
  screenTitle,
  sheet,
  shown,
  test,
} from './support/index.ts';

test('an admin replaces a salesman and moves his retailers', async ({company, openAs}) => {
  const leaving = await company.addUser('salesman', {name: 'Imran Shaikh'});
  for (const shopName of [LONG_SHOP_NAME, 'Highway Motors', 'Om Brake House'])
    await company.addAccount('retailer', {
      shopName,
      assignedSalesmanId: leaving.id,
      address: '31 Station Road, Sangli',
    });
  const page = await openAs(company.admin, {path: 'users', wide: true});
  await expect(shown(page, 'Highway Motors')).toBeVisible();
  await checkScreen(page, 'users');

  await press(page, 'Add user');
  await checkScreen(page, 'user-form');
  await choose(sheet(page), 'Salesman');
  await field(page, 'Name').fill('Kavita Iyer');
  await field(page, 'Phone').fill('098765-43210');
  await pick(page, 'Region', 'Central');
  await press(page, 'Save');
  await expect(page.getByRole('button', {name: 'Kavita Iyer'})).toContainText('98765 43210');

  await page.getByRole('searchbox').fill('shaikh');
  await expect(shown(page, 'Highway Motors')).toBeHidden();
  await row(page, 'Imran Shaikh').click();
  await press(page, 'Suspend');
  await press(sheet(page), 'Suspend');
  await press(page.getByRole('dialog', {name: 'Move his retailers?'}), 'Move retailers');
  await press(page, 'Select all');
  await page.getByRole('checkbox', {name: LONG_SHOP_NAME}).click();
  await checkScreen(page, 'move-retailers');
  await press(page, 'Move to…');
  await pick(page, 'New salesman', 'Kavita Iyer');
  await checkScreen(page, 'move-sheet');
  await press(page, 'Move');
  await expect(page.getByRole('checkbox')).toHaveText([new RegExp(LONG_SHOP_NAME)]);
  const successor = await openAs(await company.signIn('+919876543210'));
  await expect(successor.getByRole('button', {name: 'No dues'})).toHaveText([
    /Highway Motors/,
    /Om Brake House/,
  ]);

  await page.goto('users');
  await choose(page, 'Retailer');
  await expect(shown(page, 'Imran Shaikh')).toBeHidden();
  await row(page, LONG_SHOP_NAME).click();
  await press(page, 'Edit');
  await field(page, 'E-mail').fill('Ganesh@Example.com');
  await pick(page, 'Salesman', 'Kavita Iyer');
  await press(page, 'Save');
  await expect(shown(page, 'ganesh@example.com')).toBeVisible();
  await checkScreen(page, 'user');
  await press(page, 'Ledger');
  await expect(screenTitle(page)).toHaveText('Ledger');

  await page.goto('users');
  await press(page, 'Any status');
  await press(sheet(page), 'Suspended');
  await expect(shown(page, 'Highway Motors')).toBeHidden();
  await row(page, 'Imran Shaikh').click();
  await press(page, 'Reactivate');
  await expect(shown(page, 'Imran Shaikh is now active.')).toBeVisible();
  const returned = await openAs(leaving);
  await expect(shown(returned, 'No retailers yet')).toBeVisible();
  await checkScreen(returned, 'retailers-empty');
});
