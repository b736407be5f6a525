import {catalogueRoutes, profileRoutes} from '@brakeline/contract';
import NetInfo from '@react-native-community/netinfo';
import {NavigationContext} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {Image} from 'expo-image';
import {useMedia} from '../../src/components/media.context';
import {wentStale} from '../../src/features/connection.slice';
import {answerSeen} from '../../src/features/last-seen.slice';
import {useOnline} from '../../src/hooks/use-online';
import {usePaged} from '../../src/hooks/use-paged';
import {useRead} from '../../src/hooks/use-read';
import {useWrite} from '../../src/hooks/use-write';
import {mutation, paged, wholeList} from '../../src/services/api';
import {makeParts, serveCatalogue} from '../support/catalogue';
import {refuse} from '../support/fake-api';
import {pass, Phone} from '../support/phone';
import {renderHookOn, renderOn, settle} from '../support/render';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const LIST = 'GET /catalogue';
const list = paged(catalogueRoutes.list);
const all = wholeList(catalogueRoutes.list);
const rename = mutation(profileRoutes.update);
let phone, api, served;

const openList = (input = {}) => renderHookOn(phone, filters => usePaged(list, filters), input);

async function run(action) {
  await act(async () => {
    void action();
  });
  await settle();
}

beforeEach(async () => {
  phone = await Phone.signedIn();
  ({api} = phone);
  served = serveCatalogue(api, makeParts(70));
});

it('loads a list page by page, to its end', async () => {
  const {result} = await openList();
  expect(result.current.items).toHaveLength(50);
  await run(result.current.loadMore);
  await run(result.current.loadMore);
  expect([result.current.items.length, api.count(LIST)]).toEqual([70, 2]);
});

it('reads every page of a whole list', async () => {
  served.parts = makeParts(450);
  const {result} = await renderHookOn(phone, () => useRead(all, {}));
  expect(result.current.data).toHaveLength(450);
});

it('asks for nothing while skipped', async () => {
  const {result} = await openList(skipToken);
  await run(result.current.refresh);
  expect([result.current.items, api.count(LIST)]).toEqual([undefined, 0]);
});

it('opens from the last-seen copy offline, with a toast whose Retry refreshes it', async () => {
  (await openList()).unmount();
  api.offline = true;
  await phone.start();
  const {result} = await openList({q: ''});
  expect([result.current.items.length, result.current.error.code]).toEqual([50, 'offline']);
  api.offline = false;
  served.parts = makeParts(3);
  await run(() => fireEvent.press(screen.getByText('Retry')));
  expect([result.current.items.length, result.current.error]).toEqual([3, undefined]);
});

it('keeps no searches, and nothing that the server has since withheld', async () => {
  const {result, rerender} = await openList({q: 'pad'});
  expect(phone.device.cacheStorage.keysLike('lastSeen')).toEqual([]);
  await run(() => rerender({}));
  expect(phone.device.cacheStorage.keysLike('lastSeen')).toHaveLength(1);
  api.next(LIST, refuse('not_found'));
  await run(result.current.refresh);
  expect([result.current.items, phone.device.cacheStorage.keysLike('lastSeen')]).toEqual([
    undefined,
    [],
  ]);
});

it('lets the oldest copies go first', async () => {
  for (const key of ['a', 'b', 'a', 'c']) {
    phone.data.store.dispatch(answerSeen({key, answer: 'क'.repeat(500_000)}));
  }
  await pass(100);
  expect(phone.device.cacheStorage.keysLike('lastSeen').sort()).toEqual([
    'lastSeen.v1/a',
    'lastSeen.v1/c',
  ]);
});

it('refreshes after a write, even a read that was already under way', async () => {
  api.next(LIST, 2000);
  const {result} = await renderHookOn(phone, () => [usePaged(list, {}), ...useWrite(rename)]);
  served.parts = makeParts(3);
  await run(() => result.current[1]({name: 'Asha'}));
  await settle(2000);
  expect(result.current[0]).toMatchObject({items: {length: 3}, refreshing: false});
  expect(phone.state.session.user.name).toBe('Asha');
});

it('spends no signal on a hidden screen until it is back in view', async () => {
  const listeners = {};
  let focused = true;
  const navigation = {
    isFocused: () => focused,
    addListener(event, listener) {
      listeners[event] = listener;
    },
  };
  function List() {
    usePaged(list, {});
    return null;
  }
  await renderOn(
    phone,
    <NavigationContext value={navigation}>
      <List />
    </NavigationContext>,
  );
  focused = false;
  await run(listeners.blur);
  await run(() => phone.data.store.dispatch(wentStale()));
  expect(api.count(LIST)).toBe(1);
  focused = true;
  await run(listeners.focus);
  expect(api.count(LIST)).toBe(2);
});

describe('the connection', () => {
  it("follows NetInfo, which probes the company's own server, and sends on reconnect", async () => {
    const {result} = await renderHookOn(phone, useOnline);
    expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe('http://127.0.0.1/health');
    const [report] = NetInfo.addEventListener.mock.lastCall;
    api.offline = true;
    await run(() => report({isConnected: false}));
    expect(result.current).toBe(false);
    await run(() => phone.scan('A'));
    api.offline = false;
    await run(() => report({isConnected: true, isInternetReachable: true}));
    expect([result.current, api.posted.length]).toEqual([true, 1]);
  });

  it('recovers by itself from a call that got no reply', async () => {
    api.next(LIST, 'lost');
    const {result} = await renderHookOn(phone, () => [
      useOnline(),
      usePaged(list, {}).items?.length,
    ]);
    expect(result.current).toEqual([false, undefined]);
    await settle(10_000);
    expect(result.current).toEqual([true, 50]);
  });
});

it("keeps a photo's cache key across tokens, and empties the cache at sign-out", async () => {
  const {result} = await renderHookOn(phone, () => useMedia().useSource('/media/1', 'thumbnail'));
  const first = result.current;
  expect(first.uri).toBe('http://127.0.0.1/media/1?size=thumbnail');
  await settle(14 * 60_000);
  expect(result.current.headers).not.toEqual(first.headers);
  expect(result.current.cacheKey).toBe(first.cacheKey);
  expect(Image.clearDiskCache).not.toHaveBeenCalled();
  await run(phone.data.session.signOut);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
