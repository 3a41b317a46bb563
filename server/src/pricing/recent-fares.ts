import {
  DAY,
  FARE_HISTORY_DAYS,
  FARE_HISTORY_MILES,
  HOUR,
  MIN_DRIVERS_FOR_MEDIAN,
  shift,
  type Place,
} from '@carpool/core';
import {sql} from 'kysely';
import {LRUCache} from 'lru-cache';
import type {Services} from '../services';

/** A median of this many fares is slow to find and slow to move, so it is kept for the hour. */
const SETTLED_FARES = 200;
const settledMedians = new WeakMap<Services, LRUCache<string, number>>();

/** The median of what riders lately paid between these areas, either way, once enough drivers have. */
export async function medianRecentFare(services: Services, origin: Place, dest: Place) {
  const settled = settledMedians.get(services) ?? new LRUCache<string, number>({max: 20_000});
  settledMedians.set(services, settled);
  const hour = Math.floor(services.clock.now().getTime() / HOUR);
  const key = [hour, ...[origin.id, dest.id].sort()].join(' ');
  const known = settled.get(key);
  if (known) return known;

  const found = await readFares(services, origin, dest);
  if (!found) return undefined;
  const medianCents = Math.round(found.median);
  if (found.fares >= SETTLED_FARES) settled.set(key, medianCents);
  return medianCents;
}

function areaAround({geography}: Services, centre: Place) {
  const places = geography.placesWithin(centre, FARE_HISTORY_MILES).map(({place}) => place);
  const [lats, lngs] = [places.map(({lat}) => lat), places.map(({lng}) => lng)];
  return {
    ids: sql`${places.map(({id}) => id)}::text[]`,
    cells: sql`(select distinct map_cell(lat, lng) as cell
      from unnest(${lats}::float8[], ${lngs}::float8[]) as place (lat, lng))`,
  };
}

async function readFares(services: Services, origin: Place, dest: Place) {
  const [one, other] = [areaAround(services, origin), areaAround(services, dest)];
  const {rows} = await sql<{fares: number; median: number}>`
    select count(*) as fares, percentile_cont(0.5) within group (order by fare_cents) as median
    from carried_fares
    where corridor = any(array(
        select corridor_of(one.cell, other.cell) from ${one.cells} one, ${other.cells} other))
      and boarded_at >= ${shift(services.clock.now(), -FARE_HISTORY_DAYS * DAY)}
      and (pickup_id = any(${one.ids}) and dropoff_id = any(${other.ids})
        or pickup_id = any(${other.ids}) and dropoff_id = any(${one.ids}))
    having count(distinct driver_id) >= ${MIN_DRIVERS_FOR_MEDIAN}`.execute(services.db);
  return rows[0];
}
