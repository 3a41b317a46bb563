import type {Booking, PostedTrips, Trip} from '@carpool/core';
import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {createDice, type Dice} from '../simulation/dice';
import type {Student, World} from '../world';
import type {Cluster} from './cluster';
import type {Action, Journal} from './journal';
import type {Call} from './server-process';

const CLIENTS = 12;
/** So few that clients keep meeting at one seat, and at one booking. */
const TRIPS_IN_PLAY = 3;
const BOOKINGS_IN_PLAY = 8;
const CARDS = ['tok_ok', 'tok_ok', 'tok_ok', 'tok_timeout', 'tok_declined'];
/** Code entry is open and cancelling costs 30%, or else cancelling is free. */
const HOURS_AHEAD = [1.9, 1.9, 1.9, 60];

type Driver = Awaited<ReturnType<World['driver']>>;

const several = <Made>(count: number, make: () => Promise<Made>) =>
  Promise.all(Array.from({length: count}, make));

/** Clients that post, book, enter codes and cancel on either server, until `stop`. */
export async function startTraffic(
  {world, servers}: Cluster,
  journal: Journal,
  {seed, students}: {seed: number; students: number},
) {
  const riders = await several(students, () => world.student());
  const drivers = await several(students / 10, () => world.driver());
  const trips: {id: string; driver: Driver}[] = [];
  const bookings: {booking: Booking; rider: Student; driver: Driver}[] = [];
  let running = true;

  /** Gives the answer if it is a success. Half of those who hear nothing try again, as people do. */
  async function ask<Body>(dice: Dice, action: Action, subject: string, route: string, call: Call) {
    do {
      const server = dice.pick(servers.filter(({isUp}) => isUp));
      const reply = await server?.call<Body>(route, call).catch((error: Error) => {
        if (server.isUp) journal.faults.push(`${route} got no answer: ${error.cause ?? error}`);
      });
      if (reply && reply.status < 500) {
        journal.note(action, subject, reply.status < 300 ? 'acknowledged' : 'refused');
        return reply.status < 300 ? reply.body : undefined;
      }
      if (reply && !reply.headers.has('retry-after')) {
        journal.faults.push(`${route} answered ${reply.status}`);
      }
      journal.note(action, subject, 'unknown');
      await sleep(200);
    } while (running && dice.chance(0.5));
    return undefined;
  }

  async function create<Body>(dice: Dice, action: Action, route: string, call: Call) {
    const key = randomUUID();
    const headers = {'idempotency-key': key};
    const made = await ask<Body>(dice, action, key, route, {...call, headers});
    return made && {...made, key};
  }

  async function post(dice: Dice) {
    const driver = dice.pick(drivers);
    // Nobody is in two cars at once, so this frees the driver, and the riders too.
    const posted = await ask<PostedTrips>(dice, 'list', driver.id, 'GET /me/trips', {
      token: driver.token,
    });
    for (const {id} of posted?.trips ?? []) await cancelTrip(dice, {id, driver});
    const body = world.tripBody(driver.carId, {
      hoursAhead: dice.pick(HOURS_AHEAD),
      priceCents: dice.between(15, 60) * 100,
    });
    const trip = await create<Trip>(dice, 'post', 'POST /trips', {token: driver.token, body});
    if (trip) trips.push({id: trip.id, driver});
  }

  async function book(dice: Dice) {
    const [{id, driver}, rider] = [dice.pick(trips.slice(-TRIPS_IN_PLAY)), dice.pick(riders)];
    const booking = await create<Booking>(dice, 'book', `POST /trips/${id}/bookings`, {
      token: rider.token,
      body: {seat: dice.between(2, 5), cardToken: dice.pick(CARDS)},
    });
    if (!booking) return;
    bookings.push({booking, rider, driver});
    journal.told.set(booking.id, booking);
  }

  async function enterCode(dice: Dice) {
    const {booking, driver} = dice.pick(bookings.slice(-BOOKINGS_IN_PLAY));
    const {id, pickupCode: code} = booking;
    if (!code) return;
    await ask(dice, 'code', id, `POST /bookings/${id}/code`, {token: driver.token, body: {code}});
  }

  async function cancel(dice: Dice) {
    const {booking, rider} = dice.pick(bookings.slice(-BOOKINGS_IN_PLAY));
    const route = `POST /bookings/${booking.id}/cancel`;
    const cancelled = await ask<Booking>(dice, 'cancel', booking.id, route, {token: rider.token});
    if (cancelled) journal.refunds.set(booking.id, cancelled.refundCents);
  }

  const callOff = (dice: Dice) => cancelTrip(dice, dice.pick(trips.slice(-TRIPS_IN_PLAY)));

  async function cancelTrip(dice: Dice, {id, driver}: (typeof trips)[number]) {
    await ask(dice, 'call off', id, `POST /trips/${id}/cancel`, {token: driver.token});
  }

  const mix = (
    [
      [post, 4],
      [book, 22],
      [enterCode, 7],
      [cancel, 6],
      [callOff, 1],
    ] as const
  ).flatMap(([act, share]) => Array<typeof act>(share).fill(act));

  const opening = createDice(seed);
  await post(opening);
  while (bookings.length === 0) await book(opening);
  const clients = Array.from({length: CLIENTS}, async (_, index) => {
    const dice = createDice(seed + index / CLIENTS);
    while (running) await dice.pick(mix)(dice);
  });
  return {
    async stop() {
      running = false;
      await Promise.all(clients);
    },
  };
}
