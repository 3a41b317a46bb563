import {describeStopTime, placeName} from '@carpool/core';
import {sql} from 'kysely';
import type {RouteStop} from '../../../geo/geography';
import type {Db} from '../../../platform/db/database';
import {ApiError} from '../../../platform/http/errors';
import {lockUser} from '../../members';
import {stopsOf, type TripRow} from '../states/lock';
import {endsOf, timeAtStop} from './summary';

/** The time that someone is, or would be, in one trip's car. */
interface Leg {
  tripId: string;
  /** Null for its driver. */
  bookingId: string | null;
  departAt: string;
  from: RouteStop;
  to: RouteStop;
}

const stopNamed = (column: string) => sql`jsonb_path_query_first(
  stops, '$[*] ? (@.place.id == $id)', jsonb_build_object('id', ${sql.ref(column)}))`;

/**
 * A person's other trips and bookings that leave before this trip arrives, and end after it leaves.
 * Read them with the person's row locked, or two requests could each miss the other.
 */
export const legsDuring = (userId: string, {id, departAt, routeId}: TripRow) => sql<Leg[]>`array(
  select json_build_object('tripId', trip_id, 'bookingId', booking_id, 'departAt', depart_at,
    'from', coalesce(${stopNamed('pickup_id')}, stops -> 0),
    'to', coalesce(${stopNamed('dropoff_id')}, stops -> -1))
  from (
    select id as trip_id, null::uuid as booking_id, route_id, depart_at, null as pickup_id, null as dropoff_id
    from trips where driver_id = ${userId} and status in ('open', 'full', 'departed')
    union all
    select trip_id, id, (select route_id from trips where id = trip_id), depart_at, pickup_id, dropoff_id
    from bookings where rider_id = ${userId} and status in ('pending_payment', 'held', 'boarded')
  ) own, lateral (select minutes, stops from routes where id = route_id offset 0) route
  where trip_id <> ${id}
    and depart_at < ${departAt}::timestamptz + interval '1 minute' * (select minutes + 1 from routes where id = ${routeId})
    and depart_at + interval '1 minute' * (minutes + 1) > ${departAt}
  order by depart_at)`;

/** Nobody is in two cars at once. One ride may start the minute that another ends. */
export function refuseOverlap(others: Leg[], departAt: Date, from: RouteStop, to: RouteStop): void {
  const timeAt = (leg: Leg, stop: RouteStop) => timeAtStop(new Date(leg.departAt), stop);
  const clash = others.find(
    leg =>
      timeAt(leg, leg.from) < timeAtStop(departAt, to) &&
      timeAt(leg, leg.to) > timeAtStop(departAt, from),
  );
  if (!clash) return;
  const when = (stop: RouteStop) =>
    describeStopTime(timeAt(clash, stop), stop.place.timeZone, clash.departAt);
  const ride = `${placeName(clash.from.place)} on ${when(clash.from)} to ${placeName(clash.to.place)}`;
  throw new ApiError(
    409,
    'overlaps',
    `You're already ${clash.bookingId ? 'riding' : 'driving'} from ${ride}, arriving ${when(clash.to)}.`,
    undefined,
    clash.bookingId ? `bookings/${clash.bookingId}` : `drive/${clash.tripId}`,
  );
}

/** For a trip that has just been stored, moved or rerouted. The driver's row stays locked. */
export async function refuseDriverOverlap(trx: Db, trip: TripRow) {
  await lockUser(trx, trip.driverId);
  const {others, stops} = await trx
    .selectNoFrom([legsDuring(trip.driverId, trip).as('others'), stopsOf(trip)])
    .executeTakeFirstOrThrow();
  const {first, last} = endsOf(stops);
  refuseOverlap(others, trip.departAt, first, last);
}
