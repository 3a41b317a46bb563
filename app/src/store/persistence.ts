import AsyncStorage from '@react-native-async-storage/async-storage';
import {createMigrate, createTransform, type MigrationManifest} from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import {sessionSlice, type SessionState} from './session';

/** Raise this when a saved shape changes, and add the step from the last shape under that number. */
const CACHE_VERSION = 1;
const migrations: MigrationManifest = {};

const withoutToken = createTransform(
  ({user}: SessionState) => ({user}),
  ({user}) => ({...sessionSlice.getInitialState(), user}),
  {whitelist: ['session']},
);

/** What redux-persist keeps on the phone, and how it opens what earlier releases kept. */
export const persistence = {
  key: 'carpool',
  version: CACHE_VERSION,
  storage: AsyncStorage,
  whitelist: ['session', 'changes', 'offlineCache', 'recents', 'tripDraft', 'unsentChat'],
  transforms: [withoutToken],
  // A field that a slice has gained since it was saved starts at its initial value.
  stateReconciler: autoMergeLevel2,
  migrate: createMigrate(migrations),
  timeout: 0,
};
