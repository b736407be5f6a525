import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {atOnce} from './support/client.ts';
import {dayFromToday} from './support/company.ts';
import {testCompany} from './support/test-company.ts';

const company = testCompany();
const cheque = {mode: 'cheque', reference: '004512'};
const pay = (user, fields) => user.post('/payments', {amount: '4000', mode: 'cash', ...fields});
const approve = ({id}) => company.admin.post(`/approvals/payments/${id}`, {decision: 'approve'});
const reject = ({id}, reason = 'Not in the bank statement') =>
  company.admin.post(`/approvals/payments/${id}`, {decision: 'reject', reason});
const bounce = ({id}, fields) =>
  company.admin.post(`/payments/${id}/bounce`, {reason: 'No funds', ...fields});
const toldOf = async ({id}, kind) =>
  (
    await company.sql('select user_id from notifications where record_id = $1 and kind = $2', [
      id,
      kind,
    ])
  )
    .map(row => row.user_id)
    .sort();

describe('recording', () => {
  test('leaves the balance alone until an admin verifies it', async () => {
    const retailer = await company.addRetailer();
    await company.addBill(retailer, '10000');
    const payment = await pay(retailer);
    expect(payment.status).toBe('pending_verification');
    expect(await retailer.get('/ledger')).toMatchObject({
      balance: '10000.00',
      uncredited: [payment],
    });
    expect(await toldOf(payment, 'payment_recorded')).toEqual([company.admin.id]);

    await approve(payment);
    expect(await retailer.get('/ledger')).toMatchObject({balance: '6000.00', uncredited: []});
    expect(await toldOf(payment, 'payment_verified')).toEqual(
      [retailer.salesman.id, retailer.id].sort(),
    );
  });

  test("is open to the shop's salesman, and an admin's is verified at once", async () => {
    const [retailer, stranger] = [await company.addRetailer(), await company.addRetailer()];
    const forShop = {retailerId: retailer.id};
    expect((await pay(retailer.salesman, forShop)).status).toBe('pending_verification');
    const {id, status} = await pay(company.admin, forShop);
    expect(status).toBe('verified');
    for (const outsider of [stranger, stranger.salesman]) {
      await expect(pay(outsider, forShop)).rejects.toMatchObject({status: 404});
      await expect(outsider.get(`/payments/${id}`)).rejects.toMatchObject({status: 404});
    }
  });

  test('needs a reference unless it is cash', async () => {
    await expect(pay(await company.addRetailer(), {mode: 'upi'})).rejects.toMatchObject({
      details: [{field: 'reference', code: 'required'}],
    });
  });

  test('reads amounts as people type them, or says why it cannot', async () => {
    const retailer = await company.addRetailer();
    const outcomes = {
      '4,000': '4000.00',
      '₹ 4000': '4000.00',
      '1,23,456.50': '123456.50',
      '13,75': 'amount_ambiguous',
      '0': 'amount_not_positive',
      '-5': 'amount_not_positive',
      '1.005': 'amount_too_precise',
    };
    for (const [amount, outcome] of Object.entries(outcomes))
      expect(
        await pay(retailer, {amount}).then(
          paid => paid.amount,
          ({details}) => details[0].code,
        ),
      ).toBe(outcome);
  });

  test('makes one record of a clientId, which belongs to its user and its body', async () => {
    const [retailer, other] = [await company.addRetailer(), await company.addRetailer()];
    const clientId = randomUUID();
    const {answers} = await atOnce(50, () => pay(retailer, {clientId}));
    expect(answers).toHaveLength(50);
    expect(await retailer.all('/payments')).toEqual([answers[49]]);
    await expect(pay(retailer, {clientId, amount: '1'})).rejects.toMatchObject({status: 422});
    expect((await pay(other, {clientId})).retailerId).toBe(other.id);
  });
});

describe('a decision', () => {
  test('made twice gives one credit', async () => {
    const retailer = await company.addRetailer();
    const payment = await pay(retailer);
    const {refusals} = await atOnce(2, () => approve(payment));
    expect(refusals).toMatchObject([{code: 'already_decided'}]);
    expect((await retailer.get('/ledger')).balance).toBe('-4000.00');
  });

  test('has one winner when approve races reject', async () => {
    const retailer = await company.addRetailer();
    const payment = await pay(retailer);
    const {answers, refusals} = await atOnce(2, turn => [approve, reject][turn](payment));
    expect(refusals).toMatchObject([{code: 'already_decided'}]);
    expect(await retailer.all('/ledger')).toHaveLength(answers[0].status === 'verified' ? 1 : 0);
  });

  test('on many payments at once leaves the open bills right', async () => {
    const retailer = await company.addRetailer();
    await company.addBill(retailer, '10000');
    const {answers} = await atOnce(8, () => pay(retailer, {amount: '1000'}));
    expect((await atOnce(8, turn => approve(answers[turn]))).refusals).toEqual([]);
    expect(await retailer.all('/ledger/open-items')).toMatchObject([{open: '2000.00'}]);
  });

  test('to reject needs a reason, which the retailer sees', async () => {
    const retailer = await company.addRetailer();
    const payment = await pay(retailer);
    await expect(reject(payment, '')).rejects.toMatchObject({status: 400});
    await reject(payment, 'No such transfer');
    expect(await retailer.get('/ledger')).toMatchObject({
      items: [],
      uncredited: [{status: 'rejected', decisionReason: 'No such transfer'}],
    });
  });
});

describe('a post-dated cheque', () => {
  test("waits for its date, even an admin's", async () => {
    const retailer = await company.addRetailer();
    company.clock.moveTo('2026-03-09T06:00:00Z');
    const payment = await company.addPayment(retailer, '4000', {...cheque, paidOn: '2026-03-10'});
    expect(payment.status).toBe('pending_verification');
    await expect(approve(payment)).rejects.toMatchObject({code: 'cheque_not_due'});

    company.clock.moveTo('2026-03-09T18:35:00Z');
    await approve(payment);
    expect(await retailer.all('/ledger')).toMatchObject([{credit: '4000.00', date: '2026-03-10'}]);
  });

  test('is the only payment that may lie ahead', async () => {
    await expect(pay(await company.addRetailer(), {paidOn: dayFromToday(1)})).rejects.toMatchObject(
      {code: 'paid_in_future'},
    );
  });
});

describe('a likely repeat', () => {
  const earlier = (days, fields) => ({paidOn: dayFromToday(-days), ...fields});

  test.each([
    ['the same amount within three days', earlier(3), {}, true],
    ['cash four days apart', earlier(4), {}, false],
    ['the same cheque a month apart', earlier(30, cheque), {...cheque, reference: '4512'}, true],
    ['another cheque a month apart', earlier(30, cheque), {...cheque, reference: '004513'}, false],
    ['another amount with the same reference', cheque, {...cheque, amount: '4001'}, false],
  ])('%s', async (_name, firstFields, secondFields, flagged) => {
    const retailer = await company.addRetailer();
    const first = await pay(retailer, firstFields);
    await pay(retailer.salesman, {retailerId: retailer.id, ...secondFields});
    const waiting = await company.admin.all('/approvals/payments');
    expect(waiting.filter(({retailerId}) => retailerId === retailer.id)).toMatchObject([
      {likelyRepeatOf: flagged ? first.id : null, recordedByName: retailer.salesman.name},
      {likelyRepeatOf: null},
    ]);
  });

  test('is whichever still waits once its twin is verified, and ends with a rejection', async () => {
    const retailer = await company.addRetailer();
    const [first, second] = [await pay(retailer), await pay(retailer)];
    await approve(second);
    expect((await company.admin.get(`/payments/${first.id}`)).likelyRepeatOf).toBe(second.id);
    await reject(first);
    expect((await company.admin.get(`/payments/${second.id}`)).likelyRepeatOf).toBeNull();
  });
});

describe('taking a payment back', () => {
  test('a bounced cheque with its charge makes four rows, and is not money received', async () => {
    const retailer = await company.addRetailer();
    await company.addBill(retailer, '10000');
    const payment = await approve(await pay(retailer, cheque));
    const {answers, refusals} = await atOnce(2, () => bounce(payment, {charge: '500'}));

    expect(answers).toMatchObject([
      {status: 'rejected', bounced: true, decisionReason: 'No funds'},
    ]);
    expect(refusals).toMatchObject([{code: 'payment_not_verified'}]);
    expect(await retailer.get('/ledger')).toMatchObject({
      balance: '10500.00',
      uncredited: [],
      items: [
        {type: 'charge', balance: '10500.00', open: '500.00'},
        {type: 'reversal', balance: '10000.00', bounced: true},
        {type: 'payment', balance: '6000.00', reversed: true},
        {type: 'bill', balance: '10000.00', open: '10000.00'},
      ],
    });
    expect(await retailer.all('/payments', {status: 'verified'})).toEqual([]);
    expect(await toldOf(payment, 'payment_bounced')).toEqual(
      [retailer.salesman.id, retailer.id].sort(),
    );
  });

  test('a mistyped office payment is reversed without being called a bounce', async () => {
    const retailer = await company.addRetailer();
    const {id} = await company.addPayment(retailer, '40000');
    await company.admin.post('/reversals', {refId: id, reason: 'One zero too many'});
    expect(await retailer.get(`/payments/${id}`)).toMatchObject({
      status: 'rejected',
      bounced: false,
    });
    expect((await retailer.get('/ledger')).balance).toBe('0.00');
  });

  test('a pending payment cannot bounce', async () => {
    await expect(bounce(await pay(await company.addRetailer()))).rejects.toMatchObject({
      code: 'payment_not_verified',
    });
  });
});
