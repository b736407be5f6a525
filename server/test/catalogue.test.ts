import {expect, test} from 'vitest';
import {atOnce} from './support/client.ts';
import {testCompany} from './support/test-company.ts';

const company = testCompany();
const partNumbers = items => items.map(({partNumber}) => partNumber);

async function shopInNewRegion() {
  const {id: regionId} = await company.addRegion();
  return {regionId, retailer: await company.addRetailer({regionId})};
}

test("a retailer sees the region's price, and no part that lacks one", async () => {
  const {regionId, retailer} = await shopInNewRegion();
  const part = await company.addPart({unitPrice: '500'});
  await company.addPart();
  await company.admin.put('/prices', {
    productId: part.id,
    regionId,
    unitPrice: '₹1,175',
    mrp: '1650',
  });

  const expected = [{id: part.id, unitPrice: '1175.00', mrp: '1650.00'}];
  expect(await retailer.all('/catalogue')).toMatchObject(expected);
  expect(await retailer.salesman.all('/catalogue', {retailerId: retailer.id})).toMatchObject(
    expected,
  );
  const stranger = await company.addRetailer();
  await expect(stranger.get('/catalogue', {retailerId: retailer.id})).rejects.toMatchObject({
    status: 404,
  });
});

test('search ignores case, spaces, dashes and word order, and takes wildcards literally', async () => {
  const {regionId, retailer} = await shopInNewRegion();
  await company.addPart({regionId, partNumber: 'DP-1042', vehicleFit: 'Swift, Dzire'});
  await company.addPart({
    regionId,
    partNumber: 'BS-2210',
    name: 'ब्रेक शू सेट',
    category: 'Shoes',
    vehicleFit: 'Swift',
  });
  const search = async query => partNumbers(await retailer.all('/catalogue', query));

  for (const q of ['dp1042', 'DP-1042', 'dp 1042', 'swift pad', 'PAD  swift'])
    expect(await search({q})).toEqual(['DP-1042']);
  expect(await search({q: 'शू'})).toEqual(['BS-2210']);
  expect(await search({category: 'shoes'})).toEqual(['BS-2210']);
  for (const q of ['%', '_', '\\', "' or 1=1 --"]) expect(await search({q})).toEqual([]);
});

test('pages hold every part once, and a bad cursor or limit is refused', async () => {
  const {regionId, retailer} = await shopInNewRegion();
  const numbers = ['A1', 'A2', 'A3', 'A4', 'A5'];
  for (const partNumber of numbers.toReversed()) await company.addPart({regionId, partNumber});

  expect(partNumbers(await retailer.all('/catalogue', {limit: 2}))).toEqual(numbers);
  expect((await retailer.get('/catalogue', {limit: 5})).nextCursor).toBeNull();
  await expect(retailer.get('/orders', {cursor: 'nonsense'})).rejects.toMatchObject({
    code: 'bad_cursor',
  });
  await expect(retailer.get('/catalogue', {limit: 201})).rejects.toMatchObject({
    body: {message: 'limit: Enter 200 or less.'},
  });
});

test("the version changes with the region's catalogue, and only then", async () => {
  const {regionId, retailer} = await shopInNewRegion();
  const [kept, withdrawn, unpriced] = [
    await company.addPart({regionId}),
    await company.addPart({regionId}),
    await company.addPart({regionId}),
  ];
  const changesVersion = async change => {
    const before = await retailer.get('/catalogue/version');
    await change();
    return (await retailer.get('/catalogue/version')).version !== before.version;
  };

  expect(await changesVersion(() => company.addPart())).toBe(false);
  expect(await changesVersion(() => company.admin.put('/prices', {...kept, unitPrice: '1'}))).toBe(
    true,
  );
  expect(
    await changesVersion(() => company.admin.patch(`/products/${withdrawn.id}`, {active: false})),
  ).toBe(true);
  expect(
    await changesVersion(() => company.admin.delete('/prices', {productId: unpriced.id, regionId})),
  ).toBe(true);
  expect(await retailer.all('/catalogue')).toMatchObject([{id: kept.id, unitPrice: '1.00'}]);
});

test('part numbers and region names are unique whatever their case', async () => {
  expect((await company.addPart({partNumber: '0446-ab'})).partNumber).toBe('0446-ab');
  await expect(company.addPart({partNumber: ' 0446-AB'})).rejects.toMatchObject({
    status: 409,
    code: 'part_number_in_use',
  });
  await expect(company.addRegion({name: 'CENTRAL'})).rejects.toMatchObject({
    code: 'region_name_in_use',
  });
});

test('a unit price above the MRP is refused', async () => {
  await expect(company.addPart({unitPrice: '100.01', mrp: '100'})).rejects.toMatchObject({
    details: [{field: 'unitPrice', code: 'price_above_mrp'}],
  });
});

test('a deactivated region takes no new users', async () => {
  const {id} = await company.addRegion();
  await company.admin.patch(`/regions/${id}`, {active: false});
  await expect(company.addAccount('mechanic', {regionId: id})).rejects.toMatchObject({
    code: 'region_inactive',
  });
});

test('parts and prices that are changed at once do not deadlock', async () => {
  const {answers: regions} = await atOnce(6, () => company.addRegion());
  const {answers: parts} = await atOnce(7, () => company.addPart());
  const {refusals} = await atOnce(120, index => {
    const {id: productId} = parts[index % parts.length];
    const {id: regionId} = regions[index % regions.length];
    return index % 5 < 2
      ? company.admin.patch(`/products/${productId}`, {name: `Pad ${index}`})
      : company.admin.put('/prices', {productId, regionId, unitPrice: '1.00', mrp: '2.00'});
  });
  expect(refusals).toEqual([]);
});
