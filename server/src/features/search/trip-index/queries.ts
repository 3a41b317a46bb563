import type {Luggage, Person, Place} from '@carpool/core';
import {sql} from 'kysely';
import {selectPeople} from '../../members';
import {POSITION, unseenIn, type Position} from '../../../platform/db/history';
import type {Services} from '../../../platform/services';
import {REGION_DEGREES} from './route-numbers';

export type DriverRow = Person & {isClosed: boolean};

export interface RouteRow {
  id: number;
  stopIds: string[];
  stopMinutes: number[];
  stopMiles: number[];
  endPlaces: [Place, Place];
}

export interface TripSlot {
  id: string;
  routeId: number;
  departAt: number;
}

export interface OpenTrip extends TripSlot {
  driverId: string;
  priceCents: number;
  suggestedPriceCents: number;
  partWayFares: boolean;
  seatsFree: number;
  luggage: Luggage | null;
}

/** Someone whom a viewer has blocked or is blocked by, or a seat that she holds. */
type Tie = [viewerId: string, personOrTripId: string, bookingId: string | null];

export interface Changes extends Position {
  /** Where each changed trip was or is listed, with the trip itself if it is there now. */
  trips: (TripSlot & {now: OpenTrip | null})[] | null;
  userIds: string[] | null;
  ties: Tie[] | null;
}

/** Past this many changes of one kind, a fresh copy is quicker than catching up. */
export const MAX_CHANGES = 20_000;
const TRIPS_PER_READ = 1000;

const slotColumns = (id: string, table: string) =>
  `${id} as id, ${table}.route_id as "routeId",
   round(date_part('epoch', ${table}.depart_at) * 1000) as "departAt"`;

const OPEN_TRIPS = `
  select ${slotColumns('t.id', 't')}, t.driver_id as "driverId", t.price_cents as "priceCents",
    t.suggested_price_cents as "suggestedPriceCents", t.part_way_fares as "partWayFares",
    t.seats_free as "seatsFree", t.luggage
  from trips t where t.status = 'open'`;

const changesIn = (log: string) => `${unseenIn(log)} limit ${MAX_CHANGES}`;

// The subquery hides the array's length, so that one plan serves every call.
const TIES = `
  select viewer.id, tie.* from unnest((select $2::text[])) viewer (id), lateral (
    select other_id as subject_id, null as booking_id from blocked_pairs where one_id = viewer.id
    union all
    select trip_id::text, id::text from bookings
    where rider_id = viewer.id and status in ('pending_payment', 'held', 'boarded') offset 0) tie`;

const READ_CHANGES = {
  name: 'search-changes',
  text: `
    select ${POSITION},
      (select json_agg(change) from (
        select ${slotColumns('c.trip_id', 'c')}, (
          select to_json(trip) from (${OPEN_TRIPS}
            and t.id = c.trip_id and t.route_id = c.route_id and t.depart_at = c.depart_at) trip
        ) as now
        from ${changesIn('trip_changes')}) change) as trips,
      (select json_agg(user_id) from (
        select user_id from ${changesIn('user_changes')}) change) as "userIds",
      (select json_agg(array[id, subject_id, booking_id]) from (${TIES}) tie) as ties`,
};

// Routes that one search needs then lie together in memory, and each timetable fills from its start.
const BY_REGION = [REGION_DEGREES, REGION_DEGREES / 4]
  .flatMap(degrees =>
    [0, 1].flatMap(end =>
      ['lat', 'lng'].map(axis => `floor((end_places->${end}->'${axis}')::float8 / ${degrees})`),
    ),
  )
  .join();

const READ_ROUTE_SIZES = {
  name: 'search-open-routes',
  text: `
    select id, trips from routes
    join (select route_id as id, count(*) as trips from trips where status = 'open' group by 1) open using (id)
    order by ${BY_REGION}`,
};

const READ_TRIPS = {
  name: 'search-open-trips',
  text: `select trip.* from unnest($1::int[]) with ordinality route (id, turn),
    lateral (${OPEN_TRIPS} and t.route_id = route.id offset 0) trip order by turn, "departAt"`,
};

/** What changed since a snapshot, and the blocks and seats of those now searching, in one round trip. */
export async function readChanges({db}: Services, since: string, viewerIds: string[]) {
  return (await db.prepared<Changes>(READ_CHANGES, [since, viewerIds]))[0]!;
}

/** The ids of the routes that have open trips, in groups small enough to read at once. */
export async function readRouteGroups({db}: Services): Promise<number[][]> {
  const groups: number[][] = [];
  let size = Infinity;
  for (const {id, trips} of await db.prepared<{id: number; trips: number}>(READ_ROUTE_SIZES, [])) {
    if (size >= TRIPS_PER_READ) {
      groups.push([]);
      size = 0;
    }
    groups.at(-1)!.push(id);
    size += trips;
  }
  return groups;
}

export const readOpenTrips = ({db}: Services, routeIds: number[]) =>
  db.prepared<OpenTrip>(READ_TRIPS, [routeIds]);

export const readRoutes = ({db}: Services, ids: number[]): Promise<RouteRow[]> =>
  db
    .selectFrom('routes')
    .select(['id', 'stopIds', 'stopMinutes', 'stopMiles', 'endPlaces'])
    .where('id', '=', sql<number>`any(${ids})`)
    .execute();

export const readDrivers = ({db}: Services, ids: string[]): Promise<DriverRow[]> =>
  selectPeople(db)
    .select('users.isClosed')
    .where('users.id', '=', sql<string>`any(${ids})`)
    .execute();
