import type {DeviceToken, Me, Suggestions} from '@carpool/core';
import {isAnyOf} from '@reduxjs/toolkit';
import {secureStore} from '../device/secureStore';
import type {AppThunk} from '../store';
import {inFrontChanged, onlineChanged} from '../store/connection';
import {effects} from '../store/effects';
import {
  CODES_KEY,
  inKeychain,
  readJson,
  SIGN_OUTS_KEY,
  TOKEN_KEY,
  writeJson,
} from '../store/keychain';
import {suggestionsLoaded} from '../store/recents';
import {codesRestored} from '../store/rides';
import {sessionCleared, sessionStarted, userLoaded} from '../store/session';
import {api} from './api';
import {saveDeviceToken} from './deviceToken';
import {ask} from './http';
import {meApi} from './me';
import {searchApi, SUGGESTIONS_PATH} from './search';

const readSignOuts = () => readJson<string[]>(SIGN_OUTS_KEY, []);

const editSignOuts = (edit: (tokens: string[]) => string[]) =>
  inKeychain(async () => writeJson(SIGN_OUTS_KEY, edit(await readSignOuts())));

/** Ends each session that was signed out of here. One that can't be ended waits for the next try. */
async function finishSignOuts() {
  for (const token of await inKeychain(readSignOuts)) {
    const {error} = await ask({url: '/auth/signout', method: 'POST'}, token);
    if (!error || error.status === 401)
      await editSignOuts(tokens => tokens.filter(other => other !== token));
  }
}

/** Signs out here at once, with or without a network. The server is told as soon as it can be. */
export const signOut = (): AppThunk => async (dispatch, getState) => {
  const {token} = getState().session;
  if (token) void editSignOuts(tokens => [...tokens, token]);
  dispatch(sessionCleared({expired: false}));
};

export const signedIn =
  ({token, user}: {token: string; user: Me}): AppThunk =>
  async dispatch => {
    // Nothing of whoever used this phone before may reach the new session.
    await dispatch(signOut());
    await inKeychain(() => secureStore.set(TOKEN_KEY, token));
    dispatch(sessionStarted({token, user}));
  };

/** The keychain outlives the cache, which a reinstall drops. Fetches what the first screen needs. */
const refill =
  (token: string): AppThunk<Promise<Me | null>> =>
  async dispatch => {
    const read = async <Data>(url: string) => (await ask({url}, token)).data as Data | undefined;
    const [user, rides] = await Promise.all([read<Me>('/me'), read<Suggestions>(SUGGESTIONS_PATH)]);
    if (user && rides) {
      dispatch(suggestionsLoaded(rides));
      const answer = {endpointName: 'getSuggestions', arg: undefined, value: rides} as const;
      dispatch(searchApi.util.upsertQueryEntries([answer]));
    }
    return user ?? null;
  };

export const restoreSession = (): AppThunk => async (dispatch, getState) => {
  const token = await secureStore.get(TOKEN_KEY).catch(() => null);
  const user = token ? (getState().session.user ?? (await dispatch(refill(token)))) : null;
  dispatch(codesRestored(await readJson(CODES_KEY, {})));
  dispatch(sessionStarted({token: user && token, user}));
};

export async function renewDeviceToken(token: string) {
  const {data} = await ask({url: '/me/device-token'}, token);
  if (data) await saveDeviceToken((data as DeviceToken).deviceToken);
}

effects.startListening({
  predicate: meApi.endpoints.getMe.matchFulfilled,
  effect: ({payload}, {dispatch}) => void dispatch(userLoaded(payload)),
});

effects.startListening({
  actionCreator: sessionCleared,
  effect: (_, {dispatch}) => void dispatch(api.util.resetApiState()),
});

effects.startListening({
  matcher: isAnyOf(sessionCleared, sessionStarted, onlineChanged, inFrontChanged),
  effect: finishSignOuts,
});
