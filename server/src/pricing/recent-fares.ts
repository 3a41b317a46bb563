import {
  DAY,
  FARE_HISTORY_DAYS,
  HOUR,
  MIN_DRIVERS_FOR_MEDIAN,
  shift,
  type Place,
} from '@carpool/core';
import {sql} from 'kysely';
import {LRUCache} from 'lru-cache';
import type {Services} from '../services';
import {corridorBetween} from './corridor';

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

async function readFares({db, geography, clock}: Services, origin: Place, dest: Place) {
  const {from, to, keys} = corridorBetween(geography, origin, dest);
  const {rows} = await sql<{fares: number; median: number}>`
    select count(*) as fares, percentile_cont(0.5) within group (order by fare_cents) as median
    from carried_fares
    where corridor = any(${keys})
      and boarded_at >= ${shift(clock.now(), -FARE_HISTORY_DAYS * DAY)}
      and (pickup_id = any(${from.ids}) and dropoff_id = any(${to.ids})
        or pickup_id = any(${to.ids}) and dropoff_id = any(${from.ids}))
    having count(distinct driver_id) >= ${MIN_DRIVERS_FOR_MEDIAN}`.execute(db);
  return rows[0];
}
