import {
  DAY,
  FARE_HISTORY_DAYS,
  HOUR,
  MIN_DRIVERS_FOR_MEDIAN,
  shift,
  type Place,
} from '@carpool/core';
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

const RECENT_FARES = {
  name: 'recent-fares',
  text: `
    select count(*) as fares, percentile_cont(0.5) within group (order by fare_cents) as median
    from carried_fares
    where corridor = any($1::bigint[]) and boarded_at >= $2
      and (pickup_id in (select unnest($3::text[])) and dropoff_id in (select unnest($4::text[]))
        or pickup_id in (select unnest($4::text[])) and dropoff_id in (select unnest($3::text[])))
    having count(distinct driver_id) >= ${MIN_DRIVERS_FOR_MEDIAN}`,
};

async function readFares({database, geography, clock}: Services, origin: Place, dest: Place) {
  const {from, to, keys} = corridorBetween(geography, origin, dest);
  const [found] = await database.prepared<{fares: number; median: number}>(RECENT_FARES, [
    keys,
    shift(clock.now(), -FARE_HISTORY_DAYS * DAY),
    from.map(({id}) => id),
    to.map(({id}) => id),
  ]);
  return found;
}
