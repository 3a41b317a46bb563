import {CLOSE_MILES, DAY, fareFor, isGoodFare, MINUTE, usualPrice, type Match} from '@carpool/core';
import type {Settings} from '../../platform/services';
import type {FoundRides} from './find-rides';
import {dateOf} from './local-days';
import type {Ride} from './ranking';
import {dropoffAt, toGap, toMiles} from './ride';
import type {IndexView} from './trip-index';

// Serializing each place and driver afresh would cost more than finding the rides, so replies are
// joined from fragments. A test holds the result to the schema.

export function resultsJson(settings: Settings, view: IndexView, found: FoundRides): Buffer {
  const {trips, nearTrips, days, hiddenByFilters, nextDate, nextCursor} = found;
  const rest = {days, hiddenByFilters, nextDate, nextCursor};
  const lists = `"trips":${matchesJson(settings, view, trips)},"nearTrips":${matchesJson(settings, view, nearTrips)}`;
  return Buffer.from(`{${lists},${JSON.stringify(rest).slice(1)}`, 'latin1');
}

export const toMatches = (settings: Settings, view: IndexView, rides: Ride[]) =>
  JSON.parse(Buffer.from(matchesJson(settings, view, rides), 'latin1').toString()) as Match[];

/** A list of `Match`, as a fragment. */
export function matchesJson({centsPerMile}: Settings, view: IndexView, rides: Ride[]): string {
  view.prepare(rides.map(({trip}) => trip));
  let json = '';
  for (const ride of rides) {
    const {trip, leg} = ride;
    const {route} = leg;
    const fare = fareFor(trip, leg);
    const usual = usualPrice(trip.suggestedPriceCents, leg.tripMiles, centsPerMile);
    json +=
      `${json ? ',{"id":"' : '{"id":"'}${trip.id}","departAt":"${instantText(trip.departAt)}` +
      `","origin":{${route.placeJsonAt(0)}` +
      `},"dest":{${route.placeJsonAt(route.stopCount - 1)}` +
      `},"priceCents":${fare},"seatPriceCents":${trip.priceCents}` +
      `,"goodPrice":${isGoodFare(fare, usual, leg)},"seatsFree":${trip.seatsFree}` +
      `,"luggage":${quoted(trip.luggage)},"myBookingId":${quoted(view.bookingIds?.get(trip.id))}` +
      `,"driver":{${trip.driverJson}` +
      `},"pickup":{"place":{${stopJson(route.placeJsonAt(leg.pickup), ride.pickupAt, leg.pickupGap)}` +
      `},"dropoff":{"place":{${stopJson(route.placeJsonAt(leg.dropoff), dropoffAt(trip, leg), leg.dropoffGap)}}}`;
  }
  return `[${json}]`;
}

/** For ids and fixed words, which need no escaping. */
const quoted = (word?: string | null) => (word ? `"${word}"` : 'null');

/** Writing out a fraction is slow, and there are few gaps. */
const MILES_AWAY = Array.from({length: toGap(CLOSE_MILES) + 1}, (_, gap) => String(toMiles(gap)));

const stopJson = (place: string, at: number, gap: number) =>
  `${place}},"at":"${instantText(at)}","milesAway":${MILES_AWAY[gap]}`;

const dates = new Map<number, string>();
const CLOCK_TIMES = Array.from({length: DAY / MINUTE}, (_, minute) =>
  new Date(minute * MINUTE).toISOString().slice('YYYY-MM-DD'.length),
);

/** What `toISOString` gives. Ninety calls of that would cost as much as the rest of a search. */
function instantText(instant: number): string {
  const day = Math.floor(instant / DAY);
  const minute = (instant - day * DAY) / MINUTE;
  if (!Number.isInteger(minute)) return new Date(instant).toISOString();
  let date = dates.get(day);
  if (!date) dates.set(day, (date = dateOf(day)));
  return date + CLOCK_TIMES[minute]!;
}
