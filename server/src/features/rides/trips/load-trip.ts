import {firstName, isGoodPrice, usualPrice, type Seat, type Trip, type Year} from '@carpool/core';
import {sql} from 'kysely';
import {runPrepared} from '../../../platform/db/run-prepared';
import {notFound} from '../../../platform/http/errors';
import {blockedBetween, loadDriverCard} from '../../members';
import type {Services} from '../../../platform/services';
import {SUMMARY_COLUMNS, timedStop, toTripSummary} from './summary';
import {wasRemoved} from './was-removed';

/** Of bookings whose rider has a seat and has paid for it. */
export const isPaidFor = sql<boolean>`bookings.status in ('held', 'boarded', 'completed')`;

type SeatRow = Omit<Seat, 'rider'> & {rider: {name: string; year: Year; school: string} | null};

/** A seat awaiting payment is taken, but by nobody with a name yet. */
const seatRows = sql<SeatRow[]>`array(
  select json_build_object('seatNo', seat_no, 'state', state, 'rider', (
    select json_build_object('name', users.name, 'year', year, 'school', schools.name)
    from bookings join users on users.id = rider_id join schools on schools.id = school_id
    where trip_id = trips.id and seat_no = seats.seat_no and ${isPaidFor}))
  from seats where trip_id = trips.id order by seat_no)`;

const seatedBookingOf = (viewerId: string) => sql<string | null>`(
  select id from bookings
  where trip_id = trips.id and rider_id = ${viewerId} and (status = 'pending_payment' or ${isPaidFor}))`;

/**
 * A seated rider fixes the time. So does a late fee, which moving would keep and cancelling refunds,
 * and a removal, so that a driver can't empty the car in order to move it.
 */
export const isTimeFixed = sql<boolean>`exists (select from bookings where trip_id = trips.id and (
  bookings.status = 'pending_payment' or ${isPaidFor} or driver_share_cents > 0 or status_action = 'remove'))`;

/** SQL on `trips`. Besides the driver, only a rider who holds a seat sees the plate. */
export const holdsSeat = (viewerId: string) => sql<boolean>`exists (
  select from bookings where trip_id = trips.id and rider_id = ${viewerId} and ${isPaidFor})`;

/** A block hides a trip, unless the viewer has had a booking on it. */
const isShownTo = (viewerId: string) => sql<boolean>`(
  not ${blockedBetween(sql.ref<string>('trips.driver_id'), viewerId)}
  or exists (select from bookings where trip_id = trips.id and rider_id = ${viewerId}
    and (held_at is not null or status <> 'expired') offset 0))`;

/** A trip as one student may see it. */
export async function loadTrip(
  services: Services,
  tripId: string,
  viewerId: string,
): Promise<Trip> {
  const [trip] = await runPrepared(
    services.db,
    'load-trip',
    services.db
      .selectFrom('trips')
      .innerJoin('routes', 'routes.id', 'trips.routeId')
      .select([...SUMMARY_COLUMNS, 'driverId', 'carId', 'suggestedPriceCents', 'partWayFares'])
      .select(['miles', 'minutes', 'via', 'polyline', 'stops'])
      .select([seatRows.as('seats'), seatedBookingOf(viewerId).as('myBookingId')])
      .select([isTimeFixed.as('timeFixed'), wasRemoved(tripId, viewerId).as('wasRemoved')])
      .select(holdsSeat(viewerId).as('holdsSeat'))
      .where('trips.id', '=', tripId)
      .where(isShownTo(viewerId)),
  );
  const driver = trip && (await loadDriverCard(services, trip.driverId, viewerId));
  if (!trip || !driver) throw notFound('trip');

  const {miles, minutes, via, polyline} = trip;
  return {
    ...toTripSummary(trip, {withPlate: trip.driverId === viewerId || trip.holdsSeat}),
    driver,
    seats: trip.seats.map(toSeat),
    route: {miles, minutes, via, polyline},
    stops: trip.stops.map(stop => timedStop(trip.departAt, stop)),
    partWayFares: trip.partWayFares,
    usualPriceCents: usualPrice(trip.suggestedPriceCents, miles, services.settings.centsPerMile),
    goodPrice: isGoodPrice(trip.priceCents, trip.suggestedPriceCents),
    carId: trip.driverId === viewerId ? trip.carId : undefined,
    myBookingId: trip.myBookingId,
    wasRemoved: trip.wasRemoved,
    timeFixed: trip.timeFixed,
  };
}

const toSeat = ({seatNo, state, rider}: SeatRow): Seat => ({
  seatNo,
  state,
  rider: rider
    ? {firstName: firstName(rider.name), year: rider.year, school: rider.school}
    : undefined,
});
