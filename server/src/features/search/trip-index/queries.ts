import {sql} from 'kysely';
import {selectPeople} from '../../members/profiles/person';
import type {Services} from '../../../platform/services';
import type {DriverRow} from './drivers';
import type {RouteRow} from './route-index';

export interface TripSlot {
  id: string;
  routeId: number;
  departAt: number;
}

export interface OpenTrip extends TripSlot {
  driverId: string;
  priceCents: number;
  suggestedPriceCents: number;
  seatsFree: number;
}

export interface News {
  /** Which transactions this answer takes in: pass it to the next call. */
  snapshot: string;
  /** Where each changed trip was or is listed, with the trip itself if it is there now. */
  trips: (TripSlot & {now: OpenTrip | null})[] | null;
  userIds: string[] | null;
  blocks: [blockerId: string, blockedId: string][] | null;
}

/** Past this many changes of one kind, a fresh copy is quicker than catching up. */
export const MAX_CHANGES = 20_000;
export const TRIPS_PER_READ = 1000;

const slotColumns = (id: string, table: string) =>
  `${id} as id, ${table}.route_id as "routeId",
   round(date_part('epoch', ${table}.depart_at) * 1000) as "departAt"`;

const OPEN_TRIPS = `
  select ${slotColumns('t.id', 't')}, t.driver_id as "driverId", t.price_cents as "priceCents",
    t.suggested_price_cents as "suggestedPriceCents", t.seats_free as "seatsFree"
  from trips t where t.status = 'open'`;

// Transactions commit out of order, so "since" means those that the last snapshot couldn't see.
// The upper bound passes over ids from another cluster, which a restored dump brings.
const UNSEEN = `(
  changed_in >= pg_snapshot_xmax($1) and changed_in < pg_snapshot_xmax(pg_current_snapshot())
  or changed_in = any(array(select pg_snapshot_xip($1))))`;

const READ_NEWS = {
  name: 'search-news',
  text: `
    select pg_current_snapshot()::text as snapshot,
      (select json_agg(change) from (
        select ${slotColumns('c.trip_id', 'c')}, (
          select to_json(trip) from (${OPEN_TRIPS}
            and t.id = c.trip_id and t.route_id = c.route_id and t.depart_at = c.depart_at) trip
        ) as now
        from trip_changes c where ${UNSEEN} limit ${MAX_CHANGES}) change) as trips,
      (select json_agg(user_id) from (
        select user_id from user_changes where ${UNSEEN} limit ${MAX_CHANGES}) change) as "userIds",
      (select json_agg(array[blocker_id, blocked_id]) from blocks
        where blocker_id = any((select $2::text[])::text[])
          or blocked_id = any((select $2::text[])::text[])) as blocks`,
};

const READ_SNAPSHOT = {name: 'search-snapshot', text: 'select pg_current_snapshot()::text as now'};

const READ_TRIPS = {
  name: 'search-open-trips',
  text: `${OPEN_TRIPS} and (t.route_id, t.id) > ($1, $2)
    order by t.route_id, t.id limit ${TRIPS_PER_READ}`,
};

export async function readSnapshot({db}: Services): Promise<string> {
  return (await db.prepared<{now: string}>(READ_SNAPSHOT, []))[0]!.now;
}

/** What changed since a snapshot, and the blocks of those now searching, in one round trip. */
export async function readNews({db}: Services, since: string, viewerIds: string[]) {
  return (await db.prepared<News>(READ_NEWS, [since, viewerIds]))[0]!;
}

export const readOpenTrips = ({db}: Services, after: Omit<TripSlot, 'departAt'>) =>
  db.prepared<OpenTrip>(READ_TRIPS, [after.routeId, after.id]);

export const readRoutes = ({db}: Services, ids: number[]): Promise<RouteRow[]> =>
  db
    .selectFrom('routes')
    .select(['id', 'stopIds', 'stopMinutes', 'endPlaces'])
    .where('id', '=', sql<number>`any(${ids})`)
    .execute();

export const readDrivers = ({db}: Services, ids: string[]): Promise<DriverRow[]> =>
  selectPeople(db)
    .select(sql<boolean>`coalesce(suspended_at, deleted_at) is not null`.as('barred'))
    .where('users.id', '=', sql<string>`any(${ids})`)
    .execute();
