import {startSession} from '../../src/features/members/accounts/sessions';
import {unsubscribeQuery} from '../../src/features/notices/unsubscribe';
import {accountCalls, newAddress, PASSWORD} from '../accounts';
import type {Scene, ViewerName} from './scene';
import {DAY, shift} from '@carpool/core';

export interface Call {
  /** Fills the route's one path parameter. */
  id?: string;
  query?: Record<string, string>;
  body?: object;
  /** Another session of the viewer's. */
  token?: string;
}

type Viewer = Scene['people'][ViewerName];
type Calls = (scene: Scene, viewer: Viewer) => Call[] | Promise<Call[]>;

const plain =
  (body?: object): Calls =>
  () => [{body}];
const everyone = ({people}: Scene) => Object.values(people);
const eachPerson: Calls = scene => everyone(scene).map(({id}) => ({id}));
const eachAddress =
  (body?: object): Calls =>
  scene =>
    everyone(scene).map(({email}) => ({body: {email, ...body}}));
const eachTrip =
  (body?: object): Calls =>
  ({trip, past}) =>
    [trip, past.trip].map(({id}) => ({id, body}));
const eachBooking =
  (body?: object): Calls =>
  ({booking, fellowsBooking, past}) =>
    [booking.id, fellowsBooking.id, ...past.bookingIds].map(id => ({id, body}));
const eachPeriod: Calls = () => ['upcoming', 'past'].map(when => ({query: {when}}));

/**
 * What to send to each route, aimed at other people's things as well as the viewer's own.
 * They run in this order, so those that end a booking, a trip or a session come last.
 */
export const CALLS: Record<string, Calls> = {
  'GET /health': plain(),
  'POST /outcomes': plain({key: 'a key'}),
  'GET /auth/schools': scene => everyone(scene).map(({email}) => ({query: {email}})),
  'POST /auth/signup': eachAddress({
    password: PASSWORD,
    name: 'A',
    year: 'grad',
    dob: '1999-01-01',
  }),
  'POST /auth/resend': eachAddress(),
  'POST /auth/reset': eachAddress(),
  'POST /auth/verify': async ({world}) => {
    const {signUp, mailedToken} = accountCalls(world);
    const email = newAddress();
    await signUp(email);
    return [{body: {token: await mailedToken(email), password: PASSWORD}}];
  },
  'POST /auth/link': async ({world}, {email}) => {
    const {reset, mailedToken} = accountCalls(world);
    await reset({email});
    return [{body: {kind: 'reset', token: await mailedToken(email)}}];
  },
  'POST /auth/signin': ({people}, {email}) => [
    {body: {email: people.rider.email, password: 'not their password'}},
    {body: {email, password: PASSWORD}},
  ],

  'GET /me': plain(),
  'GET /me/device-token': plain(),
  'GET /me/deletion': plain(),
  'PATCH /me': plain({bio: 'Hello'}),
  'PUT /me/photo': ({photo}) => [{body: photo}],
  'GET /photos/{token}': async ({world}) =>
    world.services.db.selectFrom('photos').select('token as id').execute(),
  'DELETE /me/photo': plain(),
  'GET /users/{id}': eachPerson,
  'GET /users/{id}/reviews': eachPerson,
  'GET /me/ratings-owed': plain(),
  'POST /ratings': ({past}) => past.bookingIds.map(bookingId => ({body: {bookingId, stars: 4}})),

  'GET /places': () => [{query: {q: 'Ithaca'}}],
  'GET /directions': ({wanted}) => [{query: wanted}],
  'GET /trips': ({wanted}) => [{query: wanted}],
  'GET /trips/calendar': ({wanted}) => [{query: {...wanted, month: wanted.date.slice(0, 7)}}],
  'GET /trips/suggested': plain(),
  'POST /alerts': ({wanted}) => [{body: wanted}],
  'GET /demand': ({wanted}) => [{query: wanted}, {query: {origin: wanted.origin}}],
  'POST /cars': plain({model: 'Mazda 3', color: 'Red', layout: 5}),
  'GET /cars': plain(),
  'POST /trips': ({world, people}, {carId}) =>
    [people.rider.carId, carId].map(id => ({body: world.tripBody(id, {hoursAhead: 30})})),
  'DELETE /cars/{id}': ({people}, {carId}) => [people.rider.carId, carId].map(id => ({id})),
  'GET /alerts': plain(),
  'DELETE /alerts/{id}': ({world}) => world.services.db.selectFrom('alerts').select('id').execute(),
  'GET /trips/{id}': eachTrip(),
  'GET /preview': ({sharedPaths}) => sharedPaths.map(path => ({query: {path}})),
  'PATCH /trips/{id}': eachTrip({pickupNote: 'By the library'}),
  'GET /me/trips': eachPeriod,

  'GET /trips/{id}/bookings': eachTrip(),
  'GET /me/riders/{id}/bookings': eachPerson,
  'GET /bookings/{id}': eachBooking(),
  'GET /me/bookings': eachPeriod,
  'PUT /bookings/{id}/card': eachBooking({cardToken: 'tok_ok'}),
  'PUT /me/payout-account': plain({bankToken: 'btok_ok'}),
  'GET /payouts': plain(),
  'GET /bookings/{id}/messages': eachBooking(),
  'POST /bookings/{id}/messages/read': eachBooking({upTo: '1'}),
  'POST /trips/{id}/messages': eachTrip({body: 'Running late'}),
  'POST /bookings/{id}/chat-ticket': eachBooking(),
  'GET /me/unread': plain(),
  'GET /notices': plain(),
  'GET /me/mail': plain(),
  'PATCH /me/mail': plain({messages: true}),
  'POST /unsubscribe': ({world, people}, {id}) => {
    const own = unsubscribeQuery(world.services, 'messages', id);
    return [{query: own}, {query: {...own, user: people.rider.id}}];
  },
  'POST /notices/read': plain({upTo: '1'}),
  'PUT /me/push-token': () => [{body: {pushToken: crypto.randomUUID()}}],
  'POST /reports': ({people, booking}) =>
    [booking.id, undefined].map(bookingId => ({
      body: {userId: people.rider.id, bookingId, reason: 'no_show'},
    })),

  'POST /trips/{id}/bookings': ({trip}) =>
    [2, 4].map(seat => ({id: trip.id, body: {seat, cardToken: 'tok_ok'}})),
  'POST /bookings/{id}/code': ({booking: {id, pickupCode}}) =>
    [pickupCode === '000000' ? '111111' : '000000', pickupCode].map(code => ({id, body: {code}})),
  'POST /bookings/{id}/absence': async ({world, booking}, viewer) => {
    const host = await world.driver();
    const now = world.clock.now();
    world.clock.set(shift(now, -2 * DAY));
    const missed = await world.book(viewer, await world.postTrip(host, {hoursAhead: 24}));
    world.clock.set(now);
    return [{id: missed.id}, {id: booking.id}];
  },
  'POST /bookings/{id}/remove': async ({world, people, trip, booking}, {id}) => [
    {id: booking.id},
    ...(id === people.driver.id
      ? [{id: (await world.book(await world.student(), trip, {seat: 5})).id}]
      : []),
  ],
  'POST /bookings/{id}/cancel': eachBooking(),
  'POST /trips/{id}/complete': eachTrip(),
  'POST /trips/{id}/cancel': eachTrip(),
  'PUT /blocks/{id}': eachPerson,
  'GET /blocks': plain(),
  'DELETE /blocks/{id}': eachPerson,
  'POST /auth/signout': async ({world}, {id}) => [
    {token: await startSession(world.services.db, id, world.clock.now())},
  ],
  'DELETE /me': plain({password: PASSWORD}),
};
