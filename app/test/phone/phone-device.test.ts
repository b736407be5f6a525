import * as Sentry from '@sentry/react-native';
import {createPhoneDevice} from '../../src/device/phone/phone-device';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@sentry/react-native', () => ({init: jest.fn()}));
jest.mock('../../src/device/phone/contacts', () => ({}));
jest.mock('../../src/device/phone/date-picker', () => ({}));
jest.mock('../../src/device/phone/keychain', () => ({}));
jest.mock('../../src/device/phone/photos', () => ({}));
jest.mock('../../src/device/phone/scanner', () => ({}));

const apiUrl = 'https://brakeline.example.com';

test('crash reports are off without a DSN', () => {
  expect(createPhoneDevice({apiUrl, sentryDsn: ''}).crashReports).toBeUndefined();
  expect(Sentry.init).not.toHaveBeenCalled();
  const sentryDsn = 'https://key@sentry.invalid/1';
  expect(createPhoneDevice({apiUrl, sentryDsn}).crashReports).toBeDefined();
});

test('an address may end in a slash', () => {
  expect(createPhoneDevice({apiUrl: `${apiUrl}/`}).apiUrl).toBe(apiUrl);
});

test('wiping the cache cannot reach the outbox', async () => {
  const {durableStorage, cacheStorage} = createPhoneDevice({apiUrl});
  await durableStorage.setItem('outbox', '[1]');
  expect(await cacheStorage.getAllKeys()).toEqual([]);
  expect(await durableStorage.getAllKeys()).toEqual(['outbox']);
});
