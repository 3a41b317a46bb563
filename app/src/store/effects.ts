import {createListenerMiddleware, isAnyOf} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {dismissAllNotifications, setReminders} from '../device/notifications';
import {secureStore} from '../device/secureStore';
import {CODES_KEY, inKeychain, readJson, SIGN_OUTS_KEY, writeJson} from './keychain';
import {rideRefused, ridesReceived, savedCodes} from './rides';
import {sessionCleared} from './session';
import type {RootState} from './state';

export const effects = createListenerMiddleware<RootState>();

effects.startListening({
  matcher: isAnyOf(ridesReceived, rideRefused),
  async effect(_, {getState, getOriginalState}) {
    const codes = savedCodes(getState().rides);
    if (shallowEqual(codes, savedCodes(getOriginalState().rides))) return;
    await inKeychain(() => writeJson(CODES_KEY, codes));
  },
});

async function wipeKeychain() {
  const signOuts = await readJson<string[]>(SIGN_OUTS_KEY, []);
  await secureStore.clear();
  await writeJson(SIGN_OUTS_KEY, signOuts);
}

effects.startListening({
  actionCreator: sessionCleared,
  async effect() {
    // Notifications quote messages, which the phone's next user must not find.
    await Promise.all([inKeychain(wipeKeychain), dismissAllNotifications(), setReminders([])]);
  },
});
