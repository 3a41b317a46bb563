import {addDays, MAX_POSTING_LEAD, startOfDay, type Directions, type Place} from '@carpool/core';
import type {Services} from '../../platform/services';
import {corridorBetween} from './corridor';

type Point = [lat: number, lng: number];

const RIDES_THAT_DAY = {
  name: 'corridor-rides',
  text: `
    select price_cents as price, array[origin_lat, origin_lng] as start, array[dest_lat, dest_lng] as finish
    from trips
    where corridor_of(map_cell(origin_lat, origin_lng), map_cell(dest_lat, dest_lng)) = any($1::bigint[])
      and status in ('open', 'full') and depart_at >= $2 and depart_at < $3 and driver_id <> $4
    order by price_cents`,
};

const isAmong = (places: Place[], point: Point) =>
  places.some(({lat, lng}) => lat === point[0] && lng === point[1]);

/** What other drivers ask for the same drive on a day at its start, cheapest first. */
export async function otherPrices(
  {db, geography, clock}: Services,
  viewerId: string,
  {origin, dest, date}: {origin: Place; dest: Place; date: string},
): Promise<Directions['otherPrices']> {
  if (Math.abs(Date.parse(date) - clock.now().getTime()) > 2 * MAX_POSTING_LEAD) return [];
  const {from, to, keys} = corridorBetween(geography, origin, dest);
  const rides = await db.prepared<{price: number; start: Point; finish: Point}>(RIDES_THAT_DAY, [
    keys,
    startOfDay(date, origin.timeZone),
    startOfDay(addDays(date, 1), origin.timeZone),
    viewerId,
  ]);
  const ridesAt = new Map<number, number>();
  for (const {price, start, finish} of rides) {
    if (isAmong(from, start) && isAmong(to, finish))
      ridesAt.set(price, (ridesAt.get(price) ?? 0) + 1);
  }
  return [...ridesAt].map(([priceCents, count]) => ({priceCents, rides: count}));
}
