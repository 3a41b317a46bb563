import {firstName, isGoodPrice, type Seat, type Trip} from '@carpool/core';
import type {Db} from '../db/database';
import {notFound} from '../http/errors';
import {loadCards} from '../people/cards';
import {isBlockedBetween} from '../safety/blocks';
import type {Services} from '../services';
import {timedStop, toTripSummary} from './summary';

/** Bookings whose rider has a seat and has paid for it. */
export const PAID_FOR = ['held', 'boarded', 'completed'] as const;

/** A trip as one student may see it. A block hides it, unless they have a booking on it. */
export async function loadTrip(
  services: Services,
  tripId: string,
  viewerId: string,
): Promise<Trip> {
  const {db} = services;
  const trip = await db
    .selectFrom('trips')
    .innerJoin('routes', 'routes.id', 'trips.routeId')
    .selectAll('trips')
    .select(['miles', 'minutes', 'via', 'polyline', 'stops'])
    .where('trips.id', '=', tripId)
    .executeTakeFirst();
  if (!trip) throw notFound('trip');

  const [seats, cards, myBookings, isBlocked] = await Promise.all([
    loadSeats(db, tripId),
    loadCards(services, [trip.driverId], viewerId),
    db
      .selectFrom('bookings')
      .select(['id', 'status'])
      .where('tripId', '=', tripId)
      .where('riderId', '=', viewerId)
      .where(({or, eb}) => or([eb('heldAt', 'is not', null), eb('status', '!=', 'expired')]))
      .execute(),
    isBlockedBetween(db, trip.driverId, viewerId),
  ]);
  const driver = cards.get(trip.driverId);
  if (!driver || (isBlocked && myBookings.length === 0)) throw notFound('trip');

  const {miles, minutes, via, polyline} = trip;
  const myBooking = myBookings.find(
    ({status}) => status === 'pending_payment' || PAID_FOR.some(seated => seated === status),
  );
  return {
    ...toTripSummary(trip),
    driver,
    seats,
    route: {miles, minutes, via, polyline},
    stops: trip.stops.map(stop => timedStop(trip.departAt, stop)),
    goodPrice: isGoodPrice(trip.priceCents, trip.suggestedPriceCents),
    carId: trip.driverId === viewerId ? trip.carId : undefined,
    myBookingId: myBooking?.id ?? null,
  };
}

/** A seat awaiting payment is taken, but by nobody with a name yet. */
async function loadSeats(db: Db, tripId: string): Promise<Seat[]> {
  const rows = await db
    .selectFrom('seats')
    .leftJoin('bookings', booking =>
      booking
        .onRef('bookings.tripId', '=', 'seats.tripId')
        .onRef('bookings.seatNo', '=', 'seats.seatNo')
        .on('bookings.status', 'in', PAID_FOR),
    )
    .leftJoin('users', 'users.id', 'bookings.riderId')
    .leftJoin('schools', 'schools.id', 'users.schoolId')
    .select(['seats.seatNo', 'seats.state', 'users.name', 'users.year', 'schools.name as school'])
    .where('seats.tripId', '=', tripId)
    .orderBy('seats.seatNo')
    .execute();
  return rows.map(({seatNo, state, name, year, school}) => ({
    seatNo,
    state,
    rider: name && year && school ? {firstName: firstName(name), year, school} : undefined,
  }));
}
