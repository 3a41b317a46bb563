import {dayIn, groupBy, type KnownTerms, type Wanted} from '@carpool/core';
import {dayNumber, rideFor, type Leg} from '../search';
import {countTogether} from './count-students';
import type {OpenAlert} from './open-alerts';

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
  const suits = ({filters: {timeOfDay, arriveBy}}: OpenAlert) =>
    (!timeOfDay && !arriveBy) ||
    rideFor({...ANY_TRIP, departAt}, leg, {date, seats: 1, timeOfDay, arriveBy}, {schoolId: ''});
  const thatDay = alerts.filter(({firstDay, lastDay}) => firstDay <= day && day <= lastDay);
  return groupBy(thatDay, ({filters}) => `${filters.timeOfDay} ${filters.arriveBy}`).flatMap(
    alike => (suits(alike[0]!) ? alike : []),
  );
}

/** The count of those whom this leg suits, if there are any. Price is left to the price step. */
export function countServed(
  alerts: OpenAlert[],
  leg: Leg | undefined,
  {departAt}: KnownTerms,
): Wanted[] {
  if (!leg) return [];
  const {route, pickup, dropoff, legMiles, tripMiles} = leg;
  const boarding = alerts.filter(({filters}) => pickup === 0 || !filters.startsAtOrigin);
  const served = departAt ? suitedInTime(boarding, leg, Date.parse(departAt)) : boarding;
  if (served.length === 0) return [];
  const ends = {pickupId: route.placeAt(pickup).id, dropoffId: route.placeAt(dropoff).id};
  return [{...countTogether(served), leg: {...ends, legMiles, tripMiles}}];
}
