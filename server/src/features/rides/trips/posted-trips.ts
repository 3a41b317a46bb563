import {shift, tripWindows, type PeriodQuery, type Place, type PostedTrips} from '@carpool/core';
import {sql} from 'kysely';
import type {Services} from '../../../platform/services';
import {isPaidFor} from './load-trip';
import {pageByDeparture} from './page-by-departure';
import {SUMMARY_COLUMNS, toTripSummary} from './summary';

const seatsBooked = sql<number>`(
  select count(*) from bookings where trip_id = trips.id and ${isPaidFor})`;

/** A trip stays upcoming while codes can be entered, unless it is completed or cancelled first. */
export async function listPostedTrips(
  {db, clock}: Services,
  driverId: string,
  period: PeriodQuery,
): Promise<PostedTrips> {
  const now = clock.now();
  const earliestLive = shift(now, now.getTime() - tripWindows(now).codeClosesAt.getTime());
  const isLive = sql<boolean>`(status in ('open', 'full', 'departed') and depart_at > ${earliestLive})`;
  const query = db
    .selectFrom('trips')
    .innerJoin('routes', 'routes.id', 'trips.routeId')
    .select(SUMMARY_COLUMNS)
    .select([sql<Place[]>`end_places`.as('ends'), seatsBooked.as('seatsBooked')])
    .where('driverId', '=', driverId)
    .where(({not}) => (period.when === 'upcoming' ? isLive : not(isLive)));
  const {page, nextCursor} = await pageByDeparture(query, 'trips.id', period);
  return {
    trips: page.map(trip => ({
      ...toTripSummary({...trip, stops: trip.ends.map(place => ({place}))}, {withPlate: true}),
      seatsBooked: trip.seatsBooked,
    })),
    nextCursor,
  };
}
