import {execFileSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {formatPackCode, readPackCode} from '@brakeline/contract';
import {describe, expect, test} from 'vitest';
import {createLocalServer} from '../../dev/server/local-server.ts';
import {atOnce} from './support/client.ts';
import {addBatch, downloadCodes, scan, setBatchStatus} from './support/packs.ts';
import {readLabel} from './support/read-label.ts';
import {testCompany} from './support/test-company.ts';

const company = testCompany();
const create = async (quantity, fields) =>
  company.admin.post('/qr-batches', {productId: (await company.addPart()).id, quantity, ...fields});
const detailOf = batch => company.admin.get(`/qr-batches/${batch.id}`);
const untilMade = batch =>
  expect.poll(() => detailOf(batch), {timeout: 20_000}).toMatchObject({generated: batch.quantity});
const noticesOf = batch =>
  company.sql('select user_id as id, kind, label from notifications where record_id = $1', [
    batch.id,
  ]);
const sortedIds = records => records.map(({id}) => id).sort();

describe('making codes', {timeout: 60_000}, () => {
  test('downloads asked for at once each hold every code', async () => {
    const batch = await create(12_001);
    const {answers} = await atOnce(3, () => downloadCodes(company.admin, batch));

    const [first, ...others] = answers.map(rows => rows.map(({code}) => code));
    expect(new Set(first.filter(readPackCode)).size).toBe(12_001);
    expect(others).toEqual([first, first]);
  });

  test('a batch that was interrupted is finished by the next server to start', async () => {
    const batch = await create(6000);
    await untilMade(batch);
    await company.sql('delete from qr_codes where batch_id = $1 and serial > 2500', [batch.id]);
    await company.sql('update qr_batches set generated = 2500 where id = $1', [batch.id]);
    const madeBefore = await downloadCodes(company.admin, batch, {last: 2500});
    await company.sql(`
      select add_job('make_codes', '{"id": "${batch.id}"}');
      update graphile_worker._private_jobs set locked_by = 'a killed server', locked_at = now()`);

    const {server} = await createLocalServer({
      env: {DATABASE_URL: company.databaseUrl, MEDIA_DIR: company.mediaFolder},
      clock: company.clock,
    });
    await server.init();
    await untilMade(batch).finally(() => server.close());

    const rows = await downloadCodes(company.admin, batch);
    expect(rows).toHaveLength(6000);
    expect(rows.slice(0, 2500)).toEqual(madeBefore);
  });

  test('a repeated clientId makes one batch', async () => {
    const body = {clientId: randomUUID(), productId: (await company.addPart()).id, quantity: 3};
    const {answers} = await atOnce(10, () => company.admin.post('/qr-batches', body));

    expect(sortedIds(answers)).toEqual(Array(10).fill(answers[0].id));
    expect(await company.admin.all('/qr-batches', {q: answers[0].partNumber})).toHaveLength(1);
  });

  test('refuses more than 200,000 codes, none, and an unknown part', async () => {
    await expect(create(200_001)).rejects.toThrow('200000 or less');
    await expect(create(0)).rejects.toMatchObject({status: 400});
    await expect(create(1, {productId: randomUUID()})).rejects.toMatchObject({status: 404});
  });
});

describe('downloads', {timeout: 60_000}, () => {
  test('the CSV holds the chosen range, keeps a part number as text, and is audited', async () => {
    const part = await company.addPart({partNumber: '=DP "10", 42'});
    const batch = await addBatch(company, {part, quantity: 5});

    expect(await downloadCodes(company.admin, batch, {first: 2, last: 3})).toEqual(
      [2, 3].map(serial => ({
        code: batch.codes[serial - 1],
        printed: formatPackCode(batch.codes[serial - 1]),
        partNumber: `'${part.partNumber}`,
        batch: String(batch.number),
        serial: String(serial),
      })),
    );
    expect(
      await company.sql('select action, changes from audit_entries where record_id = $1', [
        batch.id,
      ]),
    ).toContainEqual({action: 'download', changes: {format: 'csv', first: 2, last: 3}});
  });

  test('the PDF opens by a link, and its printed labels scan', async () => {
    const batch = await addBatch(company, {quantity: 40});
    const {path} = await company.admin.post('/links', {
      path: `/qr-batches/${batch.id}/labels.pdf?first=11&last=35`,
    });
    const pdf = Buffer.from(await (await company.visitor.fetch(path)).arrayBuffer());

    for (const index of [0, 13, 23, 24])
      expect(await readLabel(pdf, index)).toBe(batch.codes[10 + index]);
    expect(await readLabel(pdf, 25)).toBeUndefined();
    const text = execFileSync('pdftotext', ['-raw', '-', '-'], {input: pdf, encoding: 'utf8'});
    expect(text.replaceAll('\n', '-')).toContain(
      `${batch.partNumber}-${formatPackCode(batch.codes[10])}`,
    );
  });

  test('a download that is cut short fails, instead of ending like a whole file', async () => {
    const admin = await company.addUser('admin');
    const response = await admin.fetch(`/qr-batches/${(await create(6000)).id}/labels.pdf`);
    await company.admin.patch(`/users/${admin.id}`, {status: 'suspended'});

    await expect(response.arrayBuffer()).rejects.toThrow('terminated');
  });

  test('refuses a range outside the batch, and anyone but an admin', async () => {
    const {id} = await create(5);
    const mechanic = await company.addUser('mechanic');
    for (const path of [`/qr-batches/${id}/codes.csv`, `/qr-batches/${id}/labels.pdf`]) {
      for (const range of [{last: 6}, {first: 6}, {first: 3, last: 2}])
        await expect(company.admin.get(path, range)).rejects.toThrow(/5 or less|3 or more/);
      await expect(mechanic.get(path)).rejects.toMatchObject({status: 403});
      await expect(company.visitor.get(path)).rejects.toMatchObject({status: 401});
    }
  });
});

describe('a recall', {timeout: 60_000}, () => {
  const addMechanics = async count =>
    (await atOnce(count, () => company.addUser('mechanic'))).answers;

  test('notifies exactly the mechanics who scanned the batch, once, and is final', async () => {
    const [first, second, bystander] = await addMechanics(3);
    const batch = await addBatch(company, {quantity: 3});
    await scan(first, batch.codes[0]);
    await scan(first, batch.codes[1]);
    await scan(second, batch.codes[0]);
    await scan(bystander, (await addBatch(company, {part: batch.part})).codes[0]);

    const {refusals} = await atOnce(2, () => setBatchStatus(company, batch, 'recalled'));
    expect(refusals).toMatchObject([{code: 'batch_already_recalled'}]);
    const notices = await noticesOf(batch);
    expect(sortedIds(notices)).toEqual(sortedIds([first, second]));
    expect(notices[0]).toMatchObject({kind: 'batch_recalled', label: batch.partNumber});
    await expect(setBatchStatus(company, batch, 'active')).rejects.toMatchObject({status: 409});
    expect(await detailOf(batch)).toMatchObject({status: 'recalled', scanned: 2, duplicates: 1});
  });

  test('reaches everyone who was told Genuine, though their scans raced it', async () => {
    const mechanics = await addMechanics(12);
    for (let round = 0; round < 8; round++) {
      const batch = await addBatch(company, {quantity: mechanics.length});
      const {answers} = await atOnce(mechanics.length, index =>
        index === round + 2
          ? setBatchStatus(company, batch, 'recalled')
          : scan(mechanics[index], batch.codes[index]),
      );

      expect(answers).toHaveLength(mechanics.length);
      const toldGenuine = answers.filter(({result}) => result === 'genuine');
      expect(sortedIds(await noticesOf(batch))).toEqual(
        toldGenuine.map(({mechanicId}) => mechanicId).sort(),
      );
    }
  });
});
