import {dayIn, groupBy, type Place, type Wanted} from '@carpool/core';
import {sql} from 'kysely';
import {straightMiles} from '../../geo/roads/distance';
import type {Services} from '../../platform/services';
import {countByDays, countableAlerts, mostWantedFirst, selectGroups} from './count-students';
import {boxOf, withPlaces} from './locations';

/** In a straight line: about the road miles within which a ride matches. */
export const NEARBY_MILES = 15;
const MAX_LISTED = 10;

/** Where students near a place want to go, most wanted first. */
export async function demandNear(
  services: Services,
  viewerId: string,
  place: Place,
): Promise<Wanted[]> {
  const around = countableAlerts(services, viewerId).where(
    sql<boolean>`origin_box && ${boxOf([place], NEARBY_MILES)}::text::box`,
  );
  // A large campus wants hundreds of places, so only the contenders leave the database.
  const contenders = sql<string>`(
    select dest_id from (
      select dest_id, count(*) as alerts
      from (${around.select(['destId', sql`date + generate_series(0, last_date - date)`.as('day')])}) wanted
      group by dest_id, day) days
    group by dest_id order by max(alerts) desc, dest_id limit ${2 * MAX_LISTED})`;
  const rows = await selectGroups(around).where('destId', 'in', contenders).execute();
  const today = dayIn(services.clock.now(), place.timeZone);
  const nearby = withPlaces(services.geography, rows)
    .filter(
      ({origin, dest}) => straightMiles(origin, place) <= NEARBY_MILES && dest.id !== place.id,
    )
    .filter(({lastDate}) => lastDate >= today)
    .map(group => (group.date < today ? {...group, date: today} : group));
  return groupBy(nearby, ({destId}) => destId)
    .flatMap(countByDays)
    .sort(mostWantedFirst)
    .slice(0, MAX_LISTED);
}
