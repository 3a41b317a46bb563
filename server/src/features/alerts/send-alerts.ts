import {pickupStops, dayIn, describeInstant, formatPrice, NEAR_MILES} from '@carpool/core';
import {sql} from 'kysely';
import type {RouteStop} from '../../geo/geography';
import {notify} from '../notices';
import {straightMiles} from '../../geo/roads/distance';
import {isClose, legFor} from '../search';
import type {Services} from '../../platform/services';
import {timeAtStop} from '../rides';

/** No road is shorter than the straight line; the extra mile covers rounding. */
const STRAIGHT_REACH_MILES = NEAR_MILES + 1;

const loadBookableTrip = ({db, clock}: Services, tripId: string) =>
  db
    .selectFrom('trips')
    .innerJoin('routes', 'routes.id', 'trips.routeId')
    .innerJoin('users', 'users.id', 'trips.driverId')
    .select(['driverId', 'departAt', 'priceCents', 'seatsFree', 'stops'])
    .where('trips.id', '=', tripId)
    .where('status', '=', 'open')
    .where('departAt', '>', clock.now())
    .where('suspendedAt', 'is', null)
    .executeTakeFirst();

type BookableTrip = NonNullable<Awaited<ReturnType<typeof loadBookableTrip>>>;

const dayAtStop = ({departAt}: BookableTrip, stop: RouteStop) =>
  dayIn(timeAtStop(departAt, stop), stop.place.timeZone);

/** Other students' alerts that start beside the route on a day when the car passes. */
async function alertsAlong({db, geography}: Services, trip: BookableTrip) {
  const pickups = pickupStops(trip.stops);
  const dates = [...new Set(pickups.map(stop => dayAtStop(trip, stop)))];
  const onThoseDays = db.selectFrom('alerts').where('date', 'in', dates);
  const origins = await onThoseDays.select('originId').distinct().execute();
  const besideRoute = origins
    .flatMap(({originId}) => geography.place(originId) ?? [])
    .filter(from => pickups.some(({place}) => straightMiles(from, place) <= STRAIGHT_REACH_MILES))
    .map(({id}) => id);
  if (besideRoute.length === 0) return [];
  return onThoseDays
    .selectAll()
    .where('originId', '=', sql<string>`any(${besideRoute})`)
    .where('seats', '<=', trip.seatsFree)
    .where('userId', '<>', trip.driverId)
    .where(
      sql<boolean>`not exists (select from blocks
      where (blocker_id, blocked_id) in ((user_id, ${trip.driverId}), (${trip.driverId}, user_id)))`,
    )
    .execute();
}

/** Tells everyone whose search would now list this trip. Running it again tells nobody twice. */
export async function sendAlerts(services: Services, tripId: string): Promise<void> {
  const {db, geography} = services;
  const trip = await loadBookableTrip(services, tripId);
  if (!trip) return;
  for (const {id, userId, originId, destId, date} of await alertsAlong(services, trip)) {
    const [origin, dest] = [geography.place(originId), geography.place(destId)];
    const leg = origin && dest && legFor(geography, trip.stops, {origin, dest});
    if (!leg || isClose(leg)) continue;
    const match = {pickup: trip.stops[leg.pickup]!, dropoff: trip.stops[leg.dropoff]!};
    if (dayAtStop(trip, match.pickup) !== date) continue;

    const {place} = match.pickup;
    const when = describeInstant(timeAtStop(trip.departAt, match.pickup), place.timeZone);
    const estimate = match.pickup.minutes > 0 ? 'about ' : '';
    const stops = new URLSearchParams({pickupId: place.id, dropoffId: match.dropoff.place.id});
    await db.transaction().execute(async trx => {
      const isFirst = await trx
        .insertInto('alertedTrips')
        .values({tripId, userId, alertId: id})
        .onConflict(told => told.doNothing())
        .returning('tripId')
        .executeTakeFirst();
      if (!isFirst) return;
      await notify(services, trx, {
        userId,
        kind: 'alert',
        title: `New ride: ${origin.name} to ${dest.name}`,
        body: `Pickup in ${place.name}, ${estimate}${when}. ${formatPrice(trip.priceCents)} a seat.`,
        path: `trips/${tripId}?${stops}`,
      });
    });
  }
}
