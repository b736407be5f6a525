import {expect, test} from 'vitest';
import {textOfPdf} from './support/ledger.ts';
import {testCompany} from './support/test-company.ts';

const company = testCompany();
const february = {from: '2026-02-01', to: '2026-02-28'};
const ask = (user, query) => user.fetch(`/ledger/statement.pdf?${new URLSearchParams(query)}`);
const read = async (user, query) => textOfPdf(await (await ask(user, query)).arrayBuffer());

test('runs from the opening to the closing balance, counting both end days', async () => {
  const retailer = await company.addRetailer({
    shopName: 'जय भवानी ऑटो पार्ट्स',
    taxId: '27AAPFU0939F1ZV',
  });
  await company.addBill(retailer, '1,23,456.50', {billDate: '2026-01-31'});
  await company.addBill(retailer, '1000', {billDate: '2026-02-01', billNo: 'FEB-1'});
  await company.addPayment(retailer, '2,00,000', {
    paidOn: '2026-02-28',
    mode: 'cheque',
    reference: '004512',
  });
  await company.addBill(retailer, '5', {billDate: '2026-03-01', billNo: 'MAR-1'});

  const text = await read(retailer, february);
  expect(text).toContain('जय भवानी');
  expect(text).toContain('GSTIN 27AAPFU0939F1ZV');
  expect(text).toContain('Opening balance ₹1,23,456.50 Dr');
  expect(text).toContain('1 Feb 2026 Bill FEB-1 ₹1,000.00 ₹1,24,456.50 Dr');
  expect(text).toContain('28 Feb 2026 Cheque 004512 ₹2,00,000.00 ₹75,543.50 Cr');
  expect(text).toContain('closing balance ₹1,000.00 ₹2,00,000.00 ₹75,543.50 Cr');
  expect(text).not.toContain('MAR-1');
});

test('carries the balance through a period without entries', async () => {
  const retailer = await company.addRetailer();
  await company.addBill(retailer, '700', {billDate: '2026-01-05'});
  expect(await read(retailer, february)).toContain('closing balance ₹0.00 ₹0.00 ₹700.00 Dr');
});

test('repeats its headings on every page, and loses no row between them', async () => {
  const retailer = await company.addRetailer();
  const charge = {
    retailerId: retailer.id,
    amount: '11',
    date: '2026-02-10',
    reason: 'देर से भुगतान\n'.repeat(35),
  };
  for (let count = 0; count < 12; count++) await company.admin.post('/charges', charge);

  const text = await read(retailer.salesman, {...february, retailerId: retailer.id});
  expect(text.match(/Charge ₹11.00/g)).toHaveLength(12);
  expect(text).toContain('Page 2 of');
  expect(text.match(/Particulars/g)).toHaveLength(text.match(/Page \d of/g).length);
});

test("is refused for another's shop, and for days in the wrong order", async () => {
  const [retailer, stranger] = [await company.addRetailer(), await company.addRetailer()];
  for (const outsider of [stranger, stranger.salesman])
    expect((await ask(outsider, {...february, retailerId: retailer.id})).status).toBe(404);
  expect((await ask(retailer, {from: february.to, to: february.from})).status).toBe(400);
});
