import {randomBytes, randomUUID} from 'node:crypto';
import {formatPackCode, packCodeFrom} from '@brakeline/contract';
import {describe, expect, test} from 'vitest';
import {atOnce} from './support/client.ts';
import {dayFromToday} from './support/company.ts';
import {addBatch, scan, setBatchStatus} from './support/packs.ts';
import {testCompany} from './support/test-company.ts';

const company = testCompany();
const addMechanic = fields => company.addUser('mechanic', fields);
const balanceOf = async mechanic => (await mechanic.get('/points')).balance;
const limitReached = {status: 422, code: 'scan_limit_reached'};

describe('results', () => {
  test('the first scan is genuine, and later ones say when and whether by you', async () => {
    const [first, second] = [await addMechanic(), await addMechanic()];
    const {codes, part} = await addBatch(company, {points: 20});

    const genuine = await scan(first, codes[0]);
    expect(genuine).toMatchObject({
      result: 'genuine',
      points: 20,
      numberInDay: 1,
      product: {partNumber: part.partNumber, vehicleFit: 'Alto'},
    });
    const duplicate = {result: 'duplicate', points: 0, firstScannedAt: genuine.scannedAt};
    expect(await scan(first, codes[0])).toMatchObject({...duplicate, firstScannedByYou: true});
    const others = await scan(second, codes[0]);
    expect(others).toMatchObject({...duplicate, firstScannedByYou: false});
    expect(JSON.stringify([others, await second.all('/scans')])).not.toContain(first.id);
    expect([await balanceOf(first), await balanceOf(second)]).toEqual([20, 0]);
  });

  test('case, spaces, dashes and look-alike letters do not matter', async () => {
    const {codes} = await addBatch(company, {quantity: 300});
    const code = codes.find(each => each.includes('0') && each.includes('1'));
    const typed = ` ${formatPackCode(code).replaceAll('0', 'O').replaceAll('1', 'L')} `;

    expect(await scan(await addMechanic(), typed.toLowerCase())).toMatchObject({
      result: 'genuine',
      code,
    });
  });

  test.each([
    ['a code that was never issued', packCodeFrom(randomBytes(15))],
    ['a payment address', 'upi://pay?pa=shop@bank'],
    ['the longest QR text', randomBytes(5316).toString('base64')],
    ['NUL characters', 'A\0B\0'],
    ['half an emoji', `${'x'.repeat(199)}😀\ud83d`],
    ['Hindi with a direction mark', '\u202eब्रेक पैड'],
    ['blanks', '  \n'],
    ['SQL', "'; drop table scans; --"],
  ])('%s is invalid, and the same when sent again', async (_name, text) => {
    const mechanic = await addMechanic();
    const fields = {clientId: randomUUID(), scannedAt: '2026-05-01T10:00:00+05:30'};

    const answer = await scan(mechanic, text, fields);
    expect(answer).toMatchObject({result: 'invalid', recalled: false, points: 0, product: null});
    expect(await scan(mechanic, text, fields)).toEqual(answer);
  });

  test("an inactive batch's codes are invalid, and stay unclaimed until it is released", async () => {
    const mechanic = await addMechanic();
    const batch = await addBatch(company, {quantity: 2, active: false, points: 5});
    const invalid = {result: 'invalid', recalled: false, product: null};

    expect(await scan(mechanic, batch.codes[0])).toMatchObject(invalid);
    await setBatchStatus(company, batch, 'active');
    expect(await scan(mechanic, batch.codes[0])).toMatchObject({result: 'genuine', points: 5});
    await setBatchStatus(company, batch, 'inactive');
    for (const code of batch.codes) expect(await scan(mechanic, code)).toMatchObject(invalid);
  });

  test("a recalled batch's codes are invalid with that reason, claimed or not", async () => {
    const mechanic = await addMechanic();
    const batch = await addBatch(company, {quantity: 2, points: 5});
    await scan(mechanic, batch.codes[0]);
    await setBatchStatus(company, batch, 'recalled');

    for (const code of batch.codes) {
      expect(await scan(mechanic, code)).toMatchObject({
        result: 'invalid',
        recalled: true,
        product: {id: batch.productId},
      });
    }
    expect((await mechanic.all('/scans')).at(-1)).toMatchObject({
      result: 'genuine',
      batchRecalled: true,
    });
    expect(await balanceOf(mechanic)).toBe(5);
  });

  test('100 mechanics on one code give one Genuine', {timeout: 120_000}, async () => {
    const {answers: mechanics} = await atOnce(100, () => addMechanic());
    const {codes} = await addBatch(company, {points: 20});

    const {answers} = await atOnce(100, index => scan(mechanics[index], codes[0]));
    expect(answers.filter(({result}) => result === 'genuine')).toHaveLength(1);
    expect(answers.filter(({result}) => result === 'duplicate')).toHaveLength(99);
    expect((await Promise.all(mechanics.map(balanceOf))).filter(Boolean)).toEqual([20]);
  });

  test('one clientId 50 times at once is one scan, paid once', async () => {
    const mechanic = await addMechanic();
    const {codes} = await addBatch(company, {quantity: 2, points: 20});
    const clientId = randomUUID();

    const {answers} = await atOnce(50, () => scan(mechanic, codes[0], {clientId}));
    expect(answers).toEqual(Array(50).fill({...answers[0], result: 'genuine'}));
    expect(await balanceOf(mechanic)).toBe(20);
    await expect(scan(mechanic, codes[1], {clientId})).rejects.toMatchObject({status: 422});
  });
});

test("points follow the part's latest rule, else the default, on the day of arrival", async () => {
  const mechanic = await addMechanic();
  const {codes, productId} = await addBatch(company, {quantity: 5});
  const addRule = (pointsPerScan, validFrom, validTo, fields) =>
    company.admin.post('/reward-rules', {
      role: 'mechanic',
      pointsPerScan,
      validFrom,
      validTo,
      ...fields,
    });
  await addRule(5, '2021-01-01', '2021-12-31');
  await addRule(30, '2021-03-01', '2021-03-31', {productId});
  await addRule(20, '2021-02-01', '2021-06-30', {productId});
  const pointsAt = async instant => {
    company.clock.moveTo(instant);
    const answer = await scan(mechanic, codes.pop(), {scannedAt: '2021-03-15T06:00:00Z'});
    expect(answer.result).toBe('genuine');
    return answer.points;
  };

  expect(await pointsAt('2021-01-31T18:25:00Z')).toBe(5);
  expect(await pointsAt('2021-01-31T18:35:00Z')).toBe(20);
  expect(await pointsAt('2021-03-31T12:00:00Z')).toBe(30);
  expect(await pointsAt('2021-07-01T12:00:00Z')).toBe(5);
  expect(await pointsAt('2022-01-01T12:00:00Z')).toBe(0);
});

describe('the daily limit', {timeout: 60_000}, () => {
  test('200 scans at once admit exactly 50, and leave the other codes unclaimed', async () => {
    const mechanic = await addMechanic();
    const batch = await addBatch(company, {quantity: 200, points: 2});
    company.clock.moveTo('2026-06-01T06:00:00Z');

    const {answers, refusals} = await atOnce(200, index => scan(mechanic, batch.codes[index]));
    expect(new Set(answers.map(({numberInDay}) => numberInDay)).size).toBe(50);
    expect(refusals).toMatchObject(Array(150).fill(limitReached));
    expect(await balanceOf(mechanic)).toBe(100);
    expect(
      await company.sql('select from qr_codes where scanned_by = $1', [mechanic.id]),
    ).toHaveLength(50);
  });

  test('every result counts, and a replay gets its first answer even at the limit', async () => {
    const mechanic = await addMechanic();
    const {codes} = await addBatch(company, {quantity: 2});
    company.clock.moveTo('2026-06-01T06:00:00Z');
    const first = await scan(mechanic, codes[0]);
    await atOnce(49, index => scan(mechanic, index % 2 ? codes[0] : 'no code'));

    await expect(scan(mechanic, codes[1])).rejects.toMatchObject(limitReached);
    expect(await scan(mechanic, codes[0], {clientId: first.clientId})).toEqual(first);
    expect(await mechanic.get('/scans/today')).toEqual({
      day: '2026-06-01',
      count: 50,
      endsAt: '2026-06-01T18:30:00.000Z',
    });
  });

  test('40 queued yesterday and 30 today are 50 today and 20 tomorrow', async () => {
    const mechanic = await addMechanic();
    const {codes} = await addBatch(company, {quantity: 70, points: 1});
    const queue = codes.map((code, index) => ({
      code,
      clientId: randomUUID(),
      scannedAt: index < 40 ? '2026-05-31T09:00:00Z' : '2026-06-01T09:00:00Z',
    }));
    const sendAll = () => atOnce(70, index => mechanic.post('/scans', queue[index]));

    company.clock.moveTo('2026-06-01T18:00:00Z');
    expect((await sendAll()).refusals).toMatchObject(Array(20).fill(limitReached));
    company.clock.moveTo('2026-06-01T18:31:00Z');
    expect((await sendAll()).refusals).toEqual([]);
    expect(await mechanic.get('/scans/today')).toMatchObject({day: '2026-06-02', count: 20});
    expect(await balanceOf(mechanic)).toBe(70);
  });
});

describe('the list', () => {
  test('gives a mechanic his own scans, newest first, and finds them by part or code', async () => {
    const [mechanic, other] = [await addMechanic(), await addMechanic()];
    const part = await company.addPart({vehicleFit: 'Bolero'});
    const {codes} = await addBatch(company, {part, quantity: 3});
    for (const code of [codes[0], codes[1], 'unknown']) await scan(mechanic, code);
    await scan(other, codes[2]);
    const codesOf = async query => (await mechanic.all('/scans', query)).map(({code}) => code);

    expect(await codesOf({limit: 2})).toEqual(['unknown', codes[1], codes[0]]);
    expect(await codesOf({q: 'bolero pad'})).toEqual([codes[1], codes[0]]);
    expect(await codesOf({q: formatPackCode(codes[0])})).toEqual([codes[0]]);
    expect(await codesOf({mechanicId: other.id})).toEqual([]);
  });

  test('lets an admin filter, and a scan keeps the region that it had', async () => {
    const region = await company.addRegion();
    const mechanic = await addMechanic({regionId: region.id});
    const batch = await addBatch(company);
    for (const code of [batch.codes[0], batch.codes[0], 'unknown']) await scan(mechanic, code);
    await company.admin.patch(`/users/${mechanic.id}`, {regionId: company.region.id});
    const resultsOf = async query =>
      (await company.admin.all('/scans', {regionId: region.id, ...query})).map(each => each.result);

    expect(await resultsOf({to: dayFromToday()})).toEqual(['invalid', 'duplicate', 'genuine']);
    expect(await resultsOf({batchId: batch.id})).toEqual(['duplicate', 'genuine']);
    expect(await resultsOf({q: batch.codes[0], result: 'genuine'})).toEqual(['genuine']);
    expect(await resultsOf({from: dayFromToday(1)})).toEqual([]);
  });

  test('is closed to retailers and salesmen, and only mechanics scan', async () => {
    const retailer = await company.addRetailer();
    for (const user of [retailer, retailer.salesman])
      await expect(user.get('/scans')).rejects.toMatchObject({status: 403});
    for (const user of [retailer, retailer.salesman, company.admin])
      await expect(scan(user, 'code')).rejects.toMatchObject({status: 403});
  });
});
