import {refuse} from '../support/fake-api';
import {memoryDevice} from '../support/memory-device';
import {pass, Phone} from '../support/phone';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

let phone, api, storage;
const postedCodes = () => api.posted.map(({body}) => body.code);
const photo = {uri: 'picked/1', name: 'receipt.jpg', type: 'image/jpeg'};
const pay = () => phone.data.outbox.submit('payment', {amount: 400000, mode: 'cash'}, {photo});

async function secondTab() {
  const {durableStorage, photos} = phone.device;
  const tab = await new Phone(api, memoryDevice({durableStorage, photos})).start();
  await tab.signIn();
  return tab;
}

beforeEach(async () => {
  phone = await Phone.signedIn();
  ({api} = phone);
  storage = phone.device.durableStorage;
});

describe('failing storage', () => {
  it('never says queued after a failed write, nor sends the item later', async () => {
    storage.failWrites = true;
    await expect(pay()).rejects.toMatchObject({code: 'not_saved'});
    expect([phone.items, phone.device.photos.kept.size]).toEqual([[], 0]);
    storage.failWrites = false;
    await phone.scan('B');
    await phone.start();
    expect(postedCodes()).toEqual(['B']);
    expect(phone.device.crashReports.reportError).toHaveBeenCalled();
  });

  it('sends nothing while its write is still undecided', async () => {
    api.next('POST /scans', 100);
    const first = phone.scan('A');
    await pass(50);
    Object.assign(storage, {delayMs: 3000, failWrites: true});
    const results = Promise.allSettled([first, phone.scan('B')]);
    await pass(30_000);
    expect(await results).toMatchObject([{value: {status: 'sent'}}, {reason: {code: 'not_saved'}}]);
    expect(postedCodes()).toEqual(['A']);
  });

  it('waits for a slow read', async () => {
    api.offline = true;
    await phone.scan('A');
    storage.delayMs = 8000;
    api.offline = false;
    phone.launch();
    await pass(60_000);
    expect(postedCodes()).toEqual(['A']);
  });

  it('loses nothing to a failed read, and reads again by itself', async () => {
    api.offline = true;
    await phone.scan('A');
    storage.failReads = true;
    await phone.start();
    await phone.scan('B');
    expect(storage.keysLike('outbox')).toHaveLength(2);
    await phone.reconnect();
    storage.failReads = false;
    await pass(60_000);
    expect(postedCodes()).toEqual(['B', 'A']);
  });

  it('leaves a damaged item, and those of another version, where they are', async () => {
    api.offline = true;
    await phone.scan('A');
    storage.values.set('outbox.v1/damaged', '{"cli').set('outbox.v2/newer', '{}');
    api.offline = false;
    await phone.start();
    expect(postedCodes()).toEqual(['A']);
    expect(storage.keysLike('outbox')).toHaveLength(3);
  });
});

describe('a receipt photo', () => {
  it('is uploaded once, and kept until the payment is acknowledged', async () => {
    api.next('POST /payments', 'lost');
    const {clientId} = await pay();
    expect(phone.device.photos.kept.size).toBe(1);
    await phone.start();
    expect([api.uploads, api.arrivals.get(clientId), api.posted.length]).toEqual([1, 2, 1]);
    expect(phone.items).toMatchObject([{answer: {receiptUrl: expect.stringMatching('/media/')}}]);
    expect(phone.device.photos.kept.size).toBe(0);
  });

  it('holds the payment back until its URL is stored', async () => {
    api.offline = true;
    await pay();
    storage.failWrites = true;
    await phone.reconnect();
    await pass(60_000);
    expect(api.posted).toEqual([]);
    storage.failWrites = false;
    await pass(60_000);
    expect([api.uploads, api.posted.length]).toEqual([1, 1]);
  });

  it('is uploaded afresh if the server has since cleared the first upload away', async () => {
    api.next('POST /payments', 'dropped', refuse('upload_not_yours'));
    await pay();
    await phone.reconnect();
    await phone.data.outbox.resend(phone.items[0]);
    expect([api.uploads, api.posted.length]).toEqual([2, 1]);
  });

  it('needs attention if it is gone, and the payment can then go without it', async () => {
    api.offline = true;
    await pay();
    phone.device.photos.kept.clear();
    await phone.reconnect();
    expect(phone.items).toMatchObject([{state: 'refused', failure: {code: 'file_missing'}}]);
    expect(await phone.data.outbox.resend(phone.items[0])).toMatchObject({status: 'sent'});
  });

  it('can be replaced when the payment is fixed', async () => {
    api.next('POST /payments', 'dropped', refuse('paid_in_future'));
    await pay();
    await phone.reconnect();
    const [item] = phone.items;
    await phone.data.outbox.resend(item, item.input, {photo: {...photo, uri: 'picked/2'}});
    await pass();
    expect(api.posted[0].body.receiptUrl).not.toBe(item.input.receiptUrl);
    expect([api.uploads, phone.device.photos.kept.size]).toEqual([2, 0]);
  });
});

describe('two browser tabs', () => {
  it("never overwrite each other's items", async () => {
    const other = await secondTab();
    api.offline = true;
    await Promise.all([phone.scan('A'), other.scan('B'), phone.scan('C')]);
    expect(storage.keysLike('outbox')).toHaveLength(3);
    other.data.stop();
    await phone.reconnect();
    expect(postedCodes().sort()).toEqual(['A', 'B', 'C']);
  });

  it('post one payment when both upload its receipt', async () => {
    const other = await secondTab();
    api.offline = true;
    await pay();
    api.next('POST /media', 100, 200);
    api.next('POST /payments', 'lost');
    await Promise.all([phone.reconnect(), other.reconnect(), pass(60_000)]);
    expect([api.uploads, api.posted.length]).toEqual([2, 1]);
    expect([...phone.items, ...other.items]).toMatchObject([{state: 'sent'}, {state: 'sent'}]);
  });

  it('do not bring back what the other discarded', async () => {
    const other = await secondTab();
    api.next('POST /scans', 'dropped', refuse('invalid_input'));
    await phone.scan('A');
    await other.reconnect();
    await other.data.outbox.dismiss(other.items[0]);
    await phone.scan('B');
    await pass(60_000);
    expect([postedCodes(), phone.items]).toEqual([['B'], []]);
  });
});
