import {createListenerMiddleware, isAnyOf} from '@reduxjs/toolkit';
import {dismissAllNotifications} from '../device/notifications';
import {secureStore} from '../device/secureStore';
import {answerForgotten, answerSaved, codesKey} from './offlineCache';
import {sessionCleared} from './session';
import type {RootState} from './state';

export const effects = createListenerMiddleware<RootState>();

let keychainWork: Promise<unknown> = Promise.resolve();

/** Keychain writes run in order, so that a slow one can't land after a sign-out's wipe. */
export function inKeychain(write: () => Promise<unknown>) {
  keychainWork = keychainWork.then(write, write);
  return keychainWork;
}

const pathsWithCodes = ({offlineCache}: RootState) =>
  offlineCache.answers.filter(answer => answer.hasCodes).map(answer => answer.path);

effects.startListening({
  matcher: isAnyOf(answerSaved, answerForgotten),
  async effect(action, {getState, getOriginalState}) {
    const kept = pathsWithCodes(getState());
    const dropped = pathsWithCodes(getOriginalState()).filter(path => !kept.includes(path));
    await inKeychain(async () => {
      if (answerSaved.match(action) && kept.includes(action.payload.answer.path)) {
        const {answer, codes} = action.payload;
        await secureStore.set(codesKey(answer.path), JSON.stringify(codes));
      }
      for (const path of dropped) await secureStore.remove(codesKey(path));
    });
  },
});

effects.startListening({
  actionCreator: sessionCleared,
  async effect() {
    // Notifications quote messages, which the phone's next user must not find.
    await Promise.all([inKeychain(() => secureStore.clear()), dismissAllNotifications()]);
  },
});
