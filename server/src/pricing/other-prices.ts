import {addDays, MAX_POSTING_LEAD, startOfDay, type Directions, type Place} from '@carpool/core';
import {sql} from 'kysely';
import type {Services} from '../services';
import {corridorBetween} from './corridor';

/** What other drivers ask for the same drive on a day at its start, cheapest first. */
export async function otherPrices(
  {db, geography, clock}: Services,
  viewerId: string,
  {origin, dest, date}: {origin: Place; dest: Place; date: string},
): Promise<Directions['otherPrices']> {
  const ahead = Date.parse(date) - clock.now().getTime();
  if (Math.abs(ahead) > 2 * MAX_POSTING_LEAD) return [];
  const {from, to, keys} = corridorBetween(geography, origin, dest);
  // "is true" keeps each list a hashed filter, which the planner would otherwise join row by row.
  const {rows} = await sql<{priceCents: number; rides: number}>`
    select price_cents, count(*) as rides from trips
    where corridor_of(map_cell(origin_lat, origin_lng), map_cell(dest_lat, dest_lng)) = any(${keys})
      and status in ('open', 'full')
      and depart_at >= ${startOfDay(date, origin.timeZone)}
      and depart_at < ${startOfDay(addDays(date, 1), origin.timeZone)}
      and ((origin_lat, origin_lng) in ${from.points}) is true
      and ((dest_lat, dest_lng) in ${to.points}) is true
      and driver_id <> ${viewerId}
    group by price_cents order by price_cents`.execute(db);
  return rows;
}
