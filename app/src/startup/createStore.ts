import {combineSlices, configureStore, type UnknownAction} from '@reduxjs/toolkit';
import {FLUSH, PERSIST, persistReducer, REHYDRATE} from 'redux-persist';
import {api} from '../api/api';
import {effects} from '../store/effects';
import {persistence} from '../store/persistence';
import {sessionCleared} from '../store/session';
import {slices} from '../store/state';

const combined = combineSlices(api, ...slices);
type State = ReturnType<typeof combined>;

function rootReducer(state: State | undefined, action: UnknownAction): State {
  if (!state || !sessionCleared.match(action)) return combined(state, action);
  return {
    ...combined(undefined, action),
    api: api.reducer(state.api, api.util.resetApiState()),
    connection: {...state.connection, showingSaved: false},
    waitingLink: state.waitingLink,
  };
}

export const createStore = () =>
  configureStore({
    reducer: persistReducer<State, UnknownAction>(persistence, rootReducer),
    // The state holds the token, and actions carry passwords and pickup codes.
    devTools: __DEV__,
    middleware: defaults =>
      defaults({serializableCheck: {ignoredActions: [FLUSH, PERSIST, REHYDRATE]}})
        .prepend(effects.middleware)
        .concat(api.middleware),
  });

export type AppStore = ReturnType<typeof createStore>;
