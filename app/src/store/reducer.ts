import AsyncStorage from '@react-native-async-storage/async-storage';
import {combineSlices, type UnknownAction} from '@reduxjs/toolkit';
import {createTransform, persistReducer} from 'redux-persist';
import {api} from '../api/api';
import {connectionSlice} from './connection';
import {offlineCacheSlice} from './offlineCache';
import {recentsSlice} from './recents';
import {sessionCleared, sessionSlice, type SessionState} from './session';
import {tripDraftSlice} from './tripDraft';
import {unsentChatSlice} from './unsentChat';

/** Raise this when a saved shape changes, and migrate what earlier releases saved. */
const CACHE_VERSION = 1;

const slices = combineSlices(
  api,
  sessionSlice,
  connectionSlice,
  offlineCacheSlice,
  recentsSlice,
  tripDraftSlice,
  unsentChatSlice,
);
export type RootState = ReturnType<typeof slices>;

function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (!state || !sessionCleared.match(action)) return slices(state, action);
  return {
    ...slices(undefined, action),
    api: api.reducer(state.api, api.util.resetApiState()),
    connection: {...state.connection, showingSaved: false},
  };
}

const withoutToken = createTransform(
  ({user}: SessionState) => ({user}),
  ({user}) => ({...sessionSlice.getInitialState(), user}),
  {whitelist: ['session']},
);

export const reducer = persistReducer<RootState, UnknownAction>(
  {
    key: 'carpool',
    version: CACHE_VERSION,
    storage: AsyncStorage,
    whitelist: ['session', 'offlineCache', 'recents', 'tripDraft', 'unsentChat'],
    transforms: [withoutToken],
    migrate: async saved => (saved?._persist.version === CACHE_VERSION ? saved : undefined),
    timeout: 0,
  },
  rootReducer,
);
