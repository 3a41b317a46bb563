import AsyncStorage from '@react-native-async-storage/async-storage';
import {createTransform} from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import {CACHE_VERSION, migrate} from './migrations';
import {forStorage} from './rides';
import {upcomingThreads} from './savedChat';
import {sessionSlice, type SessionState} from './session';
import type {RootState} from './state';

const withoutToken = createTransform(
  ({user}: SessionState) => ({user}),
  ({user}) => ({...sessionSlice.getInitialState(), user}),
  {whitelist: ['session']},
);

const boundedRides = createTransform(forStorage, null, {whitelist: ['rides']});

const boundedChat = createTransform(
  (chat: RootState['savedChat'], _, state) => upcomingThreads(chat, (state as RootState).rides),
  null,
  {whitelist: ['savedChat']},
);

/** What redux-persist keeps on the phone, and how it opens what earlier releases kept. */
export const persistence = {
  key: 'carpool',
  version: CACHE_VERSION,
  storage: AsyncStorage,
  whitelist: [
    'session',
    'changes',
    'rides',
    'savedChat',
    'recents',
    'tripDraft',
    'unsentChat',
    'waitingLink',
  ],
  transforms: [withoutToken, boundedRides, boundedChat],
  // A field that a slice has gained since it was saved starts at its initial value.
  stateReconciler: autoMergeLevel2,
  migrate,
  timeout: 0,
};
