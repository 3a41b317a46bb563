import {HOUR, shift, type Booking, type Payouts, type Trip} from '@carpool/core';
import type {Student, TripOptions, World} from './world';

interface SceneOptions extends TripOptions {
  cardToken?: string;
  bankToken?: string;
}

interface GatewayHold {
  bookingId: string;
  amountCents: number;
  capturedCents: number;
  state: string;
}

/** What the gateway holds for a booking, oldest first. */
export async function holdsFor(world: World, bookingId: string): Promise<GatewayHold[]> {
  const {holds} = await world.succeeded(world.guest.get<{holds: GatewayHold[]}>('/dev/gateway'));
  return holds.filter(hold => hold.bookingId === bookingId);
}

/** A driver's $40 trip, 72 hours ahead, and a rider who has yet to book. */
export async function postedScene(world: World, {bankToken, ...options}: SceneOptions = {}) {
  const [driver, rider] = [await world.driver({bankToken}), await world.student()];
  const trip = await world.postTrip(driver, options);
  return {
    driver,
    rider,
    trip,
    pay: (body: object = {}, by: Student = rider, headers?: Record<string, string>) =>
      by.post<Booking>(
        `/trips/${trip.id}/bookings`,
        {seat: 2, cardToken: 'tok_ok', ...body},
        headers,
      ),
    readTrip: () => world.succeeded(driver.get<Trip>(`/trips/${trip.id}`)),
    payouts: () => world.succeeded(driver.get<Payouts>('/payouts')),
    endTrip: (how: 'cancel' | 'complete') => driver.post<Trip>(`/trips/${trip.id}/${how}`),
    /** Moves the clock to so many hours after departure. */
    goTo: (hours: number) => world.setClock(shift(new Date(trip.departAt), hours * HOUR)),
  };
}

/** The same, with the rider booked into seat 2. */
export async function bookedScene(
  world: World,
  {cardToken = 'tok_ok', ...options}: SceneOptions = {},
) {
  const scene = await postedScene(world, options);
  const {driver, rider} = scene;
  const booking = await world.succeeded(scene.pay({cardToken}));
  const path = `/bookings/${booking.id}`;
  return {
    ...scene,
    booking,
    wrongCode: booking.pickupCode === '000000' ? '111111' : '000000',
    read: () => world.succeeded(rider.get<Booking>(path)),
    cancel: (body?: object) => rider.post<Booking>(`${path}/cancel`, body),
    giveCard: (token: string) => rider.put<Booking>(`${path}/card`, {cardToken: token}),
    enterCode: (code = booking.pickupCode) => driver.post<Booking>(`${path}/code`, {code}),
    holds: () => holdsFor(world, booking.id),
    holdStates: async () => (await holdsFor(world, booking.id)).map(({state}) => state),
  };
}

export const refusal = (status: number, code: string, message?: unknown) => ({
  status,
  body: {error: message === undefined ? {code} : {code, message}},
});

export const subjectsFor = async (world: World, {email}: Student) =>
  (await world.mailTo(email)).map(({subject}) => subject);
