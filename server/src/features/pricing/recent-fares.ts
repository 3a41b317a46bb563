import {
  DAY,
  FARE_HISTORY_DAYS,
  FARE_HISTORY_MILES,
  MAX_FARES_FOR_MEDIAN,
  MIN_DRIVERS_FOR_MEDIAN,
  shift,
  type Place,
} from '@carpool/core';
import type {Services} from '../../platform/services';

// These two match the database's map_cell and corridor_of, by which fares are filed.
const mapCell = ({lat, lng}: Place) =>
  Math.floor((lat + 90) * 2) * 1000 + Math.floor((lng + 180) * 2);
const corridorOf = (one: number, other: number) =>
  Math.min(one, other) * 1_000_000 + Math.max(one, other);

// The subqueries around the arrays hide their lengths, so that one plan serves every call.
const [FROM, TO] = ['$2', '$3'].map(ids => `(select unnest((select ${ids}::text[])))`);
const LATEST = `order by boarded_at desc limit ${MAX_FARES_FOR_MEDIAN}`;
const MEDIAN_FARE = {
  name: 'median-fare',
  text: `
    select round(percentile_cont(0.5) within group (order by fare_cents)::numeric) as median
    from (
      select fare.* from unnest((select $1::bigint[])) key, lateral (
        select boarded_at, driver_id, fare_cents from carried_fares
        where corridor = key and boarded_at >= $4
          and (pickup_id in ${FROM} and dropoff_id in ${TO} or pickup_id in ${TO} and dropoff_id in ${FROM})
        ${LATEST}) fare
      ${LATEST}) latest
    having count(distinct driver_id) >= ${MIN_DRIVERS_FOR_MEDIAN}`,
};

/** The median of what riders lately paid between these areas, either way, once enough drivers have. */
export async function medianRecentFare(
  {db, geography, clock}: Services,
  origin: Place,
  dest: Place,
) {
  const around = (centre: Place) =>
    geography.allPlacesWithin(centre, FARE_HISTORY_MILES).map(({place}) => place);
  const [from, to] = [around(origin), around(dest)];
  const toCells = [...new Set(to.map(mapCell))];
  const corridors = [...new Set(from.map(mapCell))].flatMap(one =>
    toCells.map(other => corridorOf(one, other)),
  );
  const [found] = await db.prepared<{median: number}>(MEDIAN_FARE, [
    [...new Set(corridors)],
    from.map(({id}) => id),
    to.map(({id}) => id),
    shift(clock.now(), -FARE_HISTORY_DAYS * DAY),
  ]);
  return found?.median;
}
