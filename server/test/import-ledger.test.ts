import {describe, expect, test} from 'vitest';
import {atOnce} from './support/client.ts';
import {BILLS, csv, DUES, faultsOf, importFile, xlsx} from './support/spreadsheets.ts';
import {testCompany} from './support/test-company.ts';

const company = testCompany();
const importDues = content => importFile(company.admin, 'opening-dues', content);
const importBills = rows => importFile(company.admin, 'bills', csv([BILLS, ...rows]));
const balanceOf = async shop => (await shop.get('/ledger')).balance;
const bill = (shop, number, amount, order = '') => [
  shop,
  number,
  '3/6/2025',
  '3/7/2025',
  amount,
  order,
];

describe('opening dues', () => {
  test.each([
    ['CSV', csv],
    ['XLSX', xlsx],
  ])(
    "Tally's report as %s gives the balance once, however often it is sent",
    async (form, save) => {
      const shop = await company.addRetailer({shopName: `S.K. Motors ${form}`});
      const file = save([
        ['Western Friction Ltd'],
        ['Bills Receivable'],
        [...DUES, 'Overdue by days'],
        ['2-Aug-25', `${form}/1`, shop.shopName, '2,40,000.00 Dr', '1-Sep-25', 12],
        ['04/09/2025', `${form}/2`, `M/s SK MOTORS ${form} `, 6300.5, '04/10/2025'],
        ['9-Sep-25', 'On Account', shop.shopName, '5,000.00 Cr'],
        ['9-Sep-25', 'On Account', shop.shopName, -5000],
        ['1-Apr-25', 'On Account', shop.phone, '700 Dr'],
        ['', '', '', '2,37,000.50 Dr'],
      ]);
      const {answers} = await atOnce(3, () => importDues(file));
      expect(answers.map(({created, unchanged}) => [created, unchanged]).sort()).toEqual([
        [0, 5],
        [0, 5],
        [5, 0],
      ]);
      expect([answers[0].total, await balanceOf(shop)]).toEqual(['237000.50', '237000.50']);
      expect(await shop.all('/ledger')).toContainEqual(
        expect.objectContaining({type: 'bill', reference: `${form}/2`, date: '2025-09-04'}),
      );

      await company.addPayment(shop, '1000');
      expect(await importDues(file)).toMatchObject({created: 0, unchanged: 5});
      expect(await balanceOf(shop)).toBe('236000.50');
    },
  );

  test("a workbook's own dates are read, and so is a Cr that only the cell's format shows", async () => {
    const shop = await company.addRetailer();
    const day = {value: 45_901, format: 'd-mmm-yy'};
    await importDues(
      xlsx([
        DUES,
        [day, 'F/1', shop.shopName, {value: 900, format: '""0.00" Dr"'}, day],
        [day, 'Adv 1', shop.shopName, {value: 250, format: '""0.00" Cr"'}],
      ]),
    );
    expect(await shop.get('/ledger')).toMatchObject({
      balance: '650.00',
      items: [{date: '2025-09-01'}, {date: '2025-09-01'}],
    });
  });

  test('a ledger that holds anything else takes no new row', async () => {
    const [paid, fresh] = [await company.addRetailer(), await company.addRetailer()];
    await company.addPayment(paid, '400');
    const file = csv([
      DUES,
      ['1-Aug-25', 'U/1', fresh.phone, 100],
      ['1-Aug-25', 'U/2', paid.phone, 600],
    ]);
    expect(await faultsOf(importDues(file))).toEqual([[3, 'ledger_in_use']]);
    expect(await balanceOf(fresh)).toBe('0.00');
  });

  test('what an admin has reversed does not come back with the file', async () => {
    const shop = await company.addRetailer();
    const file = csv([
      DUES,
      ['1-Aug-25', 'R/1', shop.phone, 100],
      ['1-Aug-25', '', shop.phone, '(40)'],
    ]);
    await importDues(file);
    for (const {refId} of await shop.all('/ledger'))
      await company.admin.post('/reversals', {refId, reason: 'Wrong shop'});
    expect(await faultsOf(importDues(file))).toEqual([
      [2, 'entry_was_reversed'],
      [3, 'entry_was_reversed'],
    ]);
  });
});

describe('bills', () => {
  test('a retailer is named by phone, tax ID or shop, and no bill is debited twice', async () => {
    const shop = await company.addRetailer({shopName: 'Total Auto', taxId: '27AAPFU0939F1ZV'});
    const order = await company.addOrder(shop);
    const rows = [
      bill(shop.phone.slice(3), 'I-1', 590, order.number),
      bill('27aapfu0939f1zv', 'I-2', '1,000'),
      bill('total auto', 'I-3', 10),
      bill('Total Auto', 'i-3', 10),
      ['Total Auto', 'I-3', '31/3/2025', '30/4/2025', 7],
    ];
    expect(await importBills(rows)).toMatchObject({created: 4, unchanged: 1, total: '1607.00'});
    expect(await importBills(rows)).toMatchObject({created: 0, unchanged: 5, total: '1607.00'});
    expect(await balanceOf(shop)).toBe('1607.00');
    expect((await shop.get(`/orders/${order.id}`)).bills).toMatchObject([{billNo: 'I-1'}]);
  });

  test('a bill that clashes or names the wrong shop is a fault', async () => {
    const shop = await company.addRetailer();
    const twin = await company.addRetailer({shopName: 'Twin Spares'});
    await company.addAccount('retailer', {shopName: 'TWIN SPARES'});
    const order = await company.addOrder(twin);
    await twin.post(`/orders/${order.id}/status`, {status: 'cancelled'});
    await importBills([bill(shop.phone, 'C-1', 500), bill(shop.phone, 'C-2', 500)]);
    const faults = await faultsOf(
      importBills([
        bill(shop.phone, 'c-1', 550),
        bill(twin.phone, 'C-2', 500),
        bill('Twin Spares', 'C-3', 1),
        bill('Nobody', 'C-4', 1),
        bill(shop.phone, 'C-5', 1, order.number),
        bill(twin.phone, 'C-6', 1, order.number),
        bill(shop.phone, 'C-7', '20 Cr'),
        [shop.phone, 'C-8', '6/25/2025', '7/7/2025', 1],
        [shop.phone, 'C-9', '3/6/2025', '2/6/2025', 1],
        bill(shop.phone, 'C-9', 2),
      ]),
    );
    expect(faults).toEqual([
      [2, 'bill_differs'],
      [3, 'bill_differs'],
      [4, 'retailer_ambiguous'],
      [5, 'retailer_unknown'],
      [6, 'order_unknown'],
      [7, 'order_cancelled'],
      [8, 'amount_not_positive'],
      [9, 'day_unreadable'],
      [10, 'due_before_bill'],
      [11, 'contradicts_row'],
    ]);
    expect(await balanceOf(shop)).toBe('1000.00');
  });
});
