import {blockedSeatsProblem, departureProblem, DRIVER_SEAT, type TripChanges} from '@carpool/core';
import {sql} from 'kysely';
import {announceTrip} from '../../alerts/announce-trip';
import {scheduleTripDeadlines} from '../bookings/trip-deadlines';
import type {Trx} from '../../../platform/db/database';
import {conflict, forbidden, notFound} from '../../../platform/http/errors';
import {suggestPrice} from '../../pricing/suggest-price';
import type {Services} from '../../../platform/services';
import {lockTrip, recountSeats, type TripRow} from './lock';
import {refuseProblems} from './refuse-problems';

/** Bookings keep the fare that they were made at, whatever happens to the price here. */
export async function changeTrip(
  services: Services,
  driverId: string,
  tripId: string,
  {priceCents, pickupNote, blockedSeats, ...changes}: TripChanges,
): Promise<void> {
  const route = await services.db
    .selectFrom('trips')
    .innerJoin('routes', 'routes.id', 'trips.routeId')
    .select(['driverId', 'miles', 'stops'])
    .where('trips.id', '=', tripId)
    .executeTakeFirst();
  if (!route) throw notFound('trip');
  if (route.driverId !== driverId)
    throw forbidden('not_driver', 'Only the driver can change a trip');
  const suggestion = priceCents === undefined ? undefined : await suggestPrice(services, route);

  await services.db.transaction().execute(async trx => {
    const trip = await lockTrip(trx, tripId);
    const now = services.clock.now();
    refuseIfOver(trip, now);
    const departAt = new Date(changes.departAt ?? trip.departAt);
    const moves = departAt.getTime() !== trip.departAt.getTime();
    refuseProblems({
      departAt: moves ? departureProblem(departAt, now) : undefined,
      blockedSeats: blockedSeats && blockedSeatsProblem(trip.carLayout, blockedSeats),
    });

    const booked = await bookedSeats(trx, tripId);
    if (moves && booked.length > 0) {
      throw conflict('time_fixed', "The time can't change now that someone has booked");
    }
    if (moves && (await hasLateFee(trx, tripId))) {
      throw conflict('time_fixed', "A rider paid a late fee for this time, so it can't change");
    }
    const taken = booked.find(seatNo => blockedSeats?.includes(seatNo));
    if (taken) throw conflict('seat_taken', `Seat ${taken} is booked, so it can't be blocked`);

    await trx
      .updateTable('trips')
      .set({departAt, priceCents, pickupNote, suggestedPriceCents: suggestion?.suggestedPriceCents})
      .where('id', '=', tripId)
      .execute();
    if (blockedSeats) await blockSeats(trx, tripId, blockedSeats);
    if (moves) {
      await scheduleTripDeadlines(trx, {id: tripId, departAt});
      await announceTrip(trx, tripId);
    }
  });
}

function refuseIfOver({status, departAt}: TripRow, now: Date): void {
  if (status === 'cancelled') throw conflict('trip_closed', 'This trip was cancelled');
  if (departAt <= now || (status !== 'open' && status !== 'full')) {
    throw conflict('trip_closed', "This trip has left, so it can't be changed");
  }
}

async function bookedSeats(trx: Trx, tripId: string): Promise<number[]> {
  const seats = await trx
    .selectFrom('seats')
    .select('seatNo')
    .where('tripId', '=', tripId)
    .where('state', '=', 'booked')
    .execute();
  return seats.map(({seatNo}) => seatNo);
}

/** Moving such a trip would keep a fee that cancelling it gives back. */
async function hasLateFee(trx: Trx, tripId: string): Promise<boolean> {
  const charged = await trx
    .selectFrom('bookings')
    .select('id')
    .where('tripId', '=', tripId)
    .where('driverShareCents', '>', 0)
    .executeTakeFirst();
  return charged !== undefined;
}

/** Blocks exactly these seats, and frees the rest of those that nobody has booked. */
async function blockSeats(trx: Trx, tripId: string, seatNos: number[]): Promise<void> {
  const isBlocked = sql`seat_no = any(${[DRIVER_SEAT, ...seatNos]}::int[])`;
  await trx
    .updateTable('seats')
    .set({state: sql`(case when ${isBlocked} then 'blocked' else 'available' end)::seat_state`})
    .where('tripId', '=', tripId)
    .where('state', '!=', 'booked')
    .execute();
  await recountSeats(trx, tripId);
}
