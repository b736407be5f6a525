import {expect, test} from 'vitest';
import {dayFromToday} from './support/company.ts';
import {addBatch, scan, setBatchStatus} from './support/packs.ts';
import {testCompany} from './support/test-company.ts';

const company = testCompany();
const addMechanic = region => company.addUser('mechanic', region && {regionId: region.id});
const watch = (list, query) => company.admin.all(`/counterfeits/${list}`, {limit: 1, ...query});

test('a code counts once for each mechanic who saw it, and not for one who saw it twice', async () => {
  const [a, b, c] = [await addMechanic(), await addMechanic(), await addMechanic()];
  const {codes, number, partNumber} = await addBatch(company, {quantity: 3});
  for (const mechanic of [a, a]) await scan(mechanic, codes[0]);
  for (const mechanic of [a, b]) await scan(mechanic, codes[1]);
  for (const mechanic of [a, a, b, b, c]) await scan(mechanic, codes[2]);

  expect(await watch('codes')).toMatchObject([
    {code: codes[2], mechanics: 3, batchNumber: number, partNumber, lastSeenOn: dayFromToday()},
    {code: codes[1], mechanics: 2},
  ]);
  expect(await company.admin.all('/scans', {q: codes[2]})).toHaveLength(5);
  expect(await watch('codes', {to: dayFromToday(-1)})).toEqual([]);
});

test('unrecognised scans are counted by region, without recalled packs', async () => {
  const [north, south] = [await company.addRegion(), await company.addRegion()];
  const [a, b, c] = [await addMechanic(north), await addMechanic(north), await addMechanic(south)];
  const recalled = await addBatch(company);
  await setBatchStatus(company, recalled, 'recalled');
  for (const mechanic of [a, a, b, c]) await scan(mechanic, 'a copied label');
  await scan(c, recalled.codes[0]);

  expect(await watch('regions')).toMatchObject([
    {regionName: north.name, scans: 3, mechanics: 2},
    {regionName: south.name, scans: 1, mechanics: 1},
  ]);
  expect(
    await company.admin.all('/scans', {regionId: south.id, result: 'unrecognised'}),
  ).toHaveLength(1);
});

test('complaints are counted by the batch of their scan', async () => {
  const mechanic = await addMechanic();
  const [noisy, quiet] = [await addBatch(company, {quantity: 3}), await addBatch(company)];
  await scan(mechanic, noisy.codes[2]);
  for (const code of [quiet.codes[0], noisy.codes[0], noisy.codes[1], 'no batch']) {
    await mechanic.post('/claims', {
      kind: 'product_issue',
      scanId: (await scan(mechanic, code)).id,
      description: 'The pads squeal',
      photoUrls: [],
    });
  }

  expect(await watch('batches')).toMatchObject([
    {batchId: noisy.id, complaints: 2},
    {batchId: quiet.id, complaints: 1},
  ]);
  expect(await company.admin.all('/scans', {batchId: noisy.id, reported: true})).toHaveLength(2);
  await expect(mechanic.get('/counterfeits/batches')).rejects.toMatchObject({status: 403});
});
