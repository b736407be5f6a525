import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {atOnce} from './support/client.ts';
import {testCompany} from './support/test-company.ts';

const company = testCompany();
const line = ({id, unitPrice}, qty = 1) => ({productId: id, qty, unitPrice});
const move = (user, order, status, fields) =>
  user.post(`/orders/${order.id}/status`, {status, ...fields});

describe('placing', () => {
  test('shows the order to the retailer and the salesman, and to no other shop', async () => {
    const [retailer, stranger] = [await company.addRetailer(), await company.addRetailer()];
    const order = await company.addOrder(retailer, {unitPrice: '640.50', qty: 4});

    expect(order).toMatchObject({
      status: 'placed',
      total: '2562.00',
      salesmanId: retailer.salesman.id,
    });
    expect(await retailer.all('/orders')).toEqual([order]);
    expect(await retailer.salesman.all('/orders')).toEqual([order]);
    for (const outsider of [stranger, stranger.salesman]) {
      await expect(outsider.get(`/orders/${order.id}`)).rejects.toMatchObject({status: 404});
      await expect(move(outsider, order, 'cancelled')).rejects.toMatchObject({status: 404});
    }
  });

  test('a salesman books for his own retailers only', async () => {
    const [retailer, stranger] = [await company.addRetailer(), await company.addRetailer()];
    const lines = [line(await company.addPart())];
    const {salesman} = retailer;

    expect(await salesman.post('/orders', {retailerId: retailer.id, lines})).toMatchObject({
      retailerId: retailer.id,
      bookedBy: salesman.id,
    });
    await expect(salesman.post('/orders', {retailerId: stranger.id, lines})).rejects.toMatchObject({
      status: 404,
    });
    await expect(retailer.post('/orders', {retailerId: stranger.id, lines})).rejects.toMatchObject({
      status: 404,
    });
    await expect(salesman.post('/orders', {lines})).rejects.toMatchObject({
      code: 'retailer_required',
    });
  });

  test('needs a salesman, and a suspended one counts as none', async () => {
    const unassigned = await company.addUser('retailer');
    const orphaned = await company.addRetailer();
    await company.admin.patch(`/users/${orphaned.salesman.id}`, {status: 'suspended'});

    for (const retailer of [unassigned, orphaned]) {
      await expect(company.addOrder(retailer)).rejects.toMatchObject({code: 'no_salesman'});
      expect((await retailer.get('/me')).salesman).toBeNull();
    }
  });

  test('4 × 500 with the price now 550 is refused, then confirmed at 2,200', async () => {
    const retailer = await company.addRetailer();
    const part = await company.addPart({unitPrice: '500'});
    await company.admin.put('/prices', {...part, unitPrice: '550', mrp: '700'});

    const refusal = await retailer.post('/orders', {lines: [line(part, 4)]}).catch(error => error);
    expect(refusal).toMatchObject({
      code: 'price_changed',
      details: [{productId: part.id, unitPrice: '550.00'}],
    });
    const order = await retailer.post('/orders', {lines: [{...refusal.details[0], qty: 4}]});
    expect(order.total).toBe('2200.00');

    await company.admin.put('/prices', {...part, unitPrice: '600', mrp: '700'});
    expect((await retailer.get(`/orders/${order.id}`)).lines).toMatchObject([
      {qty: 4, unitPrice: '550.00'},
    ]);
  });

  test('names a part or price that was withdrawn meanwhile', async () => {
    const retailer = await company.addRetailer();
    const parts = [await company.addPart(), await company.addPart(), await company.addPart()];
    await company.admin.patch(`/products/${parts[0].id}`, {active: false});
    await company.admin.delete('/prices', {productId: parts[1].id, regionId: company.region.id});

    await expect(
      retailer.post('/orders', {lines: parts.map(part => line(part))}),
    ).rejects.toMatchObject({
      code: 'price_changed',
      details: parts.slice(0, 2).map(({partNumber}) => ({partNumber, unitPrice: null})),
    });
  });

  test.each([
    ['too_many', Array.from({length: 501}, () => ({qty: 1}))],
    ['too_few', []],
    ['too_big', [{qty: 100_001}]],
    ['too_small', [{qty: 0}]],
    ['not_whole', [{qty: 1.5}]],
    ['amount_too_big', [{qty: 100_000, unitPrice: '100000'}]],
  ])('refuses lines that are %s', async (code, lines) => {
    const body = {
      lines: lines.map(fields => ({productId: randomUUID(), unitPrice: '1', ...fields})),
    };
    await expect(company.admin.post('/orders', body)).rejects.toMatchObject({
      status: 400,
      details: [{code}],
    });
  });
});

describe('a clientId', () => {
  test('sent 50 times at once gives 50 successes and one order', async () => {
    const retailer = await company.addRetailer();
    const body = {clientId: randomUUID(), lines: [line(await company.addPart())]};

    const {answers} = await atOnce(50, () => retailer.post('/orders', body));
    const stored = await retailer.all('/orders');
    expect(stored).toHaveLength(1);
    expect(answers).toEqual(Array(50).fill(stored[0]));
  });

  test('is refused with another body, and unrelated from another user', async () => {
    const [retailer, other] = [await company.addRetailer(), await company.addRetailer()];
    const part = await company.addPart();
    const body = {clientId: randomUUID(), lines: [line(part)]};
    const first = await retailer.post('/orders', body);

    await expect(retailer.post('/orders', {...body, lines: [line(part, 2)]})).rejects.toMatchObject(
      {status: 422, code: 'client_id_reused'},
    );
    await expect(
      retailer.post('/payments', {...body, amount: '1', mode: 'cash'}),
    ).rejects.toMatchObject({code: 'client_id_reused'});
    expect((await other.post('/orders', body)).id).not.toBe(first.id);
  });

  test('gives the stored order after a price change, and stays free after a refusal', async () => {
    const retailer = await company.addRetailer();
    const part = await company.addPart();
    const body = {clientId: randomUUID(), lines: [line(part)]};
    await expect(
      retailer.post('/orders', {...body, lines: [line({...part, unitPrice: '1'})]}),
    ).rejects.toMatchObject({code: 'price_changed'});

    const order = await retailer.post('/orders', body);
    await company.admin.put('/prices', {...part, unitPrice: '450'});
    expect(await retailer.post('/orders', body)).toEqual(order);
  });
});

describe('moving an order', () => {
  test('writes a history row per step and keeps the dispatch', async () => {
    const retailer = await company.addRetailer();
    const {id} = await company.addOrder(retailer, {status: 'delivered'});

    expect(await retailer.get(`/orders/${id}`)).toMatchObject({
      salesmanName: retailer.salesman.name,
      history: [
        {status: 'placed', byRole: 'retailer'},
        {status: 'confirmed'},
        {status: 'dispatched'},
        {status: 'delivered'},
      ],
      dispatch: {carrier: 'Deccan Roadways', trackingNo: 'LR 1'},
    });
  });

  test.each([
    ['placed', 'dispatched'],
    ['placed', 'delivered'],
    ['confirmed', 'confirmed'],
    ['dispatched', 'cancelled'],
    ['delivered', 'cancelled'],
  ])('from %s to %s is refused', async (status, next) => {
    const order = await company.addOrder(await company.addRetailer(), {status});
    await expect(move(company.admin, order, next, {carrier: 'Van'})).rejects.toMatchObject({
      code: 'order_move_refused',
    });
  });

  test('a retailer or salesman may only cancel, and only while it is placed', async () => {
    const retailer = await company.addRetailer();
    for (const user of [retailer, retailer.salesman]) {
      const placed = await company.addOrder(retailer);
      await expect(move(user, placed, 'confirmed')).rejects.toMatchObject({status: 403});
      expect((await move(user, placed, 'cancelled')).status).toBe('cancelled');

      const confirmed = await company.addOrder(retailer, {status: 'confirmed'});
      await expect(move(user, confirmed, 'cancelled')).rejects.toMatchObject({status: 403});
      expect((await move(company.admin, confirmed, 'cancelled')).status).toBe('cancelled');
    }
  });

  test('of a confirmation and a cancellation at once, one wins', async () => {
    const retailer = await company.addRetailer();
    for (let round = 0; round < 10; round++) {
      const order = await company.addOrder(retailer);
      const {answers} = await atOnce(2, index =>
        index ? move(retailer, order, 'cancelled') : move(company.admin, order, 'confirmed'),
      );
      expect(answers).toHaveLength(1);
      expect((await retailer.get(`/orders/${order.id}`)).history).toHaveLength(2);
    }
  });

  test('an admin may lower quantities when confirming, and the history shows it', async () => {
    const part = await company.addPart({unitPrice: '100'});
    const order = await company.addOrder(await company.addRetailer(), {part, qty: 10});
    const confirm = qty =>
      move(company.admin, order, 'confirmed', {lines: [{productId: part.id, qty}]});

    await expect(confirm(11)).rejects.toMatchObject({code: 'cut_invalid'});
    await expect(confirm(0)).rejects.toMatchObject({code: 'cut_invalid'});
    expect(await confirm(7)).toMatchObject({
      total: '700.00',
      lines: [{qty: 7, orderedQty: 10}],
      history: [{total: '1000.00'}, {total: '700.00'}],
    });
  });

  test('only an admin cancels a billed order, which reverses its bills', async () => {
    const retailer = await company.addRetailer();
    const order = await company.addOrder(retailer);
    await company.addBill(retailer, '400', {orderId: order.id});
    await company.addBill(retailer, '190', {orderId: order.id});

    await expect(move(retailer, order, 'cancelled')).rejects.toMatchObject({status: 403});
    expect(await move(company.admin, order, 'cancelled')).toMatchObject({
      billed: false,
      bills: [{reversed: true}, {reversed: true}],
    });
    const ledger = await retailer.get('/ledger');
    expect([ledger.balance, ledger.items.length]).toEqual(['0.00', 4]);
    await expect(company.addBill(retailer, '1', {orderId: order.id})).rejects.toMatchObject({
      code: 'order_cancelled',
    });
  });

  test('a bill racing a cancellation never stays on a cancelled order', async () => {
    const retailer = await company.addRetailer();
    for (let round = 0; round < 10; round++) {
      const order = await company.addOrder(retailer);
      await atOnce(2, index =>
        index
          ? move(retailer, order, 'cancelled')
          : company.addBill(retailer, '1', {orderId: order.id}),
      );
      const {status, billed} = await retailer.get(`/orders/${order.id}`);
      expect(billed).toBe(status === 'placed');
    }
  });
});

test('the list filters by number, shop, status and company day', async () => {
  const retailer = await company.addRetailer({shopName: 'Kaveri Spares'});
  company.clock.moveTo('2026-01-31T18:25:00Z');
  const january = await company.addOrder(retailer, {status: 'confirmed'});
  company.clock.moveTo('2026-01-31T18:35:00Z');
  const february = await company.addOrder(retailer);
  const numbers = async query =>
    (await company.admin.all('/orders', query)).map(({number}) => number);

  expect(await numbers({q: 'spares kaveri', limit: 1})).toEqual([february.number, january.number]);
  expect(await numbers({q: `#${january.number}`})).toEqual([january.number]);
  expect(await numbers({retailerId: retailer.id, status: 'placed'})).toEqual([february.number]);
  expect(await numbers({from: '2026-02-01', to: '2026-02-01'})).toEqual([february.number]);
});
