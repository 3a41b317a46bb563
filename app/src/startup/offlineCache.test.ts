import AsyncStorage from '@react-native-async-storage/async-storage';
import {waitFor} from '@testing-library/react-native';
import {persistStore} from 'redux-persist';
import {secureStore} from '../device/secureStore';
import {inKeychain} from '../store/effects';
import {
  answerSaved,
  codesKey,
  MAX_ANSWERS_PER_ENDPOINT,
  openAnswer,
  sealAnswer,
} from '../store/offlineCache';
import {sessionStarted} from '../store/session';
import {signOut} from '../api/session';
import {createStore, type AppStore} from './createStore';

const booking = {id: 'b1', pickupCode: '048291', trip: {id: 't1', note: null}};
const keychainSettled = () => inKeychain(async () => undefined);
const save = (store: AppStore, endpoint: string, path: string, data: unknown) =>
  store.dispatch(answerSaved(sealAnswer(endpoint, path, data)));

test('plain storage holds neither the token nor a code, and the code comes back', async () => {
  const store = createStore();
  const persistor = persistStore(store);
  await waitFor(() => expect(persistor.getState().bootstrapped).toBe(true));
  store.dispatch(sessionStarted({token: 'secret-token', user: null}));
  save(store, 'getMyBookings', '/bookings', {bookings: [booking]});
  await Promise.all([persistor.flush(), keychainSettled()]);

  const stored = await AsyncStorage.getItem('persist:carpool');
  expect(stored).toContain('b1');
  expect(stored).not.toMatch(/048291|secret-token/);
  expect(await openAnswer(store.getState().offlineCache.answers[0]!)).toEqual({
    bookings: [booking],
  });
});

test('browsing many rides stays bounded and never pushes out a booking', () => {
  const store = createStore();
  save(store, 'getBooking', '/bookings/b1', booking);
  for (let id = 0; id < 100; id++) save(store, 'getTrip', `/trips/${id}`, {id});
  const {answers} = store.getState().offlineCache;
  expect(answers).toHaveLength(MAX_ANSWERS_PER_ENDPOINT + 1);
  expect(answers.at(-1)?.path).toBe('/bookings/b1');
});

test('signing out wipes a code that was still being written', async () => {
  const store = createStore();
  save(store, 'getBooking', '/bookings/b1', booking);
  await store.dispatch(signOut());
  await keychainSettled();
  expect(store.getState().offlineCache.answers).toEqual([]);
  expect(await secureStore.get(codesKey('/bookings/b1'))).toBeNull();
});
