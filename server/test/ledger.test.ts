import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {atOnce} from './support/client.ts';
import {dayFromToday} from './support/company.ts';
import {lateBy} from './support/ledger.ts';
import {testCompany} from './support/test-company.ts';

const company = testCompany();
const openOf = async retailer =>
  (await retailer.all('/ledger/open-items')).map(({refId, open}) => [refId, open]);
const reverse = (refId, fields) =>
  company.admin.post('/reversals', {refId, reason: 'Mistyped', ...fields});
const adjust = (path, retailer, amount, fields) =>
  company.admin.post(path, {retailerId: retailer.id, amount, reason: 'Agreed', ...fields});

describe('allocation', () => {
  async function shopWithTwoBills() {
    const retailer = await company.addRetailer();
    const second = await company.addBill(retailer, '4000', lateBy(5));
    const first = await company.addBill(retailer, '6000', lateBy(10));
    return {retailer, first, second};
  }

  test('a credit goes to the oldest due', async () => {
    const {retailer, second} = await shopWithTwoBills();
    await company.addPayment(retailer, '7000');
    expect(await openOf(retailer)).toEqual([[second.id, '3000.00']]);
  });

  test('a credit goes first to the bill that it names', async () => {
    const {retailer, first, second} = await shopWithTwoBills();
    const payment = await company.addPayment(retailer, '4000', {billId: second.id});
    expect(payment.billNo).toBe(second.billNo);
    expect(await openOf(retailer)).toEqual([[first.id, '6000.00']]);
  });

  test('what is left over is an advance, which pays the next bill', async () => {
    const {retailer} = await shopWithTwoBills();
    await company.addPayment(retailer, '11000');
    expect(await retailer.get('/ledger')).toMatchObject({balance: '-1000.00', overdue: '0.00'});
    const next = await company.addBill(retailer, '2500');
    expect(await openOf(retailer)).toEqual([[next.id, '1500.00']]);
  });

  test("no credit can name another shop's bill", async () => {
    const [{first}, other] = [await shopWithTwoBills(), await company.addRetailer()];
    const named = {billId: first.id};
    await expect(company.addPayment(other, '10', named)).rejects.toMatchObject({status: 404});
    await expect(adjust('/credit-notes', other, '10', named)).rejects.toMatchObject({status: 404});
  });

  test('open bills can be searched by number', async () => {
    const {retailer} = await shopWithTwoBills();
    await company.addBill(retailer, '10', {billNo: 'BL/26-27/0931'});
    expect(await retailer.all('/ledger/open-items', {q: 'bl 26-27', type: 'bill'})).toMatchObject([
      {reference: 'BL/26-27/0931', daysLate: 0},
    ]);
  });
});

describe('ageing', () => {
  test('what is due today is open but not overdue', async () => {
    const retailer = await company.addRetailer();
    await company.addBill(retailer, '1000', lateBy(1));
    await company.addBill(retailer, '2000', lateBy(0));
    expect(await retailer.get('/ledger')).toMatchObject({
      balance: '3000.00',
      overdue: '1000.00',
      ageing: {notDue: '2000.00', days1To30: '1000.00', days31To60: '0.00'},
    });
  });

  test("a bill turns overdue at the company's midnight", async () => {
    const retailer = await company.addRetailer();
    await company.addBill(retailer, '1000', {billDate: '2026-01-01', dueDate: '2026-01-31'});
    company.clock.moveTo('2026-01-31T18:25:00Z');
    expect((await retailer.get('/ledger')).overdue).toBe('0.00');
    company.clock.moveTo('2026-01-31T18:35:00Z');
    expect((await retailer.get('/ledger')).overdue).toBe('1000.00');
  });
});

describe('bills', () => {
  test('an order may have several, each debited when attached', async () => {
    const retailer = await company.addRetailer();
    const order = await company.addOrder(retailer);
    const {url} = await company.admin.upload('/media', '%PDF-1.4');
    await company.addBill(retailer, '300', {
      orderId: order.id,
      fileUrl: await company.addPhoto(company.admin),
    });
    await company.addBill(retailer, '290', {orderId: order.id, fileUrl: url});
    expect(await retailer.all('/ledger')).toMatchObject([
      {debit: '290.00', balance: '590.00', orderNumber: order.number, fileType: 'application/pdf'},
      {debit: '300.00', balance: '300.00', orderNumber: order.number, fileType: 'image/jpeg'},
    ]);
  });

  test('a number is unique in its financial year, until the bill is reversed', async () => {
    const retailer = await company.addRetailer();
    const billOn = (billDate, billNo = 'INV-7') =>
      company.addBill(retailer, '100', {billNo, billDate});
    const mistyped = await billOn('2025-04-01');
    await expect(billOn('2026-03-31', 'inv-7')).rejects.toMatchObject({code: 'bill_number_in_use'});
    await billOn('2025-03-31');

    expect(await reverse(mistyped.id)).toMatchObject({reverses: 'bill', credit: '100.00'});
    await billOn('2026-03-31');
    expect((await retailer.get('/ledger')).balance).toBe('200.00');
  });

  test('a payment for a bill that is reversed moves to the oldest due', async () => {
    const retailer = await company.addRetailer();
    const [kept, mistyped] = [
      await company.addBill(retailer, '900'),
      await company.addBill(retailer, '500'),
    ];
    await company.addPayment(retailer, '500', {billId: mistyped.id});
    await reverse(mistyped.id);
    expect(await openOf(retailer)).toEqual([[kept.id, '400.00']]);
  });

  test('reversing a bill while its order is cancelled credits it once', async () => {
    const retailer = await company.addRetailer();
    const order = await company.addOrder(retailer);
    const bill = await company.addBill(retailer, '590', {orderId: order.id});
    const {refusals} = await atOnce(2, turn =>
      turn
        ? reverse(bill.id)
        : company.admin.post(`/orders/${order.id}/status`, {
            status: 'cancelled',
            reason: 'No stock',
          }),
    );
    expect(refusals.filter(({code}) => code !== 'already_reversed')).toEqual([]);
    expect(await retailer.get('/ledger')).toMatchObject({
      balance: '0.00',
      items: [{}, {reversed: true}],
    });
  });
});

describe('credit notes and charges', () => {
  test('a charge is due at once', async () => {
    const retailer = await company.addRetailer();
    await adjust('/charges', retailer, '500', {date: dayFromToday(-1)});
    expect(await adjust('/charges', retailer, '70')).toMatchObject({
      dueDate: dayFromToday(),
      open: '70.00',
    });
    expect(await retailer.get('/ledger')).toMatchObject({balance: '570.00', overdue: '500.00'});
  });

  describe.each(['/credit-notes', '/charges'])('%s', path => {
    test('is posted once, and reversed once, however often it is sent', async () => {
      const retailer = await company.addRetailer();
      const clientId = randomUUID();
      const sent = await atOnce(10, () => adjust(path, retailer, '250', {clientId}));
      expect(sent.refusals).toEqual([]);

      const {answers, refusals} = await atOnce(5, () => reverse(sent.answers[0].refId));
      expect(answers).toHaveLength(1);
      expect(refusals.map(({code}) => code)).toEqual(Array(4).fill('already_reversed'));
      expect(await retailer.get('/ledger')).toMatchObject({balance: '0.00', items: [{}, {}]});
      expect(
        await company.sql('select action from audit_entries where record_id = $1 order by id', [
          sent.answers[0].id,
        ]),
      ).toEqual([{action: 'create'}, {action: 'reverse'}]);
    });

    test('needs an admin, a retailer, a reason and a day that has come', async () => {
      const retailer = await company.addRetailer();
      const refusal = fields => adjust(path, retailer, '10', fields).catch(({code}) => code);
      expect(await refusal({reason: ' '})).toBe('invalid_input');
      expect(await refusal({date: dayFromToday(1)})).toBe('dated_in_future');
      expect(await refusal({retailerId: retailer.salesman.id})).toBe('not_found');
      for (const user of [retailer, retailer.salesman])
        await expect(
          user.post(path, {retailerId: retailer.id, amount: '10', reason: 'Mine'}),
        ).rejects.toMatchObject({status: 403});
    });
  });
});

test('the database refuses to change or delete a ledger entry', async () => {
  await company.addBill(await company.addRetailer(), '100');
  for (const statement of [
    'update ledger_entries set debit_paise = 1',
    'delete from ledger_entries',
  ])
    await expect(company.sql(statement)).rejects.toThrow('never changed');
});
