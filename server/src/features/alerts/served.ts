import {groupBy, type KnownTerms, type Wanted} from '@carpool/core';
import {dateOf, rideFor, type Leg} from '../search';
import {countTogether} from './count-students';
import type {OpenAlert} from './open-alerts';

/** The filters given to `rideFor` here look only at the leg and its times. */
const ANY_TRIP = {
  priceCents: 0,
  partWayFares: false,
  seatsFree: 1,
  luggage: null,
  driverSchoolId: '',
  driverRating: 0,
};

function suits({firstDay, lastDay, filters}: OpenAlert, leg: Leg, {departAt}: KnownTerms): boolean {
  const {timeOfDay, arriveBy, startsAtOrigin} = filters;
  if (!departAt) return !startsAtOrigin || leg.pickup === 0;
  const search = {date: dateOf(firstDay), lastDate: dateOf(lastDay), seats: 1, timeOfDay, arriveBy, startsAtOrigin};
  const trip = {...ANY_TRIP, departAt: Date.parse(departAt)};
  return rideFor(trip, leg, search, {schoolId: ''}) !== undefined;
}

const needsOf = ({firstDay, lastDay, filters}: OpenAlert) =>
  `${firstDay} ${lastDay} ${filters.timeOfDay} ${filters.arriveBy} ${filters.startsAtOrigin}`;

/** The count of those whom this leg suits, if there are any. Price is left to the price step. */
export function countServed(alerts: OpenAlert[], leg: Leg | undefined, terms: KnownTerms): Wanted[] {
  if (!leg) return [];
  const served = groupBy(alerts, needsOf).filter(([alert]) => suits(alert!, leg, terms));
  if (served.length === 0) return [];
  const {route, pickup, dropoff, legMiles, tripMiles} = leg;
  const ends = {pickupId: route.placeAt(pickup).id, dropoffId: route.placeAt(dropoff).id};
  return [{...countTogether(served.flat()), leg: {...ends, legMiles, tripMiles}}];
}
