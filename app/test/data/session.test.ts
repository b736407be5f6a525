import {authRoutes, orderRoutes, profileRoutes} from '@brakeline/contract';
import {randomUUID} from 'node:crypto';
import {languageChosen} from '../../src/features/preferences.slice';
import {refuse} from '../support/fake-api';
import {pass, Phone} from '../support/phone';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

let phone, api;
const me = () => phone.data.client.call(profileRoutes.get, {});

beforeEach(async () => {
  phone = await Phone.signedIn();
  ({api} = phone);
});

describe('an expired access token', () => {
  beforeEach(() => api.expireAccessTokens());

  it('is refreshed once however many calls got a 401, late ones included', async () => {
    api.next('GET /me', 500);
    await Promise.all([me(), me(), me(), pass(500)]);
    expect(api.count('POST /auth/refresh')).toBe(1);
    await phone.start();
    await me();
    expect(api.count('POST /auth/refresh')).toBe(1);
  });

  it.each([
    ['dropped', 'offline'],
    ['lost', 'timeout'],
    [refuse('server_error'), 'unavailable'],
    [{status: 404, data: '<html>'}, 'unavailable'],
  ])('signs nobody out when the refresh meets %j', async (fault, code) => {
    api.next('POST /auth/refresh', fault);
    await expect(me()).rejects.toMatchObject({code});
    expect(await me()).toEqual(phone.state.session.user);
  });

  it('ends the sign-in when the refresh is refused', async () => {
    api.endSignIns();
    await expect(me()).rejects.toMatchObject({code: 'signed_out'});
    expect(phone.state.session).toMatchObject({user: null, expired: true, accessToken: null});
    expect(await phone.device.keychain.read()).toBeNull();
  });

  it("never hands one user's late refresh to the next", async () => {
    api.next('POST /auth/refresh', 5000);
    const late = Promise.allSettled([me()]);
    await pass();
    await phone.data.session.signOut();
    const next = api.addUser();
    await phone.signIn(next);
    await pass(5000);
    expect(await late).toMatchObject([{reason: {code: 'signed_out'}}]);
    await phone.start();
    expect((await me()).id).toBe(next.id);
  });
});

it("never hands one user's late reply to the next", async () => {
  api.next('GET /me', 5000);
  const late = Promise.allSettled([me()]);
  await pass();
  await phone.data.session.signOut();
  await phone.signIn(api.addUser());
  await pass(5000);
  expect(await late).toMatchObject([{reason: {code: 'signed_out'}}]);
});

it('does not refresh for a wrong sign-in code', async () => {
  api.next('POST /auth/otp/verify', refuse('code_wrong'));
  const entry = {identifier: api.users[0].phone, code: '000000'};
  await expect(phone.data.client.call(authRoutes.verifyCode, entry)).rejects.toMatchObject({
    code: 'code_wrong',
  });
  expect(api.count('POST /auth/refresh')).toBe(0);
});

it('reports a failed call by its pattern alone', async () => {
  const id = randomUUID();
  api.next(`GET /orders/${id}`, refuse('server_error'));
  await expect(phone.data.client.call(orderRoutes.get, {id})).rejects.toMatchObject({status: 500});
  expect(phone.device.crashReports.reportFailedCall.mock.calls).toEqual([
    [{method: 'GET', path: '/orders/:id', status: 500}],
  ]);
});

it('learns of a suspension from any call', async () => {
  api.users[0].status = 'suspended';
  await expect(phone.data.client.call(orderRoutes.list, {})).rejects.toMatchObject({status: 403});
  await pass();
  expect(phone.state.session.user.status).toBe('suspended');
});

it('starts signed in with no network, with tokens only in the keychain', async () => {
  api.offline = true;
  await phone.start();
  const {user, accessToken} = phone.state.session;
  expect(user).toEqual(api.users[0]);
  const {cacheStorage, durableStorage, keychain} = phone.device;
  expect(await keychain.read()).toContain(accessToken);
  expect([...cacheStorage.values, ...durableStorage.values].join()).not.toContain(accessToken);
});

it('signs out offline, after steps that can still call the API or that hang', async () => {
  const {session} = phone.data;
  const step = jest.fn(me);
  session.beforeSignOut(step);
  session.beforeSignOut(() => new Promise(() => {}));
  const signingOut = session.signOut();
  await expect(step.mock.results[0].value).resolves.toEqual(api.users[0]);
  api.offline = true;
  await Promise.all([signingOut, pass(3000)]);
  expect(phone.state.session).toMatchObject({user: null, expired: false});
  expect(phone.device.cacheStorage.values.size).toBe(0);
  expect(phone.device.crashReports.identify).toHaveBeenLastCalledWith(null);
});

it("saves a language chosen offline to the profile, and takes the next user's from his", async () => {
  api.offline = true;
  phone.data.store.dispatch(languageChosen('hi'));
  await phone.data.session.sendLanguage();
  await pass(100);
  await phone.start();
  await phone.reconnect();
  expect(api.users[0].language).toBe('hi');
  await phone.data.session.signOut();
  await phone.signIn(api.addUser({language: 'en'}));
  expect(phone.state.preferences.language).toBe('en');
});

it('says whether a profile refresh reached the server', async () => {
  expect(await phone.data.session.refreshProfile()).toBe(true);
  api.offline = true;
  expect(await phone.data.session.refreshProfile()).toBe(false);
});
