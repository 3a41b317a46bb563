import type {Booking, Me} from '@carpool/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import axios, {AxiosError} from 'axios';
import phone from '../../../server/test/release/fixtures/1.0.0/phone.json';
import {signedIn, signOut} from '../api/session';
import {secureStore} from '../device/secureStore';
import {onlineChanged} from '../store/connection';
import {CODES_KEY, SIGN_OUTS_KEY} from '../store/keychain';
import {
  concernsRides,
  ridesReceived,
  savedBooking,
  savedMyBookings,
  savedPostedTrips,
  savedTrip,
} from '../store/rides';
import {MAX_SAVED} from '../store/rides/storage';
import type {AppStore} from './createStore';
import {startStore} from './startStore';

jest.useFakeTimers();
const settle = () => jest.advanceTimersByTimeAsync(1000);
const network = jest.fn();
axios.defaults.adapter = network;

beforeEach(async () => {
  network.mockRejectedValue(new AxiosError('Network Error'));
  await Promise.all([AsyncStorage.clear(), secureStore.clear()]);
});

async function restart() {
  await settle();
  const store = startStore();
  await settle();
  return store;
}

async function startSignedIn() {
  const store = await restart();
  await store.dispatch(signedIn({token: 'secret-token', user: {id: 'ann'} as Me}));
  return store;
}

const trip = (id: string, more?: object) => ({
  id,
  status: 'open',
  pickupNote: '',
  departAt: `2027-03-0${id.at(-1)}T10:00:00Z`,
  ...more,
});
const booking = (day: number, more?: object) => ({
  id: `b${day}`,
  tripId: `t${day}`,
  trip: trip(`t${day}`),
  role: 'rider',
  status: 'held',
  seatNo: 2,
  fareCents: 4000,
  pickupCode: `04829${day}`,
  ...more,
});
const CANCELLED = {status: 'cancelled_rider', pickupCode: undefined};
const UPCOMING = '/me/bookings?when=upcoming';

const receive = (store: AppStore, path: string, data: object, askedAt = Date.now()) =>
  store.dispatch(ridesReceived({path, data, askedAt, arrivedAt: Date.now()}));
const listed = (store: AppStore, when: 'upcoming' | 'past') =>
  savedMyBookings(store.getState().rides, when)?.pages[0]?.bookings.map(({id}) => id);

test('plain storage holds neither the token nor a code, and the code comes back', async () => {
  receive(await startSignedIn(), UPCOMING, {bookings: [booking(1)]});
  const {rides} = (await restart()).getState();
  expect(await AsyncStorage.getItem('persist:carpool')).not.toMatch(/048291|secret-token/);
  expect(savedBooking(rides, 'b1')).toMatchObject(booking(1));
});

test("a change's answer moves its booking between the lists, and an older answer can't undo it", async () => {
  const store = await startSignedIn();
  receive(store, UPCOMING, {bookings: [booking(2)]});
  receive(store, '/trips/t1/bookings', booking(1));
  expect(listed(store, 'upcoming')).toEqual(['b1', 'b2']);
  receive(store, '/bookings/b2/cancel', booking(2, CANCELLED));
  receive(store, UPCOMING, {bookings: [booking(2)]}, Date.now() - 1);
  expect([listed(store, 'upcoming'), listed(store, 'past')]).toEqual([['b1'], ['b2']]);
  await settle();
  expect(await secureStore.get(CODES_KEY)).toBe('{"b1":"048291"}');
});

test('a booking that its page leaves out is shown no more, but those of later pages are', async () => {
  const store = await startSignedIn();
  receive(store, UPCOMING, {bookings: [1, 2, 3].map(day => booking(day))});
  receive(store, UPCOMING, {bookings: [booking(2)], nextCursor: 'more'});
  expect(listed(store, 'upcoming')).toEqual(['b2', 'b3']);
  expect(savedBooking(store.getState().rides, 'b1')).toBeUndefined();
});

test('a trip seen cancelled ends its booking, and a summary keeps the rest of a trip', async () => {
  const store = await startSignedIn();
  receive(store, '/trips/t1', trip('t1', {route: 'I-81', seats: []}));
  receive(store, '/bookings/b1', booking(1, {trip: trip('t1', {pickupNote: 'North gate'})}));
  expect(savedTrip(store.getState().rides, 't1')).toMatchObject({
    route: 'I-81',
    pickupNote: 'North gate',
    myBookingId: 'b1',
  });
  receive(store, '/trips/t1', trip('t1', {route: 'I-81', seats: [], status: 'cancelled'}));
  expect(savedBooking(store.getState().rides, 'b1')).toMatchObject({
    status: 'cancelled_driver',
    pickupCode: undefined,
  });
});

test('other answers that speak of bookings and trips are left alone', () => {
  for (const data of [
    {bookings: 2, trips: 1},
    {trips: ['t1', null]},
    {trips: [{id: 't1', departAt: ''}]},
  ])
    expect(concernsRides({path: '/other', data, askedAt: 0, arrivedAt: 0})).toBe(false);
});

test('browsing many rides stays bounded and never pushes out a booking', async () => {
  const store = await startSignedIn();
  receive(store, '/bookings/b1', booking(1), 0);
  for (let id = 0; id <= MAX_SAVED; id++)
    receive(store, `/trips/${id}`, trip(`${id}-1`, {route: ''}));
  const {rides} = (await restart()).getState();
  expect(Object.keys(rides.trips)).toHaveLength(MAX_SAVED);
  expect(savedBooking(rides, 'b1')).toBeDefined();
});

test('an offline sign-out wipes a code still being written, and later ends the session', async () => {
  const store = await startSignedIn();
  receive(store, '/bookings/b1', booking(1));
  await store.dispatch(signOut());
  const restarted = await restart();
  expect(restarted.getState()).toMatchObject({session: {token: null}, rides: {bookings: {}}});
  expect(await secureStore.get(CODES_KEY)).toBeNull();

  network.mockClear().mockResolvedValue({data: {}, status: 200});
  restarted.dispatch(onlineChanged(true));
  await settle();
  expect(network.mock.calls).toMatchObject([
    [{url: 'https://carpool.test/auth/signout', headers: {Authorization: 'Bearer secret-token'}}],
  ]);
  expect(await secureStore.get(SIGN_OUTS_KEY)).toBeNull();
});

test('what 1.0.0 saved opens whole, and again once it has been saved in the new shape', async () => {
  const stored = phone.storage['persist:carpool'];
  await AsyncStorage.setItem('persist:carpool', stored);
  for (const [key, value] of Object.entries(phone.keychain)) await secureStore.set(key, value);
  const {session, offlineCache} = JSON.parse(stored);
  const answers: {endpoint: string; path: string; json: string}[] =
    JSON.parse(offlineCache).answers;
  const codes = JSON.parse(phone.keychain['pickup-codes:/me/bookings?when=upcoming']);
  const bookings: Booking[] = JSON.parse(
    answers.find(({path}) => path === UPCOMING)!.json,
  ).bookings;
  const trips = answers
    .filter(({endpoint}) => endpoint === 'getTrip')
    .map(({json}) => JSON.parse(json));

  for (const store of [await restart(), await restart()]) {
    const {rides, session: opened} = store.getState();
    expect(opened).toMatchObject({...JSON.parse(session), token: phone.keychain['session-token']});
    expect(savedMyBookings(rides, 'upcoming')?.pages[0]?.bookings).toMatchObject(
      bookings.map(one => ({...one, pickupCode: codes[one.id]})),
    );
    expect(trips.map(({id}) => savedTrip(rides, id))).toMatchObject(trips);
    expect(savedTrip(rides, trips[0].id)?.driver.driverRatingAvg).toBe(trips[0].driver.ratingAvg);
    expect(savedPostedTrips(rides, 'upcoming')?.pages[0]?.trips).toEqual([]);
  }
  expect(await secureStore.get(`pickup-codes:${UPCOMING}`)).toBeNull();
});
