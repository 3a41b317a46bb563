import type {Notice} from '@carpool/core';
import {nanoid} from 'nanoid';

export interface PushService {
  /** Gives the token by which the server reaches this phone. */
  register(): Promise<string>;
  /** Returns a function that stops listening. */
  onMessage(listener: (notice: Notice) => void): () => void;
}

/** Has no vendor behind it, so it hears only the test events given to `fire`. */
export function createLocalPush(log: (line: string) => void) {
  const listeners = new Set<(notice: Notice) => void>();
  const service: PushService = {
    async register() {
      log('Push: registered a local token');
      return `local-${nanoid()}`;
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
  return {
    ...service,
    fire(notice: Notice) {
      log(`Push: ${notice.kind} notice ${notice.id}`);
      listeners.forEach(listener => listener(notice));
    },
  };
}

export const pushService = createLocalPush(line => __DEV__ && console.info(line));
