import {afterEach, beforeEach, describe, expect, test, vi} from 'vitest';
import {SessionsService} from '../src/modules/auth/sessions.service.ts';
import {atOnce, Client} from './support/client.ts';
import {testCompany} from './support/test-company.ts';

const company = testCompany();
const MINUTE = 60;
const DAY = 86_400;

beforeEach(() => vi.useFakeTimers({toFake: ['Date']}));
afterEach(() => vi.useRealTimers());
const wait = seconds => vi.setSystemTime(Date.now() + seconds * 1000);

let addresses = 0;
/** A phone that the proxy reports at an address of its own. */
function newPhone() {
  const client = new Client(company.url, {'x-forwarded-for': `203.0.113.${++addresses}`});
  return {
    async ask(identifier, sentTo = identifier) {
      await client.post('/auth/otp/request', {identifier});
      return company.codeFor(sentTo);
    },
    enter: (identifier, code) => client.post('/auth/otp/verify', {identifier, code}),
  };
}
const otherThan = code => String((Number(code) + 1) % 1e6).padStart(6, '0');
const refresh = refreshToken => company.visitor.post('/auth/refresh', {refreshToken});
const profileWith = ({accessToken}) =>
  new Client(company.url, {authorization: `Bearer ${accessToken}`}).get('/me');

describe('codes', () => {
  test('an unknown identifier is told that the company issues accounts', async () => {
    await expect(newPhone().ask('9123456780')).rejects.toMatchObject({
      status: 403,
      body: {message: expect.stringContaining('issued by the company')},
    });
  });

  test('signs in by a phone number or e-mail address however it is typed', async () => {
    const {id} = await company.addAccount('mechanic', {
      phone: '+91 98765 43210',
      email: 'Ravi@Example.com',
    });
    const device = newPhone();

    const bySms = await device.ask('098765-43210', '+919876543210');
    expect((await device.enter('919876543210', bySms)).user).toMatchObject({id, status: 'active'});
    const byMail = await device.ask(' RAVI@example.com', 'ravi@example.com');
    expect((await profileWith(await device.enter('ravi@EXAMPLE.com', byMail))).id).toBe(id);
  });

  test('works once, even when sent several times at once, and is not stored as typed', async () => {
    const {phone} = await company.addAccount('mechanic');
    const device = newPhone();
    const code = await device.ask(phone);

    expect(JSON.stringify(await company.sql('select code_hash from sign_in_codes'))).not.toContain(
      code,
    );
    expect((await atOnce(4, () => device.enter(phone, code))).answers).toHaveLength(1);
  });

  test('an earlier code works after a resend, until its ten minutes are over', async () => {
    const {phone} = await company.addAccount('mechanic');
    const device = newPhone();
    const first = await device.ask(phone);
    await expect(device.ask(phone)).rejects.toMatchObject({status: 429, code: 'resend_too_soon'});
    wait(30);
    const second = await device.ask(phone);

    wait(9 * MINUTE);
    expect(await device.enter(phone, first)).toHaveProperty('accessToken');
    wait(MINUTE);
    await expect(device.enter(phone, second)).rejects.toMatchObject({code: 'code_wrong'});
  });

  test('a code sent to an old number does not open the account', async () => {
    const {id, phone} = await company.addAccount('mechanic');
    const code = await newPhone().ask(phone);
    await company.admin.patch(`/users/${id}`, {phone: '9555500001'});
    await expect(newPhone().enter('9555500001', code)).rejects.toMatchObject({code: 'code_wrong'});
  });
});

describe('limits', () => {
  test('five wrong tries, even at once, pause the account from that address for 15 minutes', async () => {
    const {phone} = await company.addAccount('mechanic');
    const [stranger, owner] = [newPhone(), newPhone()];
    const code = await owner.ask(phone);

    const {refusals} = await atOnce(20, () => stranger.enter(phone, otherThan(code)));
    expect(refusals.filter(refusal => refusal.code === 'code_wrong')).toHaveLength(5);
    expect(await owner.enter(phone, code)).toHaveProperty('accessToken');

    wait(14 * MINUTE);
    const resent = await stranger.ask(phone);
    await expect(stranger.enter(phone, resent)).rejects.toMatchObject({
      status: 429,
      details: {minutes: 1},
    });
    wait(MINUTE);
    expect(await stranger.enter(phone, resent)).toHaveProperty('accessToken');
  });

  test('30 wrong tries in an hour pause the account everywhere', async () => {
    const {phone} = await company.addAccount('mechanic');
    const code = await newPhone().ask(phone);
    await atOnce(30, () => newPhone().enter(phone, otherThan(code)));
    await expect(newPhone().enter(phone, code)).rejects.toMatchObject({status: 429});
  });

  test('an account gets five codes an hour at one address, and 15 in all', async () => {
    const {phone} = await company.addAccount('mechanic');
    const device = newPhone();
    for (let sent = 0; sent < 5; sent++) {
      await device.ask(phone);
      wait(30);
    }
    await expect(device.ask(phone)).rejects.toMatchObject({code: 'too_many_attempts'});
    expect((await atOnce(20, () => newPhone().ask(phone))).answers).toHaveLength(10);
  });

  test('an address is limited by its failures alone', async () => {
    const carrier = newPhone();
    const {answers: accounts} = await atOnce(110, () => company.addAccount('mechanic'));
    for (const {phone} of accounts) await carrier.enter(phone, await carrier.ask(phone));

    const {refusals} = await atOnce(110, index => carrier.ask(String(7_000_000_000 + index)));
    expect(refusals.filter(({status}) => status === 403)).toHaveLength(100);
    await expect(carrier.ask(accounts[0].phone)).rejects.toMatchObject({status: 429});
  });
});

describe('tokens', () => {
  test('an access token lasts 15 minutes', async () => {
    const user = await company.addUser('mechanic');
    wait(15 * MINUTE + 1);
    await expect(user.get('/me')).rejects.toMatchObject({status: 401});
    expect((await profileWith(await refresh(user.refreshToken))).id).toBe(user.id);
  });

  test('a refresh whose reply was lost works an hour later; an older token ends the sign-in', async () => {
    const {id, refreshToken: first} = await company.addUser('mechanic');
    await refresh(first);
    wait(60 * MINUTE);
    const second = await refresh(first);
    const third = await refresh(second.refreshToken);
    expect((await profileWith(third)).id).toBe(id);

    await expect(refresh(first)).rejects.toMatchObject({status: 401});
    await expect(refresh(third.refreshToken)).rejects.toMatchObject({status: 401});
    await expect(profileWith(third)).rejects.toMatchObject({status: 401});
  });

  test('an altered refresh token is refused and ends nothing', async () => {
    const user = await company.addUser('mechanic');
    await expect(refresh(user.refreshToken.replace('.0.', '.1.'))).rejects.toMatchObject({
      status: 401,
    });
    expect((await user.get('/me')).id).toBe(user.id);
  });

  test('signing out ends that sign-in at once, and no other', async () => {
    const user = await company.addUser('mechanic');
    const elsewhere = await company.signIn(user.phone);
    await company.visitor.post('/auth/sign-out', {refreshToken: user.refreshToken});

    await expect(user.get('/me')).rejects.toMatchObject({status: 401});
    expect((await elsewhere.get('/me')).id).toBe(user.id);
  });

  test('a suspension applies to the next request, leaving only the profile', async () => {
    const retailer = await company.addRetailer();
    await company.admin.patch(`/users/${retailer.id}`, {status: 'suspended'});

    await expect(retailer.get('/catalogue')).rejects.toMatchObject({
      status: 403,
      code: 'account_inactive',
    });
    expect((await retailer.get('/me')).status).toBe('suspended');
  });

  // Last, because its clean-up also removes the admin's sign-in.
  test('a sign-in lapses after 30 days unused, and is then cleared away', async () => {
    const [regular, absent] = [
      await company.addUser('mechanic'),
      await company.addUser('mechanic'),
    ];
    wait(29 * DAY);
    const renewed = await refresh(regular.refreshToken);
    wait(2 * DAY);

    await expect(refresh(absent.refreshToken)).rejects.toMatchObject({status: 401});
    await company.server.get(SessionsService).removeExpired();
    expect(
      await company.sql('select user_id from sessions union all select user_id from sign_in_codes'),
    ).toEqual([{user_id: regular.id}]);
    expect(await refresh(renewed.refreshToken)).toHaveProperty('accessToken');
  });
});
