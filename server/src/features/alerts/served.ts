import type {KnownTerms, Wanted} from '@carpool/core';
import {pickupDay, type Leg} from '../search';
import type {OpenAlert} from './alert-table';
import {countTogether} from './count-students';
import {suitedBy} from './suited';

/** The count of those whom this leg suits, if there are any. Price is left to the price step. */
export function countServed(
  alerts: OpenAlert[],
  leg: Leg | undefined,
  terms: KnownTerms,
): Wanted[] {
  if (!leg) return [];
  const {route, pickup, dropoff, legMiles, tripMiles} = leg;
  const departAt = terms.departAt === undefined ? undefined : Date.parse(terms.departAt);
  const day = departAt === undefined ? undefined : pickupDay({departAt}, leg).number;
  const served = alerts
    .filter(({firstDay, lastDay}) => day === undefined || (firstDay <= day && day <= lastDay))
    .filter(suitedBy({leg, departAt}));
  if (served.length === 0) return [];
  const ends = {pickupId: route.placeAt(pickup).id, dropoffId: route.placeAt(dropoff).id};
  return [{...countTogether(served), leg: {...ends, legMiles, tripMiles}}];
}
