import {makeParts, serveCatalogue} from '../support/catalogue';
import {pass, Phone} from '../support/phone';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

let phone, api, served, regionId;
const catalogue = () => phone.data.catalogueOf(api.users[0].id, regionId);
const found = (search = {}) => catalogue().getState().parts?.search(search);

async function restartOffline() {
  api.offline = true;
  await phone.start();
  await catalogue().refresh();
}

beforeEach(async () => {
  phone = await Phone.signedIn();
  ({api} = phone);
  served = serveCatalogue(api, makeParts(1200));
  ({regionId} = served);
});

it('keeps 20,000 parts and 30 scans through a restart, at 2 MB a key', async () => {
  served.parts = [
    ...makeParts(600, {vehicleFit: 'क'.repeat(500), name: 'क'.repeat(150)}),
    ...makeParts(19_400),
  ];
  await catalogue().refresh();
  const {asOf} = catalogue().getState().edition;
  api.offline = true;
  for (let index = 0; index < 30; index++) await phone.scan(`CODE${index}`);
  await pass(1000);
  await restartOffline();
  expect(found()).toHaveLength(20_000);
  expect(catalogue().getState()).toMatchObject({edition: {asOf}, error: {code: 'offline'}});
  await phone.reconnect();
  expect(api.posted).toHaveLength(30);
});

it("has a retailer's stored parts ready for the first screen, without the network", async () => {
  phone = await Phone.signedIn({role: 'retailer', regionId});
  ({api} = phone);
  Object.assign(serveCatalogue(api, makeParts(1200)), {regionId});
  await catalogue().refresh();
  api.offline = true;
  phone.launch();
  await phone.data.ready;
  expect(found().length).toBeGreaterThanOrEqual(500);
});

it('shows the first page before the rest has come', async () => {
  api.next('GET /catalogue', undefined, 1000);
  void catalogue().refresh();
  await pass(10);
  expect([found().length, catalogue().getState().edition]).toEqual([200, undefined]);
  await pass(1000);
  expect(found()).toHaveLength(1200);
});

it('searches on the device, whatever the case, dashes and order of words', async () => {
  await catalogue().refresh();
  for (const q of ['dp1042', 'DP-1042', 'swift pad']) {
    expect(found({q})).toMatchObject([{partNumber: 'DP-1042', unitPrice: 50000}]);
  }
  expect(found({q: 'swift', category: 'Drum'})).toEqual([]);
  expect(catalogue().getState().parts.categories).toEqual(['Disc', 'Drum']);
});

it('costs one small reply when nothing has changed, which moves "prices as of" on', async () => {
  await catalogue().refresh();
  await pass(60_000);
  await phone.start();
  api.calls = [];
  await catalogue().refresh();
  expect(api.calls).toEqual(['GET /catalogue/version']);
  await restartOffline();
  expect(catalogue().getState().edition.asOf).toBe(new Date().toISOString());
});

it('drops withdrawn parts, and the chunks that held them', async () => {
  await catalogue().refresh();
  Object.assign(served, {version: '2', parts: served.parts.slice(0, 10)});
  await catalogue().refresh();
  expect(found()).toHaveLength(10);
  expect(phone.device.cacheStorage.keysLike('catalogue')).toHaveLength(2);
});

it('keeps the old copy through an interrupted refresh, then carries on where it stopped', async () => {
  await catalogue().refresh();
  Object.assign(served, {version: '2', parts: makeParts(600)});
  api.next('GET /catalogue', undefined, undefined, 'dropped');
  await catalogue().refresh();
  expect(found()).toHaveLength(1200);
  api.calls = [];
  await catalogue().refresh();
  expect([found().length, api.count('GET /catalogue')]).toEqual([600, 1]);
});

it('keeps the old copy when the app is killed while storing a new one', async () => {
  await catalogue().refresh();
  Object.assign(served, {version: '2', parts: makeParts(1100)});
  phone.device.cacheStorage.delayMs = 10;
  void catalogue().refresh();
  await pass(25);
  phone.device.cacheStorage.delayMs = 0;
  await restartOffline();
  expect(found()).toHaveLength(1200);
});

it.each([
  ['missing', (values, key) => values.delete(key)],
  ['damaged', (values, key) => values.set(key, '[{')],
])('replaces a stored copy with a %s chunk', async (_fault, spoil) => {
  await catalogue().refresh();
  const storage = phone.device.cacheStorage;
  spoil(storage.values, storage.keysLike('catalogue')[1]);
  await phone.start();
  await catalogue().refresh();
  await restartOffline();
  expect(found()).toHaveLength(1200);
});

it("does not take another region's prices for a shop that was moved", async () => {
  served.regionId = 'elsewhere';
  await catalogue().refresh();
  expect([found(), api.count('GET /catalogue')]).toEqual([undefined, 0]);
});

it('leaves nothing behind when its user signs out during a download', async () => {
  api.next('GET /catalogue', undefined, 1000);
  void catalogue().refresh();
  await pass(10);
  await phone.data.session.signOut();
  await pass(2000);
  expect([found(), phone.device.cacheStorage.values.size]).toEqual([undefined, 0]);
});
