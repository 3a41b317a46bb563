import type {Phone} from '../harness/phone';

type Service = {service: string};

export const keychain = ({keychain: entries}: Phone) => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
  async setGenericPassword(username: string, password: string, {service}: Service) {
    if (!username || !password) throw new Error('you passed empty or null username/password');
    entries.set(service, {username, password});
    return {service, storage: 'keychain'};
  },
  getGenericPassword: async ({service}: Service) =>
    entries.has(service) && {...entries.get(service), service, storage: 'keychain'},
  async resetGenericPassword({service}: Service) {
    entries.delete(service);
    return true;
  },
  getAllGenericPasswordServices: async () => [...entries.keys()],
});

export const asyncStorage = ({storage}: Phone) => ({
  getItem: async (key: string) => storage.get(key) ?? null,
  setItem: async (key: string, value: string) => void storage.set(key, value),
  removeItem: async (key: string) => void storage.delete(key),
  getAllKeys: async () => [...storage.keys()],
});
