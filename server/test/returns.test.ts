import {beforeAll, expect, test} from 'vitest';
import {atOnce} from './support/client.ts';
import {addRule} from './support/rewards.ts';
import {testCompany} from './support/test-company.ts';

const company = testCompany();
const giveBack = ({id: orderId, retailerId}, returnedValue, fields) =>
  company.admin.post('/credit-notes', {
    retailerId,
    orderId,
    returnedValue,
    amount: '236',
    reason: 'Damaged',
    ...fields,
  });

async function deliverSeven() {
  const retailer = await company.addRetailer();
  const order = await company.addOrder(retailer, {unitPrice: '100', qty: 7, status: 'delivered'});
  const figures = async () => ({
    balance: (await retailer.get('/ledger')).balance,
    points: (await retailer.get('/points')).balance,
    commission: (
      await company.admin.all('/commissions', {salesmanId: retailer.salesman.id})
    ).reduce((sum, {amount}) => sum + Number(amount), 0),
  });
  return {retailer, order, figures};
}

beforeAll(async () => {
  await company.admin.put('/commission-rates', {rate: 4});
  await addRule(company, {role: 'retailer', pointsPerOrderValue: 1});
});

test('a return shrinks commission and points, though the salesman has left', async () => {
  const {retailer, order, figures} = await deliverSeven();
  await company.admin.patch(`/users/${retailer.salesman.id}`, {status: 'suspended'});
  expect(await giveBack(order, '200')).toMatchObject({
    orderNumber: order.number,
    returnedValue: '200.00',
  });
  expect(await figures()).toEqual({balance: '-236.00', commission: 20, points: 5});
});

test('reversing a return restores both, and frees its value', async () => {
  const {order, figures} = await deliverSeven();
  const {refId} = await giveBack(order, '700');
  await company.admin.post('/reversals', {refId, reason: 'Wrong order'});
  expect(await figures()).toEqual({balance: '0.00', commission: 28, points: 7});
  await giveBack(order, '700');
  expect(await figures()).toEqual({balance: '-236.00', commission: 0, points: 0});
});

test("returns made at once never pass the order's total", async () => {
  const {order, figures} = await deliverSeven();
  const {refusals} = await atOnce(4, () => giveBack(order, '200'));
  expect(refusals).toMatchObject([{code: 'return_too_big', details: {left: '₹100'}}]);
  expect(await figures()).toEqual({balance: '-708.00', commission: 4, points: 1});
});

test("a return needs its value, and the retailer's own delivered order", async () => {
  const {retailer, order} = await deliverSeven();
  const onItsWay = await company.addOrder(retailer, {status: 'dispatched'});
  const other = await company.addRetailer();
  await expect(giveBack(onItsWay, '100')).rejects.toMatchObject({code: 'return_not_delivered'});
  await expect(giveBack(order, '100', {retailerId: other.id})).rejects.toMatchObject({status: 404});
  await expect(giveBack(order)).rejects.toMatchObject({details: [{field: 'returnedValue'}]});
  await expect(giveBack(order, '100', {orderId: null})).rejects.toMatchObject({
    details: [{field: 'orderId'}],
  });
});
