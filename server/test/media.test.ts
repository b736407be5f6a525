import {readdir} from 'node:fs/promises';
import sharp from 'sharp';
import {expect, test, vi} from 'vitest';
import {MediaService} from '../src/modules/media/media.service.ts';
import {Client} from './support/client.ts';
import {dayFromToday, picture} from './support/company.ts';
import {testCompany} from './support/test-company.ts';

const company = testCompany();
const PDF = Buffer.from('%PDF-1.7\n%%EOF');

const plain = (width, height) => sharp({create: {width, height, channels: 3, background: 'grey'}});
const statusOf = async (user, path) => (await user.fetch(path)).status;
const metadataOf = async path =>
  sharp(await (await company.admin.fetch(path)).arrayBuffer()).metadata();
const payWith = (user, receiptUrl, fields) =>
  user.post('/payments', {amount: '1', mode: 'cash', receiptUrl, ...fields});

test('a photo is turned upright, shrunk and stripped of its tags, whatever its name', async () => {
  const sideways = await plain(3200, 2400)
    .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '18/1 31/1 0/1'}})
    .withMetadata({orientation: 6})
    .jpeg()
    .toBuffer();
  const {url} = await company.admin.upload('/media', sideways, 'notes.txt');

  const stored = await metadataOf(url);
  expect([stored.width, stored.height, stored.exif]).toEqual([1200, 1600, undefined]);
  expect(await metadataOf(`${url}?size=thumbnail`)).toMatchObject({width: 180, height: 240});
});

test.each([
  ['a page', 'not_an_image', () => '<script>alert(1)</script>'],
  [
    'a drawing',
    'not_an_image',
    () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  ],
  ['an empty file', 'not_an_image', () => ''],
  ['half a photo', 'not_an_image', async () => (await picture()).subarray(0, 200)],
  ['a byte over 5 MB', 'too_large', () => Buffer.alloc(5 * 1024 * 1024 + 1)],
  ['over 50 megapixels', 'too_many_pixels', () => plain(8000, 6300).jpeg().toBuffer()],
])('%s is refused as %s', async (_what, code, content) => {
  await expect(company.admin.upload('/media', await content(), 'photo.jpg')).rejects.toMatchObject({
    code,
  });
});

test('a PDF is taken from an admin alone, and for a bill alone', async () => {
  const retailer = await company.addRetailer();
  await expect(retailer.upload('/media', PDF)).rejects.toMatchObject({code: 'not_an_image'});

  const {url} = await company.admin.upload('/media', PDF);
  await expect(company.addPart({imageUrl: url})).rejects.toMatchObject({code: 'not_an_image'});
  expect(await statusOf(retailer, url)).toBe(404);
  await company.addBill(retailer, '1', {fileUrl: url});
  expect((await retailer.fetch(url)).headers.get('content-type')).toBe('application/pdf');
});

test('a receipt opens only for those who may read its payment', async () => {
  const [retailer, stranger] = [await company.addRetailer(), await company.addRetailer()];
  const url = await company.addPhoto(retailer.salesman);
  await payWith(retailer.salesman, url, {retailerId: retailer.id});
  const people = [
    retailer,
    retailer.salesman,
    company.admin,
    stranger,
    stranger.salesman,
    await company.addUser('mechanic'),
    company.visitor,
  ];
  const statuses = () => Promise.all(people.map(person => statusOf(person, url)));

  expect(await statuses()).toEqual([200, 200, 200, 404, 404, 404, 401]);
  await company.admin.patch(`/users/${retailer.id}`, {assignedSalesmanId: stranger.salesman.id});
  expect(await statuses()).toEqual([200, 404, 200, 404, 200, 404, 401]);
});

test("a product's photo opens for every role", async () => {
  const {imageUrl} = await company.addPart({imageUrl: await company.addPhoto(company.admin)});
  for (const role of ['mechanic', 'retailer', 'salesman'])
    expect(await statusOf(await company.addUser(role), imageUrl)).toBe(200);
});

test("nobody attaches another's upload or an outside address", async () => {
  const retailer = await company.addRetailer();
  await expect(payWith(retailer, await company.addPhoto(company.admin))).rejects.toMatchObject({
    code: 'upload_not_yours',
  });
  await expect(payWith(retailer, 'https://example.test/receipt.jpg')).rejects.toMatchObject({
    status: 400,
  });
});

test('a link opens one file, as its maker, for five minutes', async () => {
  const [retailer, stranger] = [await company.addRetailer(), await company.addRetailer()];
  const [url, other] = [await company.addPhoto(retailer), await company.addPhoto(retailer)];
  const {path} = await retailer.post('/links', {path: url});
  const asBearer = new Client(company.url, {authorization: `Bearer ${path.split('link=')[1]}`});

  expect(await statusOf(company.visitor, path)).toBe(200);
  expect(await statusOf(company.visitor, path.replace(url, other))).toBe(401);
  expect(await statusOf(asBearer, '/me')).toBe(401);
  expect(await statusOf(company.visitor, (await retailer.post('/links', {path: '/me'})).path)).toBe(
    401,
  );
  expect(await statusOf(company.visitor, (await stranger.post('/links', {path: url})).path)).toBe(
    404,
  );

  vi.useFakeTimers({toFake: ['Date'], now: Date.now() + 301_000});
  expect(await statusOf(company.visitor, path).finally(vi.useRealTimers)).toBe(401);
});

test('old uploads that no record holds are removed with their files', async () => {
  const retailer = await company.addRetailer();
  const [held, forgotten] = [await company.addPhoto(retailer), await company.addPhoto(retailer)];
  await payWith(retailer, held);
  company.clock.moveTo(dayFromToday(92));
  const recent = await company.addPhoto(retailer);

  await company.server.get(MediaService).removeUnattached();
  expect(await Promise.all([held, forgotten, recent].map(url => statusOf(retailer, url)))).toEqual([
    200, 404, 200,
  ]);
  expect(String(await readdir(company.mediaFolder, {recursive: true}))).not.toContain(
    forgotten.slice(-36),
  );
});
