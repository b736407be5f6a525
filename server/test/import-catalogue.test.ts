import {readSheet} from 'read-excel-file/node';
import {beforeAll, describe, expect, test} from 'vitest';
import {atOnce} from './support/client.ts';
import {holdLocks} from './support/locks.ts';
import {
  CATALOGUE,
  csv,
  download,
  faultsOf,
  importFile,
  workbook,
  xlsx,
} from './support/spreadsheets.ts';
import {testCompany} from './support/test-company.ts';

const company = testCompany();
const run = content => importFile(company.admin, 'catalogue', content);
const pad = (number, ...price) => [number, 'Pad', 'Disc pads', 'Alto', ...price];

let shop;
beforeAll(async () => {
  await company.addRegion({name: 'South'});
  shop = await company.addRetailer();
});

const onSale = async q =>
  (await shop.all('/catalogue', {q})).map(part => [part.partNumber, part.unitPrice, part.mrp]);

describe.each([
  ['CSV', csv, '1'],
  ['XLSX', xlsx, '2'],
])('as %s', (form, save, digit) => {
  test("an office's own layout gives what the clean file gave", async () => {
    const clean = save([
      CATALOGUE,
      [`00731${digit}`, `Disc 11" ${form}`, 'Rotors', 'Ace, Dost', 'Central', '234567.50', 250000],
      [`LN-${form}`, 'ब्रेक लाइनर', 'Liners', 'Tempo', 'Central', 940.5, '1200.00'],
    ]);
    expect(await run(clean)).toMatchObject({created: 2, updated: 0, unchanged: 0, total: null});
    expect(await onSale(form)).toEqual([
      [`00731${digit}`, '234567.50', '250000.00'],
      [`LN-${form}`, '940.50', '1200.00'],
    ]);

    const headings = [
      'Sr',
      'M.R.P.',
      ' PART NO. ',
      'Description',
      'group',
      'Vehicle',
      'ZONE',
      'Rate (₹)',
    ];
    const office = save([
      ['Price list, from 1 April'],
      [],
      headings,
      [
        1,
        '2,50,000',
        `00731${digit}`,
        ` Disc\u00a011" ${form} `,
        'ROTORS',
        'Ace, Dost',
        'central',
        '₹2,34,567.50',
      ],
      ['', '', ''],
      headings,
      [2, 'Rs. 1,200/-', `ln-${form}`, 'ब्रेक लाइनर', 'Liners', '', 'CENTRAL', '९४०.५'],
      ['', '2,51,200', 'Grand Total', '', '', '', '', '2,35,508'],
    ]);
    expect(await run(office)).toMatchObject({
      created: 0,
      updated: 0,
      unchanged: 2,
      ignored: ['Sr'],
      matched: expect.arrayContaining([{heading: 'Rate (₹)', column: 'unitPrice'}]),
    });
  });

  test('a faulty file stores nothing, and names every fault by its row', async () => {
    const importing = run(
      save([
        CATALOGUE,
        pad('BAD-1', 'Central', '48,50', 60),
        pad('BAD-2', 'Centrl', 100, 150),
        [],
        pad('BAD-3', 'Central', 100, 150),
        pad('bad-3', 'Central', 105, 150),
        pad('7.3101E+12', 'Central', 100, 150),
        pad('BAD-4', 'Central', 151, 150),
        pad('BAD-5', '', 100, 150),
        pad('BAD-6', 'Central', 100),
        ['BAD-7', '????? ??', ''],
        pad(''),
        pad('BAD-8', 'Central', form === 'CSV' ? '#REF!' : {error: '#REF!'}, 150),
      ]),
    );
    expect(await faultsOf(importing)).toEqual([
      [2, 'amount_ambiguous'],
      [3, 'region_unknown'],
      [6, 'contradicts_row'],
      [7, 'became_exponent'],
      [8, 'price_above_mrp'],
      [9, 'required'],
      [10, 'required'],
      [11, 'letters_lost'],
      [11, 'required'],
      [12, 'required'],
      [13, 'formula_failed'],
    ]);
    const {status, details} = await importing.catch(refusal => refusal);
    expect([status, details[2].message]).toEqual([
      422,
      'Unit price “105”: This contradicts row 5.',
    ]);
    expect(await company.admin.all('/products', {q: 'BAD'})).toEqual([]);
  });
});

test.each([';', '\t', '|'])(
  'cells may be parted by %j, after a byte-order mark',
  async delimiter => {
    const rows = [['Rates, terms, and more'], CATALOGUE, pad('SEP-1', 'Central', '1,175', '1,650')];
    await run(`\ufeff${csv(rows, {delimiter})}`);
    expect(await onSale('SEP')).toEqual([['SEP-1', '1175.00', '1650.00']]);
  },
);

test('a workbook is read as it is shown, from the sheet that has the table', async () => {
  const padded = {value: 98700, format: '0000000'};
  const Prices = [CATALOGUE, pad(padded, 'Central', 1.1 * 100, 120)];
  await run(workbook({Notes: [['Prices are before tax']], Prices}));
  expect(await onSale('98700')).toEqual([['0098700', '110.00', '120.00']]);
  expect(await faultsOf(run(xlsx([CATALOGUE, pad(98700)])))).toEqual([[2, 'zeros_lost']]);
  expect(await faultsOf(run(workbook({Prices, Old: Prices})))).toEqual([[1, 'several_tables']]);
});

test('cells may lack addresses, hold runs of styled text, or be formulas', async () => {
  const text = (...runs) =>
    `<c t="inlineStr"><is><r><t>${runs.join('</t></r><r><t>')}</t></r></is></c>`;
  const sheetWith = price => `<row>${CATALOGUE.map(heading => text(heading)).join('')}</row><row/>
    <row>${text('RUN-1')}${text('Pad ', '&amp; &#128663;')}${text('Pads')}<c/>${text('Central')}
    ${price}<c><v>90</v></c>${text('A note beside the table')}</row>`;
  const unworked = workbook({One: sheetWith('<c><f>G3/2</f><v/></c>')});
  expect(await faultsOf(run(unworked))).toEqual([[3, 'formula_failed']]);
  await run(workbook({One: sheetWith('<c><f>G3/2</f><v>45</v></c>')}));
  expect(await shop.all('/catalogue', {q: 'RUN-1'})).toMatchObject([
    {name: 'Pad & 🚗', unitPrice: '45.00'},
  ]);
});

test('a dry run previews changes; blank cells and absent columns leave values alone', async () => {
  await run(csv([CATALOGUE, pad('UP-1', 'Central', 100, 150), pad('UP-2'), pad('UP-3')]));
  const prices = csv([
    ['Part number', 'Region', 'Unit price', 'MRP'],
    ['up-1', 'Central', 120, ''],
    ['UP-2', 'Central', 70, 90],
    ['UP-3', 'South'],
  ]);
  expect(await company.admin.upload('/imports/catalogue?dryRun', prices)).toMatchObject({
    created: 1,
    updated: 1,
    unchanged: 1,
    absent: ['name', 'category', 'vehicleFit'],
    preview: [
      {
        row: 2,
        outcome: 'updated',
        values: [{column: 'unitPrice', before: '100.00', after: '120.00'}],
      },
      {row: 3, outcome: 'created', subject: 'UP-2 · Central'},
    ],
  });
  expect(await onSale('UP-')).toEqual([['UP-1', '100.00', '150.00']]);

  const {version} = await shop.get('/catalogue/version');
  await run(prices);
  expect(await onSale('UP- pad alto')).toEqual([
    ['UP-1', '120.00', '150.00'],
    ['UP-2', '70.00', '90.00'],
  ]);
  expect(await shop.get('/catalogue/version')).not.toMatchObject({version});
});

test('a blank cell keeps a price that is being changed as the file arrives', async () => {
  await run(csv([CATALOGUE, pad('RACE-1', 'Central', 100, 200)]));
  const edit = await holdLocks(
    company.databaseUrl,
    `select pg_advisory_xact_lock(hashtextextended('catalogue', 0));
    update prices set unit_price_paise = 15000 from products
    where id = product_id and part_number = 'RACE-1'`,
  );
  const importing = run(csv([CATALOGUE, pad('RACE-1', 'Central', '', 250)]));
  await edit.untilWaitedFor();
  await edit.release();
  await importing;
  expect(await onSale('RACE-1')).toEqual([['RACE-1', '150.00', '250.00']]);
});

test('a file sent several times at once is stored, and audited, once', async () => {
  const audited = () => company.admin.all('/audit', {recordType: 'import'});
  const before = await audited();
  const file = csv([
    CATALOGUE,
    pad('ONCE-1', 'Central', 10, 15),
    ['ONCE-1', '', '', '', 'South', 11, 15],
  ]);
  const {answers} = await atOnce(4, () => run(file));
  expect(answers.map(({created}) => created).sort()).toEqual([0, 0, 0, 2]);
  const after = await audited();
  expect(after).toHaveLength(before.length + 1);
  expect(after[0].changes).toContainEqual({field: 'created', values: ['2']});
});

test.each([
  ['an empty file', '', 1, 'no_rows'],
  ['headings alone', csv([CATALOGUE]), 1, 'no_rows'],
  ['a Western encoding', Buffer.from('Part number,Name\nA,Citroën', 'latin1'), 1, 'not_utf8'],
  ['UTF-16', Buffer.from('Part number\nA', 'utf16le'), 1, 'not_utf8'],
  ['half a workbook', xlsx([CATALOGUE]).subarray(0, 300), 1, 'workbook_damaged'],
  ['no part numbers', 'Title\nName,Category\nPad,Pads', 2, 'column_missing'],
  [
    'prices without regions',
    'Part number,Name,Category,Rate\nA,B,C,1\nD,E,F,2',
    1,
    'column_missing',
  ],
  [
    'an unknown heading for prices',
    'Part number,Name,Category,Region,Ours\nA,B,C,South,1',
    1,
    'column_missing',
  ],
  ['two prices', 'Part number,Rate,Price\nA,1,2', 1, 'column_twice'],
  ['an open quote', 'Part number,Name\nA,"Pad\nB,Shoe', 2, 'quote_unclosed'],
  ['an unquoted comma', `${CATALOGUE}\n${pad('A', 'Central', '1,175', 1650)}`, 2, 'extra_cells'],
])('%s is refused with its cause', async (_name, content, row, code) => {
  expect(await faultsOf(run(content))).toEqual([[row, code]]);
});

test('past a thousand faults, the rest are counted', async () => {
  const rows = Array.from({length: 1200}, (_, n) => pad(`F-${n}`, 'Nowhere'));
  const {details} = await run(csv([CATALOGUE, ...rows])).catch(refusal => refusal);
  expect(details.slice(1000)).toMatchObject([{row: 1002, params: {more: 200}}]);
});

test.each([
  ['21 MB', () => Buffer.alloc(21 * 1024 * 1024, 'a'), 'too_large'],
  ['100,001 rows', () => `Part number\n${'A\n'.repeat(100_001)}`, 'too_many_rows'],
  ['an endless row', () => ','.repeat(5_000_000), 'sheet_too_big'],
  ['70 MB when unpacked', () => workbook({Big: ' '.repeat(70 * 1024 * 1024)}), 'sheet_too_big'],
  [
    'a far cell',
    () => workbook({Far: '<row r="9000"><c r="XFD9000"><v>1</v></c></row>'}),
    'sheet_too_big',
  ],
  ['a far row', () => workbook({Far: '<row r="2000000000"/>'}), 'sheet_too_big'],
])('a file with %s is refused by its limit', async (_name, make, code) => {
  await expect(run(make())).rejects.toMatchObject({status: 413, code});
});

test('the template has the headings, and only an admin may import', async () => {
  const template = await download(company.admin, '/imports/catalogue/template.xlsx');
  expect(await readSheet(template)).toEqual([CATALOGUE]);
  await expect(importFile(shop.salesman, 'catalogue', template)).rejects.toMatchObject({
    status: 403,
  });
});
