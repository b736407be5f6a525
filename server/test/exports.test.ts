import {buffer} from 'node:stream/consumers';
import fc from 'fast-check';
import {strFromU8, unzipSync} from 'fflate';
import readExcelFile from 'read-excel-file/node';
import {expect, test} from 'vitest';
import {writeWorkbook} from '../src/platform/workbook.ts';
import {dayFromToday} from './support/company.ts';
import {addBatch, scan} from './support/packs.ts';
import {CATALOGUE, csv, download, importFile, recordsOf} from './support/spreadsheets.ts';
import {testCompany} from './support/test-company.ts';

const company = testCompany();
const exported = (name, filters) =>
  download(company.admin, `/exports/${name}.xlsx?${new URLSearchParams(filters)}`);
const rowsOf = async (name, filters) => recordsOf(await exported(name, filters));
const today = () => new Date(dayFromToday());

test('the catalogue imports back unchanged, and a name that starts with = stays text', async () => {
  const name = '=SUM(A1) & <ब्रेक>';
  await company.addPart({partNumber: '007', name, vehicleFit: 'Alto,\n800  VX', unitPrice: '0.07'});
  const bulk = Array.from({length: 1200}, (_, n) => [
    `X-${n}`,
    'Pad',
    'Pads',
    '',
    ...(n % 2 ? ['Central', n, n] : []),
  ]);
  await importFile(company.admin, 'catalogue', csv([CATALOGUE, ...bulk]));

  const file = await exported('catalogue');
  expect(await importFile(company.admin, 'catalogue', file)).toMatchObject({
    created: 0,
    updated: 0,
    unchanged: 1201,
  });
  expect(new Set((await recordsOf(file)).map(row => row['Part number'])).size).toBe(1201);
  expect(strFromU8(unzipSync(file)['xl/worksheets/sheet1.xml'])).not.toContain('<f');
  expect(await rowsOf('catalogue', {q: 'sum'})).toMatchObject([
    {'Part number': '007', Name: name, 'Unit price': 0.07},
  ]);
});

test("orders, commission, payments and ageing follow their lists' filters", async () => {
  await company.admin.put('/commission-rates', {rate: '2.5'});
  const {id: regionId} = await company.addRegion({name: 'East'});
  const [shop, other] = [await company.addRetailer({regionId}), await company.addRetailer()];
  const order = await company.addOrder(shop, {unitPrice: '250.50', qty: 4, status: 'delivered'});
  await company.addOrder(other, {status: 'delivered'});
  for (const debtor of [shop, other]) {
    await company.addBill(debtor, '1000', {
      billDate: dayFromToday(-70),
      dueDate: dayFromToday(-40),
    });
    await company.addPayment(debtor, '400.25', {mode: 'cheque', reference: '004512'});
  }

  const Retailer = shop.shopName;
  const line = {Retailer, Date: today(), Region: 'East', Quantity: 4, 'Amount before tax': 1002};
  expect(await rowsOf('orders', {regionId})).toMatchObject([line]);
  expect(await rowsOf('orders', {q: `#${order.number}`})).toMatchObject([line]);
  expect(await rowsOf('orders', {status: 'placed'})).toEqual([]);
  expect(await rowsOf('commission', {regionId})).toMatchObject([
    {Retailer, 'Order number': order.number, 'Rate (%)': 2.5, Commission: 25.05, 'Paid on': null},
  ]);
  expect(await rowsOf('payments', {regionId})).toMatchObject([
    {Retailer, Date: today(), Amount: 400.25, Reference: '004512', Status: 'Verified'},
  ]);
  expect(await rowsOf('payments', {to: dayFromToday(-1)})).toEqual([]);
  expect(await rowsOf('ageing', {regionId})).toMatchObject([
    {Retailer, Owed: 599.75, 'Not due': 0, '31–60 days': 599.75},
  ]);
  expect(await rowsOf('ageing', {lateBy: 60})).toEqual([]);
  expect((await shop.salesman.fetch('/exports/orders.xlsx')).status).toBe(403);
});

test('scans are exported with whatever the camera read as text', async () => {
  const mechanic = await company.addUser('mechanic');
  const {codes} = await addBatch(company, {quantity: 1, points: 20});
  await scan(mechanic, codes[0]);
  await scan(mechanic, '=1+1');
  expect(await rowsOf('scans', {result: 'genuine'})).toMatchObject([
    {Mechanic: mechanic.name, Date: today(), Points: 20},
  ]);
  expect(await rowsOf('scans', {result: 'unrecognised'})).toMatchObject([
    {Code: '=1+1', Result: 'Not recognised'},
  ]);
});

test('any text survives, and a long table goes on in another sheet', async () => {
  const texts = fc.sample(fc.string({unit: 'binary'}), {seed: 7, numRuns: 200});
  const rows = ['\u0007_x0041_\r', ...texts].map(text => `[${text}]`);
  const columns = [['Text', 'text', text => text]];
  const file = writeWorkbook('Notes', columns, [rows.slice(0, 150), [], rows.slice(150)], 101);
  const sheets = await readExcelFile(await buffer(file));
  expect(sheets.map(({sheet}) => sheet)).toEqual(['Notes', 'Notes 2', 'Notes 3']);
  expect(sheets.flatMap(({data}) => data.slice(1).flat())).toEqual(rows);
});
