import {randomUUID} from 'node:crypto';
import {refuse} from '../support/fake-api';
import {pass, Phone} from '../support/phone';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const MINUTE = 60_000;
let phone, api;
const postedCodes = () => api.posted.map(({body}) => body.code);
const states = () => phone.items.map(({state}) => state);

async function queue(...codes) {
  api.offline = true;
  for (const code of codes) await phone.scan(code);
}

beforeEach(async () => {
  phone = await Phone.signedIn();
  ({api} = phone);
  api.calls = [];
});

describe('with signal', () => {
  it('answers a scan in one round trip and keeps nothing', async () => {
    expect(await phone.scan('A')).toMatchObject({status: 'sent', answer: {points: 20}});
    await pass();
    expect(api.calls).toEqual(['POST /scans']);
    expect(phone.device.durableStorage.keysLike('outbox')).toEqual([]);
  });

  it('sends money as decimals and answers in paise', async () => {
    const sent = await phone.data.outbox.submit('payment', {amount: 400050, mode: 'cash'});
    expect([api.posted[0].body.amount, sent.answer.amount]).toEqual(['4000.50', 400050]);
  });

  it('gives a prompt refusal to the open form, and to nobody else', async () => {
    api.next('POST /follow-ups', refuse('not_found'));
    const note = {retailerId: randomUUID(), note: 'Call again', nextDate: '2027-01-09'};
    await expect(phone.data.outbox.submit('followUp', note)).rejects.toMatchObject({status: 404});
    expect(phone.items).toEqual([]);
  });

  it('says queued when the reply is slow, then keeps the result until it is seen', async () => {
    api.next('POST /scans', 15_000);
    const submitted = phone.scan('A');
    await pass(8000);
    expect(await submitted).toMatchObject({status: 'queued'});
    await pass(7000);
    await phone.start();
    expect(phone.items).toMatchObject([{state: 'sent', answer: {result: 'genuine'}}]);
    await phone.data.outbox.dismiss(phone.items[0]);
    expect(phone.items).toEqual([]);
  });

  it('does not make a new scan wait for a backoff', async () => {
    await queue('A');
    await pass(5 * MINUTE);
    api.offline = false;
    expect(await phone.scan('B')).toMatchObject({status: 'sent'});
    expect(postedCodes()).toEqual(['A', 'B']);
  });
});

describe('without signal', () => {
  it('queues a scan and posts it once on reconnect, even if the sync is retried', async () => {
    api.offline = true;
    const {status, clientId} = await phone.scan('A');
    expect(status).toBe('queued');
    api.next('POST /scans', 'lost', 'lost');
    await Promise.all([phone.reconnect(), phone.reconnect()]);
    await pass(MINUTE);
    await phone.reconnect();
    expect(api.arrivals.get(clientId)).toBe(3);
    expect(postedCodes()).toEqual(['A']);
    expect(states()).toEqual(['sent']);
  });

  it('backs off, and never gives up', async () => {
    await queue('A');
    await pass(10 * MINUTE);
    expect(api.count('POST /scans')).toBeLessThan(22);
    api.offline = false;
    await pass(MINUTE);
    expect(postedCodes()).toEqual(['A']);
  });

  it('sends a full queue in order after a restart, though the clock was put back', async () => {
    await queue('A', 'B');
    jest.setSystemTime(Date.now() - 60 * MINUTE);
    await queue('C');
    api.offline = false;
    await phone.start();
    expect(postedCodes()).toEqual(['A', 'B', 'C']);
  });

  it('does not discard an item that may still be posted', async () => {
    await queue('A');
    await phone.data.outbox.dismiss(phone.items[0]);
    expect(states()).toEqual(['waiting']);
  });
});

describe('refusals', () => {
  it('posts two and flags one of good, refused, good', async () => {
    await queue('A', 'B', 'C');
    api.next('POST /scans', undefined, refuse('invalid_input'));
    await phone.reconnect();
    await pass(5 * MINUTE);
    expect(postedCodes()).toEqual(['A', 'C']);
    expect(states()).toEqual(['sent', 'refused', 'sent']);
    expect(phone.items[1].failure.code).toBe('invalid_input');
  });

  it.each([408, 429, 502, 503])('keeps an item through any number of %i replies', async status => {
    api.next('POST /scans', ...Array(8).fill({status, data: '<html>'}));
    expect(await phone.scan('A')).toMatchObject({status: 'queued'});
    await pass(10 * MINUTE);
    expect(postedCodes()).toEqual(['A']);
  });

  it('sets an item aside after five 500s, and resends it with its clientId', async () => {
    await queue('A', 'B');
    const {clientId} = phone.items[0];
    api.next('POST /scans', ...Array(5).fill(refuse('server_error')));
    await phone.reconnect();
    await phone.start();
    await pass(5 * MINUTE);
    expect(states()).toEqual(['refused', 'sent']);
    await phone.data.outbox.resend(phone.items[0]);
    expect(api.posted[1].body).toEqual({code: 'A', clientId});
  });

  it('keeps a fixed item that is refused again', async () => {
    await queue('A');
    api.next('POST /scans', refuse('invalid_input'), refuse('forbidden'));
    await phone.reconnect();
    await expect(phone.data.outbox.resend(phone.items[0], {code: 'B'})).rejects.toBeDefined();
    expect(phone.items).toMatchObject([{input: {code: 'B'}, failure: {code: 'forbidden'}}]);
  });

  it('keeps scans over the daily limit, and sends them when the day has ended', async () => {
    const dayEndsAt = new Date(Date.now() + 60 * MINUTE).toISOString();
    for (const code of ['A', 'B']) {
      api.next('POST /scans', refuse('scan_limit_reached', {dayEndsAt}));
      await expect(phone.scan(code)).rejects.toMatchObject({code: 'scan_limit_reached'});
    }
    await phone.data.outbox.sendTomorrow();
    await phone.start();
    await pass(59 * MINUTE);
    expect(postedCodes()).toEqual([]);
    await pass(2 * MINUTE);
    expect(postedCodes()).toEqual(['A', 'B']);
  });

  it('never reprices a queued order until the buyer confirms', async () => {
    const [pad, shoe] = ['DP-1', 'BS-2'].map(partNumber => ({
      productId: randomUUID(),
      partNumber,
      name: 'Part',
    }));
    api.offline = true;
    await phone.data.outbox.submit('order', {
      lines: [pad, shoe].map(part => ({...part, qty: 4, unitPrice: 50000})),
    });
    api.next(
      'POST /orders',
      refuse('price_changed', [
        {...pad, unitPrice: '550.00'},
        {...shoe, unitPrice: null},
      ]),
    );
    await phone.reconnect();
    await pass(5 * MINUTE);
    expect(api.posted).toEqual([]);
    await phone.data.outbox.confirmPrices(phone.items[0]);
    expect(api.posted[0].body.lines).toEqual([
      {productId: pad.productId, qty: 4, unitPrice: '550.00'},
    ]);
  });
});

describe('its owner', () => {
  it('waits through an expired sign-in', async () => {
    await queue('A');
    api.endSignIns();
    await phone.reconnect();
    expect(phone.state.session).toMatchObject({user: null, expired: true});
    await phone.signIn();
    expect(postedCodes()).toEqual(['A']);
  });

  it('waits while the account is suspended', async () => {
    api.users[0].status = 'suspended';
    expect(await phone.scan('A')).toMatchObject({status: 'queued'});
    await pass(5 * MINUTE);
    expect(api.count('POST /scans')).toBe(1);
    api.users[0].status = 'active';
    await phone.data.session.refreshProfile();
    await pass();
    expect(postedCodes()).toEqual(['A']);
  });

  it('is neither shown to nor sent as a second user of the phone', async () => {
    const [first, second] = [api.users[0], api.addUser()];
    await queue('A');
    await phone.data.session.signOut();
    api.offline = false;
    await phone.signIn(second);
    expect(phone.items).toEqual([]);
    await phone.scan('B');
    await pass(5 * MINUTE);
    await phone.data.session.signOut();
    await phone.signIn(first);
    expect(api.posted).toMatchObject([
      {userId: second.id, body: {code: 'B'}},
      {userId: first.id, body: {code: 'A'}},
    ]);
  });
});
