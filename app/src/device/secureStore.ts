import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {SecureStore} from './types';

const PREFIX = 'com.studentcarpool.app.secure.';

export const secureStore: SecureStore = {
  async get(key) {
    const entry = await getGenericPassword({service: PREFIX + key});
    return entry ? entry.password : null;
  },
  async set(key, value) {
    const saved = await setGenericPassword(key, value, {
      service: PREFIX + key,
      // Never synced to iCloud or restored onto another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!saved) throw new Error(`The keychain refused to save ${key}.`);
  },
  async remove(key) {
    await resetGenericPassword({service: PREFIX + key});
  },
  async clear() {
    const services = await getAllGenericPasswordServices();
    const ours = services.filter(service => service.startsWith(PREFIX));
    await Promise.all(ours.map(service => resetGenericPassword({service})));
  },
};
