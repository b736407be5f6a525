import {
  askForCode,
  checkScreen,
  choose,
  enterCode,
  expect,
  press,
  screenTitle,
  sheet,
  test,
} from './support/index.ts';

const avatar = page => page.getByRole('button', {name: 'Profile'});

test('acceptance 1: an unknown number is told that the company issues accounts', async ({
  openAs,
}) => {
  const page = await openAs(null);
  await checkScreen(page, 'sign-in');

  await askForCode(page, '98765');
  await expect(page.getByRole('alert')).toContainText('Enter your 10-digit mobile number');
  await askForCode(page, '98765 43210');

  await expect(page.getByRole('alert')).toContainText('Accounts are issued by the company');
  await expect(page.getByRole('button')).toHaveText(['Send code']);
  await expect(page.getByRole('link')).toHaveCount(0);
  await checkScreen(page, 'sign-in-unknown');

  await choose(page, 'हिन्दी');
  await expect(page.getByRole('alert')).toContainText('अकाउंट कंपनी बनाती है');
});

test('signs in by phone after a wrong code, and stays signed in', async ({company, openAs}) => {
  await company.addAccount('mechanic', {name: 'Ravi Kumar', phone: '9876543210'});
  const page = await openAs(null);

  await askForCode(page, '098765-43210');
  await expect(page.getByText('We sent it to 98765 43210.')).toBeVisible();
  const code = await company.codeFor('+919876543210');
  await enterCode(page, code === '000000' ? '111111' : '000000');
  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();
  await checkScreen(page, 'code-entry');
  await enterCode(page, code);

  await expect(avatar(page)).toHaveText('RK');
  await page.reload();
  await expect(avatar(page)).toHaveText('RK');
});

test('signs in by e-mail, at the address that was asked for', async ({company, openAs, signIn}) => {
  await company.addAccount('salesman', {email: 'imran@example.com'});
  const page = await openAs(null, {path: 'outbox'});

  await signIn(page, 'imran@example.com');

  await expect(screenTitle(page)).toHaveText('Outbox');
});

test('takes a code sent before a restart, and offers another after the wait', async ({
  company,
  openAs,
}) => {
  const {phone} = await company.addAccount('mechanic');
  const messages = () => company.visitor.get(`/dev/inbox/${encodeURIComponent(phone)}`);
  const page = await openAs(null);
  await askForCode(page, phone);
  await expect(page.getByText(/a new code in \d+ s/)).toBeVisible();

  await page.reload();
  await askForCode(page, phone);
  await expect(page.getByText(/a new code in \d+ s/)).toBeVisible();
  expect(await messages()).toHaveLength(1);

  await page.getByRole('button', {name: 'Send a new code'}).click({timeout: 45_000});
  await expect(page.getByText('A new code is on its way.')).toBeVisible();
  expect(await messages()).toHaveLength(2);
  await enterCode(page, await company.codeFor(phone));
  await expect(avatar(page)).toBeVisible();
});

test('a pending account waits for approval, and a suspended one is shut out', async ({
  company,
  openAs,
  signIn,
}) => {
  const salesman = await company.addUser('salesman');
  const {id, phone} = await salesman.post('/users', {
    role: 'retailer',
    name: 'Sanjay Agarwal',
    shopName: 'Shri Siddhivinayak Automobile Spares and Accessories',
    phone: '9876543210',
    regionId: company.region.id,
  });
  const page = await openAs(null);
  await signIn(page, phone);

  await expect(screenTitle(page)).toHaveText('Pending approval');
  await press(page, 'Check again');
  await expect(page.getByText('No change as of')).toBeVisible();
  await checkScreen(page, 'pending');

  await company.admin.patch(`/users/${id}`, {status: 'active'});
  await press(page, 'Check again');
  await expect(avatar(page)).toBeVisible();

  await company.admin.patch(`/users/${id}`, {status: 'suspended'});
  await page.reload();
  await expect(screenTitle(page)).toHaveText('Suspended');
  await expect(page.getByRole('tab')).toHaveCount(0);
  await checkScreen(page, 'suspended');

  await press(page, 'Sign out');
  await press(sheet(page), 'Sign out');
  await expect(screenTitle(page)).toHaveText('Brakeline');
});

test('an expired sign-in returns to Sign-in, and keeps the address', async ({
  company,
  server,
  openAs,
}) => {
  const mechanic = await company.addUser('mechanic');
  const page = await openAs(mechanic, {path: 'outbox'});

  await server.moveClockTo(new Date(Date.now() + 31 * 86_400_000).toISOString());
  // Access tokens go by the real time, so this one is spoiled instead.
  await page.route('**/me', route => route.continue({headers: {authorization: 'Bearer lapsed'}}));
  await page.reload();

  await expect(page.getByText('Your sign-in has ended.')).toBeVisible();
  await checkScreen(page, 'sign-in-expired');
  await expect(page).toHaveURL('outbox');
});

test('signing out ends the sign-in, and the next person starts afresh', async ({
  company,
  openAs,
  signIn,
}) => {
  const mechanic = await company.addUser('mechanic');
  const next = await company.addAccount('retailer', {name: 'Sanjay Agarwal'});
  const page = await openAs(mechanic);

  await press(page, 'Profile');
  await press(page, 'Sign out');
  const ended = page.waitForResponse('**/auth/sign-out');
  await press(sheet(page), 'Sign out');
  await ended;

  await expect(page).toHaveURL('./');
  await expect(
    company.visitor.post('/auth/refresh', {refreshToken: mechanic.refreshToken}),
  ).rejects.toMatchObject({status: 401});
  await page.reload();
  await signIn(page, next.phone);
  await expect(avatar(page)).toHaveText('SA');
});
