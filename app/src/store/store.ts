import {configureStore, type ThunkAction, type UnknownAction} from '@reduxjs/toolkit';
import {useDispatch, useSelector} from 'react-redux';
import {FLUSH, PERSIST, REHYDRATE} from 'redux-persist';
import {api} from '../api/api';
import {effects} from './effects';
import {reducer, type RootState} from './reducer';

export const createStore = () =>
  configureStore({
    reducer,
    // The state holds the token, and actions carry passwords and pickup codes.
    devTools: __DEV__,
    middleware: defaults =>
      defaults({serializableCheck: {ignoredActions: [FLUSH, PERSIST, REHYDRATE]}})
        .prepend(effects.middleware)
        .concat(api.middleware),
  });

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk = ThunkAction<Promise<void>, RootState, unknown, UnknownAction>;

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
