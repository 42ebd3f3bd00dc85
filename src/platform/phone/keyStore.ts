import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyStore } from '../../types/keyStore';

const PREFIX = 'app.overshoulder.chat.';

/** The iOS keychain or the Android keystore. No key moves to another device with a backup. */
export const keyStore: KeyStore = {
  async read(name) {
    const found = await getGenericPassword({ service: PREFIX + name });
    return found ? found.password : null;
  },
  async write(name, key) {
    await setGenericPassword(name, key, {
      service: PREFIX + name,
      // A call, and its chat, go on while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async remove(name) {
    await resetGenericPassword({ service: PREFIX + name });
  },
  async clear() {
    const services = await getAllGenericPasswordServices();
    await Promise.all(
      services
        .filter(service => service.startsWith(PREFIX))
        .map(service => resetGenericPassword({ service })),
    );
  },
};
