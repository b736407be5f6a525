import {atOnce} from '../server/test/support/client.ts';
import {addBatch, scan, setBatchStatus} from '../server/test/support/packs.ts';
import {
  checkScreen,
  expect,
  openTab,
  press,
  screenTitle,
  sheet,
  shown,
  test,
} from './support/index.ts';
import {typeCode} from './support/scanning.ts';

const card = (page, headline) => page.getByRole('status').getByText(headline, {exact: true});
const balanceOf = async mechanic => (await mechanic.get('/points')).balance;
const cameraIsOn = page => page.locator('video').evaluate(video => video.srcObject.active);

test('the camera proves a pack genuine once, and a second mechanic is warned', async ({
  company,
  openAs,
}) => {
  const part = await company.addPart({
    partNumber: 'DP-1042',
    vehicleFit: 'Swift, Dzire 2018–24',
    imageUrl: await company.addPhoto(company.admin),
  });
  const {codes} = await addBatch(company, {part, points: 20});
  const [first, second] = [await company.addUser('mechanic'), await company.addUser('mechanic')];

  const page = await openAs(first, {camera: codes[0]});
  await expect(card(page, 'Genuine')).toBeVisible();
  for (const text of ['+20 points', 'Fits Swift, Dzire 2018–24', '1 of 50 today'])
    await expect(shown(page, text)).toBeVisible();
  await checkScreen(page, 'scan-genuine');

  await press(page, 'Scan next');
  // The pack stays in view for longer than the three seconds.
  await page.waitForTimeout(4000);
  expect(await first.all('/scans')).toHaveLength(1);
  expect(await cameraIsOn(page)).toBe(true);

  await openTab(page, 'History');
  await expect.poll(() => cameraIsOn(page)).toBe(false);
  await press(page, /DP-1042.*\+20 points/);
  await expect(page.getByRole('dialog', {name: 'Genuine'})).toBeVisible();
  await checkScreen(page, 'scan-sheet');

  const other = await openAs(second, {camera: codes[0]});
  await expect(card(other, 'Already scanned')).toBeVisible();
  await expect(shown(other, /^0 points/)).toBeVisible();
  await expect(shown(other, 'Someone else scanned this code')).toBeVisible();
  await checkScreen(other, 'scan-duplicate');
  expect([await balanceOf(first), await balanceOf(second)]).toEqual([20, 0]);
  await press(other, 'Report this pack');
  await expect(screenTitle(other)).toHaveText('New claim');
});

test('scans made offline are queued, then posted once though a reply is lost', async ({
  company,
  openAs,
}) => {
  const mechanic = await company.addUser('mechanic');
  const [good, recalled] = [await addBatch(company, {points: 20}), await addBatch(company)];
  await setBatchStatus(company, recalled, 'recalled');
  const page = await openAs(mechanic);
  await expect(shown(page, '0 of 50 today')).toBeVisible();

  await page.context().setOffline(true);
  for (const code of [good.codes[0], recalled.codes[0], good.codes[0]]) {
    await typeCode(page, code);
    await expect(card(page, 'Queued offline')).toBeVisible();
  }
  await checkScreen(page, 'scan-queued');
  await openTab(page, 'History');
  await expect(page.getByRole('button', {name: /Queued$/})).toHaveCount(2);
  await checkScreen(page, 'history-queued');

  const sent = [];
  await page.route('**/scans', async route => {
    if (route.request().method() !== 'POST') return route.continue();
    if (sent.push(route.request().postDataJSON().clientId) > 1) return route.continue();
    await route.fetch();
    return route.abort();
  });
  await page.context().setOffline(false);
  await openTab(page, 'Scan');
  await expect(card(page, 'Genuine')).toBeVisible();
  await expect(shown(page, '1 Recalled · 1 Genuine · +20 points').first()).toBeVisible();
  expect(sent[1]).toBe(sent[0]);
  expect(await mechanic.all('/scans')).toHaveLength(2);
  expect(await balanceOf(mechanic)).toBe(20);
  await checkScreen(page, 'scan-checked');

  await press(page, 'See');
  await expect(sheet(page).getByText('This batch may be unsafe')).toBeVisible();
  await checkScreen(page, 'scan-checked-sheet');
  await press(page, 'Done');
  await expect(page.getByRole('button', {name: 'See', exact: true})).toBeHidden();
  await expect(card(page, 'Genuine')).toBeVisible();
});

test('with the camera denied, the screen says why and takes typed codes', async ({
  company,
  openAs,
}) => {
  const mechanic = await company.addUser('mechanic');
  const batch = await addBatch(company, {quantity: 2, points: 20, active: false});
  const [code, another] = batch.codes;
  const page = await openAs(mechanic, {camera: code, permissions: []});
  await expect(shown(page, 'Brakeline needs the camera')).toBeVisible();

  await checkScreen(page, 'scan-denied');

  await typeCode(page, (code[0] === '7' ? '8' : '7') + code.slice(1));
  await expect(shown(page, 'Check what you typed')).toBeVisible();
  await checkScreen(page, 'scan-mistyped');
  expect(await mechanic.all('/scans')).toEqual([]);

  await page.getByLabel('Code on the pack').fill(code);
  await press(page, 'Check pack');
  await expect(card(page, 'Not recognised')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Report this pack'})).toBeVisible();
  await checkScreen(page, 'scan-unrecognised');

  await setBatchStatus(company, batch, 'active');
  await typeCode(page, code.toLowerCase().replace(/..../g, '$& '));
  await expect(card(page, 'Genuine')).toBeVisible();
  await typeCode(page, code);
  await expect(shown(page, 'You scanned this pack on')).toBeVisible();

  await setBatchStatus(company, batch, 'recalled');
  await typeCode(page, another);
  await expect(card(page, 'Recalled: do not fit')).toBeVisible();
  await checkScreen(page, 'scan-recalled');

  await page.goto(`recalls/${batch.id}`);
  await expect(page.getByRole('button', {name: /Recalled$/})).toHaveCount(4);
  await checkScreen(page, 'recalled-scans');
});

test('the 51st scan is kept, and goes out the next day', async ({company, server, openAs}) => {
  const mechanic = await company.addUser('mechanic');
  const {codes} = await addBatch(company, {quantity: 40, points: 10});
  await atOnce(50, index => scan(mechanic, index % 9 ? codes[1 + (index % 39)] : 'a torn label'));
  const page = await openAs(mechanic);
  await expect(shown(page, '50 of 50 today')).toBeVisible();

  await typeCode(page, codes[0]);
  await expect(card(page, 'Daily limit reached')).toBeVisible();
  await checkScreen(page, 'scan-limit');
  await press(page, 'Send tomorrow');
  await expect(card(page, 'Kept for tomorrow')).toBeVisible();
  await openTab(page, 'History');
  await expect(page.getByRole('button', {name: /Kept for tomorrow/})).toBeVisible();
  await checkScreen(page, 'history');

  const tomorrow = new Date(Date.now() + 86_400_000);
  await server.moveClockTo(tomorrow.toISOString());
  await page.clock.setSystemTime(tomorrow);
  await page.reload();
  await expect(shown(page, '1 Genuine · +10 points').first()).toBeVisible();
  expect(await mechanic.get('/scans/today')).toMatchObject({count: 1});
});
