import {shift, tripWindows, type PeriodQuery, type Place, type PostedTrips} from '@carpool/core';
import {sql} from 'kysely';
import * as z from 'zod';
import {decodeCursor, PAGE_SIZE, toPage} from '../../../platform/http/paging';
import type {Services} from '../../../platform/services';
import {isPaidFor} from './load-trip';
import {SUMMARY_COLUMNS, toTripSummary} from './summary';

const positionSchema = z.tuple([z.int().min(0).max(Date.UTC(9999, 0)), z.guid()]);

/** A trip stays upcoming while codes can be entered, unless it is completed or cancelled first. */
export async function listPostedTrips(
  {db, clock}: Services,
  driverId: string,
  {when, cursor}: PeriodQuery,
): Promise<PostedTrips> {
  const now = clock.now();
  const earliestLive = shift(now, now.getTime() - tripWindows(now).codeClosesAt.getTime());
  const isLive = sql<boolean>`(status in ('open', 'full', 'departed') and depart_at > ${earliestLive})`;
  const upcoming = when === 'upcoming';
  const order = upcoming ? 'asc' : 'desc';

  let query = db
    .selectFrom('trips')
    .innerJoin('routes', 'routes.id', 'trips.routeId')
    .select(SUMMARY_COLUMNS)
    .select(({selectFrom}) => [
      sql<Place[]>`end_places`.as('ends'),
      selectFrom('bookings')
        .select(({fn}) => fn.countAll<number>().as('count'))
        .whereRef('bookings.tripId', '=', 'trips.id')
        .where(isPaidFor)
        .as('seatsBooked'),
    ])
    .where('driverId', '=', driverId)
    .where(({not}) => (upcoming ? isLive : not(isLive)));
  if (cursor) {
    const [departAt, id] = decodeCursor(cursor, positionSchema);
    query = query.where(
      sql`(depart_at, trips.id)`,
      upcoming ? '>' : '<',
      sql`(${new Date(departAt)}::timestamptz, ${id}::uuid)`,
    );
  }
  const rows = await query
    .orderBy('departAt', order)
    .orderBy('trips.id', order)
    .limit(PAGE_SIZE + 1)
    .execute();
  const {page, nextCursor} = toPage(rows, ({departAt, id}) => [departAt.getTime(), id]);
  return {
    trips: page.map(trip => ({
      ...toTripSummary({...trip, stops: trip.ends.map(place => ({place}))}, {withPlate: true}),
      seatsBooked: trip.seatsBooked ?? 0,
    })),
    nextCursor,
  };
}
