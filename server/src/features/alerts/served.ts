import {dayIn, groupBy, type KnownTerms, type SearchFilters, type Wanted} from '@carpool/core';
import {dayNumber, rideFor, type Leg} from '../search';
import type {OpenAlert} from './alert-table';
import {countTogether} from './count-students';

/** The filters given to `rideFor` here look only at a trip's times. */
const ANY_TRIP = {
  priceCents: 0,
  partWayFares: false,
  seatsFree: 1,
  luggage: null,
  driverSchoolId: '',
  driverRating: 0,
};

/** Those whose days and times suit this leg of a trip that leaves then. */
function suitedInTime(alerts: OpenAlert[], leg: Leg, departAt: number): OpenAlert[] {
  const date = dayIn(new Date(departAt + leg.toPickup), leg.route.placeAt(leg.pickup).timeZone);
  const day = dayNumber(date);
  const suits = ({timeOfDay, arriveBy}: SearchFilters) =>
    (!timeOfDay && !arriveBy) ||
    rideFor({...ANY_TRIP, departAt}, leg, {date, seats: 1, timeOfDay, arriveBy}, {schoolId: ''});
  const thatDay = alerts.filter(({firstDay, lastDay}) => firstDay <= day && day <= lastDay);
  return groupBy(
    thatDay,
    ({needs: {filters}}) => `${filters.timeOfDay} ${filters.arriveBy}`,
  ).flatMap(alike => (suits(alike[0]!.needs.filters) ? alike : []));
}

/** The count of those whom this leg suits, if there are any. Price is left to the price step. */
export function countServed(
  alerts: OpenAlert[],
  leg: Leg | undefined,
  {departAt}: KnownTerms,
): Wanted[] {
  if (!leg) return [];
  const {route, pickup, dropoff, legMiles, tripMiles} = leg;
  const boarding = alerts.filter(({needs}) => pickup === 0 || !needs.filters.startsAtOrigin);
  const served = departAt ? suitedInTime(boarding, leg, Date.parse(departAt)) : boarding;
  if (served.length === 0) return [];
  const ends = {pickupId: route.placeAt(pickup).id, dropoffId: route.placeAt(dropoff).id};
  return [{...countTogether(served), leg: {...ends, legMiles, tripMiles}}];
}
