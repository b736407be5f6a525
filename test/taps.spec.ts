import {addBatch} from '../server/test/support/packs.ts';
import {expect, tab, test} from './support/index.ts';

const button = (page, name) => page.getByRole('button', {name});

/** A tap counts as one only if nothing has to be scrolled for it. */
async function tap(...targets) {
  for (const target of targets) {
    await expect(target).toBeInViewport({ratio: 0.9});
    await target.click();
  }
}

test('a long order is repeated in four taps', async ({company, openAs}) => {
  const retailer = await company.addRetailer();
  const parts = await Promise.all(Array.from({length: 8}, () => company.addPart()));
  const lines = parts.map(({id, unitPrice}) => ({productId: id, qty: 2, unitPrice}));
  const {number, total} = await retailer.post('/orders', {lines});
  const page = await openAs(retailer);

  await tap(
    tab(page, 'Orders'),
    button(page, `Order ${number}`),
    button(page, 'Order again'),
    button(page, 'Place order'),
  );

  await expect.poll(() => retailer.all('/orders')).toMatchObject([{total}, {total}]);
});

test('a pack is scanned without a tap', async ({company, openAs}) => {
  const {codes} = await addBatch(company, {quantity: 1});
  const page = await openAs(await company.addUser('mechanic'), {camera: codes[0]});

  await expect(page.getByText('Genuine')).toBeInViewport();
});

test('a payment is approved in three taps', async ({company, openAs}) => {
  const retailer = await company.addRetailer();
  await retailer.post('/payments', {amount: '4000', mode: 'cash'});
  const page = await openAs(company.admin);

  await tap(
    tab(page, 'Approvals'),
    page.getByRole('radio', {name: 'Payments'}),
    button(page, 'Approve'),
  );

  await expect.poll(() => retailer.all('/payments')).toMatchObject([{status: 'verified'}]);
});
