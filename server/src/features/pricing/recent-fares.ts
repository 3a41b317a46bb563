import {
  DAY,
  FARE_HISTORY_DAYS,
  HOUR,
  MIN_DRIVERS_FOR_MEDIAN,
  shift,
  type Place,
} from '@carpool/core';
import {sql} from 'kysely';
import {schedule} from '../../platform/deadlines/schedule';
import type {Services} from '../../platform/services';
import {corridorBetween} from './corridor';

export const FORGET_OLD_FARES = 'forget_old_fares';
/** Boarding waits for a batch that touches its tally, so batches are short. */
const FORGOTTEN_AT_ONCE = 100;

// `drivers` looks for one new driver at a time and stops at enough, where a count would read all.
// The subqueries around the arrays hide their lengths, so that one plan serves every call.
const MEDIAN_FARE = {
  name: 'median-fare',
  text: `
    with recursive nearby as (
      select one_id, other_id, fares, riders from fare_tallies
      where corridor = any((select $1::bigint[])::bigint[])
        and (one_id in (select unnest((select $2::text[]))) and other_id in (select unnest((select $3::text[])))
          or one_id in (select unnest((select $3::text[]))) and other_id in (select unnest((select $2::text[]))))
    ), drivers (ids) as (
      select '{}'::text[] collate "C"
      union all
      select ids || driver_id from drivers, lateral (
        select driver_id from nearby, lateral (
          select driver_id from carried_fares
          where least(pickup_id, dropoff_id) = one_id and greatest(pickup_id, dropoff_id) = other_id
            and driver_id <> all(ids) offset 0) fare
        limit 1) another
      where cardinality(ids) < ${MIN_DRIVERS_FOR_MEDIAN}
    ), ranked as (
      select cents, sum(sum(count)) over (order by cents) as rank, sum(sum(count)) over () as total
      from (select unnest(fares) as cents, unnest(riders) as count from nearby) paid group by cents
    )
    select round((min(cents) filter (where rank * 2 >= total)
      + min(cents) filter (where rank * 2 > total)) / 2.0) as median
    from ranked
    where exists (select from drivers where cardinality(ids) = ${MIN_DRIVERS_FOR_MEDIAN})`,
};

/** The median of what riders lately paid between these areas, either way, once enough drivers have. */
export async function medianRecentFare({db, geography}: Services, origin: Place, dest: Place) {
  const {from, to, keys} = corridorBetween(geography, origin, dest);
  const [found] = await db.prepared<{median: number | null}>(MEDIAN_FARE, [
    keys,
    from.map(({id}) => id),
    to.map(({id}) => id),
  ]);
  return found?.median ?? undefined;
}

/** Every hour, takes the fares that are no longer recent out of the tallies. */
export async function forgetOldFares({db, clock}: Services, subjectId: 'all'): Promise<void> {
  const now = clock.now();
  const {rows} = await sql`
    delete from carried_fares where booking_id = any(array(
      select booking_id from carried_fares where boarded_at < ${shift(now, -FARE_HISTORY_DAYS * DAY)}
      order by boarded_at limit ${FORGOTTEN_AT_ONCE} for update skip locked))
    returning 1`.execute(db);
  const hasMore = rows.length === FORGOTTEN_AT_ONCE;
  await schedule(db, FORGET_OLD_FARES, subjectId, hasMore ? now : shift(now, HOUR));
}
