import {NativeModules} from 'react-native';

const native = {
  getGenericPasswordForOptions: jest.fn(),
  setGenericPasswordForOptions: jest.fn(),
  resetGenericPasswordForOptions: jest.fn(),
};
NativeModules.RNKeychainManager = native;
const {keychain} = jest.requireActual('../../src/device/phone/keychain');

beforeEach(() => {
  const stored = new Map();
  native.getGenericPasswordForOptions.mockImplementation(
    async ({service}) => stored.get(service) ?? false,
  );
  native.setGenericPasswordForOptions.mockImplementation(async ({service}, username, password) => {
    stored.set(service, {username, password});
    return {service};
  });
  native.resetGenericPasswordForOptions.mockImplementation(async ({service}) =>
    stored.delete(service),
  );
});

test('holds a secret until it is cleared', async () => {
  expect(await keychain.read()).toBeNull();
  await keychain.write('tokens');
  expect(await keychain.read()).toBe('tokens');
  await keychain.clear();
  expect(await keychain.read()).toBeNull();
});

test('keeps it out of backups, and asks for no fingerprint', async () => {
  await keychain.write('tokens');
  expect(native.setGenericPasswordForOptions.mock.lastCall[0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('a write that stored nothing is a failure', async () => {
  native.setGenericPasswordForOptions.mockResolvedValue(false);
  await expect(keychain.write('tokens')).rejects.toThrow('did not store');
});

test('a failed read is not taken for an empty keychain', async () => {
  native.getGenericPasswordForOptions.mockRejectedValue(new Error('Keystore is busy'));
  await expect(keychain.read()).rejects.toThrow('Keystore is busy');
});
