import {readFile} from 'node:fs/promises';
import {addBatch, scan} from '../server/test/support/packs.ts';
import {readLabel} from '../server/test/support/read-label.ts';
import {checkScreen, choose, expect, press, screenTitle, test} from './support/index.ts';

/** The file opens in a tab of its own. */
async function download(page) {
  const downloaded = new Promise(resolve => {
    page.once('download', resolve);
    page.context().once('page', opened => opened.once('download', resolve));
  });
  await press(page, 'Download');
  return readFile(await (await downloaded).path());
}

test('an admin makes a batch, prints it, releases it and recalls it', async ({company, openAs}) => {
  await company.addPart({partNumber: 'DP-1042'});
  const mechanic = await company.addUser('mechanic');
  const page = await openAs(company.admin, {path: 'batches'});
  const sheet = page.getByRole('dialog');
  await expect(page.getByText('No batches here')).toBeVisible();
  await checkScreen(page, 'batches-empty');

  await press(page, 'New batch');
  await press(page, /^Part/);
  await choose(page, 'DP-1042');
  await page.getByLabel('Number of codes').fill('60,000');
  await page.getByRole('switch', {name: 'Release now'}).click();
  await checkScreen(page, 'batch-new');
  await press(page, 'Make codes');
  await expect(page.getByRole('progressbar', {name: /of 60,000/})).toBeVisible();
  await expect(screenTitle(page)).toHaveText('Batch 1');
  await checkScreen(page, 'batch-making');
  await expect(page.getByRole('progressbar')).toBeHidden({timeout: 60_000});

  await press(page, /^Label sheets/);
  await page.getByLabel('First label').fill('25');
  await page.getByLabel('Last label').fill('24');
  await press(page, 'Download');
  await expect(page.getByText('Enter 25 or more.')).toBeVisible();
  await checkScreen(page, 'batch-download');
  await page.getByLabel('Last label').fill('48');
  const code = await readLabel(await download(page));
  await press(page, /^Codes for the printer/);
  expect(String(await download(page)).split('\r\n')[25]).toContain(code);

  await press(page, 'Release');
  await press(sheet, 'Release');
  await expect(page.getByRole('button', {name: 'Deactivate'})).toBeVisible();
  expect(await scan(mechanic, code)).toMatchObject({result: 'genuine'});

  await press(page, 'Recall');
  await page.getByLabel('Reason').fill('The lining may lift.');
  await checkScreen(page, 'batch-recall');
  await press(sheet, 'Recall');
  await expect(page.getByText('have been told')).toBeVisible();
  await expect(page.getByText('59,999')).toBeVisible();
  await checkScreen(page, 'batch-recalled');
  expect(await scan(mechanic, code)).toMatchObject({recalled: true});

  await press(page, 'Back');
  await expect(page.getByRole('button', {name: /DP-1042.*Recalled/})).toBeVisible();
  await checkScreen(page, 'batches');
});

test('each sign of a counterfeit opens to its scans', async ({company, openAs}) => {
  const {codes} = await addBatch(company, {quantity: 2, points: 20});
  for (const name of ['Ravi Kumar', 'Venkatanarasimha Raju Subramaniam', 'Salim Khan']) {
    const mechanic = await company.addUser('mechanic', {name});
    const {id: scanId, result} = await scan(mechanic, codes[0]);
    await scan(mechanic, result === 'genuine' ? codes[1] : 'https://pads.example/verify?id=000123');
    if (name === 'Salim Khan') {
      const description = 'The seal was whole.';
      await mechanic.post('/claims', {kind: 'product_issue', scanId, description, photoUrls: []});
    }
  }
  const page = await openAs(company.admin, {path: 'counterfeits', wide: true});
  const scans = page.getByRole('button', {name: /Central.*\d\d:\d\d/});

  for (const [sign, row, count] of [
    ['Copies', /3 mechanics/, 3],
    ['Unrecognised', /Central.*2 scans/, 2],
    ['Complaints', /Batch 1.*1 complaint/, 1],
  ]) {
    await choose(page, sign);
    await expect(page.getByRole('button', {name: row})).toBeVisible();
    await checkScreen(page, `watch-${sign}`);
    await press(page, row);
    await expect(scans).toHaveCount(count);
    await checkScreen(page, `scan-list-${sign}`);
    if (sign !== 'Complaints') await press(page, 'Back');
  }
  await scans.click();
  await expect(page.getByRole('dialog').getByText('Salim Khan')).toBeVisible();
  await checkScreen(page, 'scan-list-sheet');
  await page.keyboard.press('Escape');
  await press(page, /^Batch 1/);
  await expect(screenTitle(page)).toHaveText('Batch 1');
  await checkScreen(page, 'batch-wide');
});
