import type {SecureStore} from './types';

const PREFIX = 'carpool.secure.';

export const secureStore: SecureStore = {
  get: async key => localStorage.getItem(PREFIX + key),
  set: async (key, value) => localStorage.setItem(PREFIX + key, value),
  remove: async key => localStorage.removeItem(PREFIX + key),
  async clear() {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(PREFIX)) localStorage.removeItem(key);
    }
  },
};
