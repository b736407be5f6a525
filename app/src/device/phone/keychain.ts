import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {Keychain} from '../device';

const service = 'brakeline.session';

export const keychain: Keychain = {
  async read() {
    const stored = await getGenericPassword({service});
    return stored ? stored.password : null;
  },

  async write(secret) {
    const stored = await setGenericPassword('session', secret, {
      service,
      // The outbox may still be sending once the phone is locked, and no backup may carry a sign-in.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) {
      throw new Error('The keychain did not store the sign-in.');
    }
  },

  async clear() {
    await resetGenericPassword({service});
  },
};
