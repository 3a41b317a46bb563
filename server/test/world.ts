import {
  HOUR,
  shift,
  type Booking,
  type Car,
  type Layout,
  type NewBooking,
  type NewTrip,
  type Outbox,
  type Place,
  type Trip,
  type Year,
} from '@carpool/core';
import {randomUUID} from 'node:crypto';
import {startSession} from '../src/features/members/accounts/sessions';
import {createStandIn, type StandInOptions} from '../src/entry/stand-in/stand-in';
import {openFreshDatabase} from './fresh-database';

export {closeIdleDatabases} from './fresh-database';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
type Headers = Record<string, string>;

export interface StudentOptions {
  name?: string;
  year?: Year;
  domain?: string;
}

export interface TripOptions extends Partial<NewTrip> {
  from?: string;
  to?: string;
  hoursAhead?: number;
}

/** A Monday morning, clear of daylight saving changes. */
export const TEST_START = new Date('2027-02-01T15:00:00Z');

/** The whole server, with its clock held, and short ways to set a scene through its API. */
export async function createWorld(options: StandInOptions = {}) {
  const db = options.databaseUrl ? undefined : await openFreshDatabase();
  const standIn = await createStandIn({db, ...options});
  const {app, services, clock, workers} = standIn;
  clock.set(TEST_START);

  function clientFor(token?: string) {
    const call =
      (method: Method) =>
      async <Body = unknown>(url: string, payload?: object, headers: Headers = {}) => {
        const authorization = token ? {authorization: `Bearer ${token}`} : {};
        const reply = await app.inject({
          method,
          url,
          payload,
          headers: {...authorization, ...headers},
        });
        return {status: reply.statusCode, body: (reply.body ? reply.json() : undefined) as Body};
      };
    return {
      get: call('GET'),
      post: call('POST'),
      put: call('PUT'),
      patch: call('PATCH'),
      delete: call('DELETE'),
    };
  }

  async function succeeded<Body>(call: Promise<{status: number; body: Body}>): Promise<Body> {
    const {status, body} = await call;
    if (status >= 300) throw new Error(`Set-up call gave ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  /** A verified, signed-in student. Stored directly, since hashing passwords would slow every test. */
  async function student({
    name = 'Sam Rider',
    year = 'junior',
    domain = 'cornell.edu',
  }: StudentOptions = {}) {
    const email = `${randomUUID()}@${domain}`;
    const now = clock.now();
    const {id} = await services.db
      .insertInto('users')
      .values(row => ({
        email,
        emailKey: email,
        passwordHash: '',
        name,
        year,
        yearConfirmedAt: now,
        schoolId: row
          .selectFrom('schoolDomains')
          .select('schoolId')
          .where('emailDomain', '=', domain)
          .limit(1),
        dob: '2005-04-12',
        createdAt: now,
      }))
      .returning('id')
      .executeTakeFirstOrThrow();
    const token = await startSession(services.db, id, now);
    return {id, email, name, token, ...clientFor(token)};
  }
  type Student = Awaited<ReturnType<typeof student>>;

  /** A student with a car and a payout account. */
  async function driver({
    layout = 5,
    bankToken = 'btok_ok',
    plate,
    ...who
  }: StudentOptions & {layout?: Layout; bankToken?: string; plate?: string} = {}) {
    const person = await student({name: 'Dana Driver', ...who});
    const car = await succeeded(
      person.post<Car>('/cars', {model: 'Honda Civic', color: 'Blue', layout, plate}),
    );
    await succeeded(person.put('/me/payout-account', {bankToken}));
    return {...person, carId: car.id};
  }

  function place(query: string): Place {
    const [found] = services.geography.searchPlaces(query);
    if (!found) throw new Error(`No place is called ${query}`);
    return found;
  }

  /** The body of POST /trips: by default Ithaca to New York, $40, in 72 hours. */
  const tripBody = (
    carId: string,
    {from = 'Ithaca, NY', to = 'New York City', hoursAhead = 72, ...rest}: TripOptions = {},
  ): NewTrip => ({
    originId: place(from).id,
    destId: place(to).id,
    departAt: shift(clock.now(), hoursAhead * HOUR).toISOString(),
    priceCents: 4000,
    carId,
    ...rest,
  });

  async function setClock(now: Date | string) {
    clock.set(new Date(now));
    await workers.runDue();
  }

  return {
    ...standIn,
    guest: clientFor(),
    clientFor,
    succeeded,
    student,
    driver,
    place,
    tripBody,
    setClock,
    advance: (milliseconds: number) => setClock(shift(clock.now(), milliseconds)),
    postTrip: (by: Student & {carId: string}, trip?: TripOptions) =>
      succeeded(by.post<Trip>('/trips', tripBody(by.carId, trip))),
    book: (rider: Student, trip: {id: string}, booking: Partial<NewBooking> = {}) =>
      succeeded(
        rider.post<Booking>(`/trips/${trip.id}/bookings`, {
          seat: 2,
          cardToken: 'tok_ok',
          ...booking,
        }),
      ),
    /** Moves the clock to departure and enters the code. */
    async board(by: Student, booking: Booking) {
      await setClock(booking.trip.departAt);
      return succeeded(
        by.post<Booking>(`/bookings/${booking.id}/code`, {code: booking.pickupCode}),
      );
    },
    mailTo: async (to: string) =>
      (await succeeded(clientFor().get<Outbox>(`/dev/outbox?to=${encodeURIComponent(to)}`))).mail,
  };
}

export type World = Awaited<ReturnType<typeof createWorld>>;
export type Student = Awaited<ReturnType<World['student']>>;
