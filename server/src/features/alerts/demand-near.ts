import {dayIn, type Place, type Wanted} from '@carpool/core';
import {sql} from 'kysely';
import {straightMiles} from '../../geo/roads/distance';
import type {Services} from '../../platform/services';
import {countByDays, groupBy, mostWantedFirst, selectCountable} from './count-students';
import {boxOf, withPlaces} from './locations';

/** In a straight line: about the road miles within which a ride matches. */
export const NEARBY_MILES = 15;
const MAX_LISTED = 20;

/** Where students near a place want to go, most wanted first. */
export async function demandNear(
  services: Services,
  viewerId: string,
  place: Place,
): Promise<Wanted[]> {
  const rows = await selectCountable(services, viewerId)
    .where(sql<boolean>`origin_box && ${boxOf([place], NEARBY_MILES)}::text::box`)
    .execute();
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
