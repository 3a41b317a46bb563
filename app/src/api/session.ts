import type {DeviceToken, Me} from '@carpool/core';
import {ask} from './http';
import {secureStore} from '../device/secureStore';
import {effects, inKeychain} from '../store/effects';
import {sessionCleared, sessionStarted, userLoaded} from '../store/session';
import {api} from './api';
import {saveDeviceToken} from './deviceToken';
import {meApi} from './me';
import type {AppThunk} from '../store';

const TOKEN_KEY = 'session-token';

/** Signs out here at once, with or without a network, and asks the server to end the session. */
export const signOut = (): AppThunk => async (dispatch, getState) => {
  const {token} = getState().session;
  dispatch(sessionCleared({expired: false}));
  if (token) void ask({url: '/auth/signout', method: 'POST'}, token);
};

export const signedIn =
  ({token, user}: {token: string; user: Me}): AppThunk =>
  async dispatch => {
    // Nothing of whoever used this phone before may reach the new session.
    await dispatch(signOut());
    await inKeychain(() => secureStore.set(TOKEN_KEY, token));
    dispatch(sessionStarted({token, user}));
  };

export const restoreSession = (): AppThunk => async (dispatch, getState) => {
  const token = await secureStore.get(TOKEN_KEY).catch(() => null);
  // The keychain outlives the cache, which a reinstall drops.
  const user = token
    ? (getState().session.user ?? (((await ask({url: '/me'}, token)).data ?? null) as Me | null))
    : null;
  dispatch(sessionStarted({token: user && token, user}));
};

effects.startListening({
  predicate: meApi.endpoints.getMe.matchFulfilled,
  effect: ({payload}, {dispatch}) => void dispatch(userLoaded(payload)),
});

effects.startListening({
  actionCreator: sessionStarted,
  async effect({payload: {token}}) {
    const answer = token ? await ask({url: '/me/device-token'}, token) : undefined;
    if (answer?.data) await saveDeviceToken((answer.data as DeviceToken).deviceToken);
  },
});

effects.startListening({
  actionCreator: sessionCleared,
  effect: (_, {dispatch}) => void dispatch(api.util.resetApiState()),
});
