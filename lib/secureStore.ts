import * as Keychain from 'react-native-keychain';

/** Holds the session in the iOS keychain or behind the Android keystore. */
export const secureStore = {
  async getItem(service: string) {
    const entry = await Keychain.getGenericPassword({ service });
    return entry ? entry.password : null;
  },
  async setItem(service: string, value: string) {
    await Keychain.setGenericPassword(service, value, {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // A session is about 2,000 characters, more than the RSA store takes.
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async removeItem(service: string) {
    await Keychain.resetGenericPassword({ service });
  },
};
