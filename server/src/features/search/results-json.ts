import {
  CLOSE_MILES,
  DAY,
  fareFor,
  isGoodFare,
  LUGGAGE,
  MINUTE,
  searchResultsSchema,
  usualPrice,
  type Match,
} from '@carpool/core';
import {replyWriter as out, toFragment} from '../../platform/http/json-writer';
import {serializerOf} from '../../platform/http/serializer';
import type {Settings} from '../../platform/services';
import type {FoundRides} from './find-rides';
import {dateOf} from './local-days';
import type {Ride} from './ranking';
import {dropoffAt, toGap, toMiles} from './ride';
import type {IndexView} from './trip-index';

// Serializing each place and driver afresh would cost more than finding the rides, so replies are
// joined from fragments. A test holds the result to the schema.

const TEXT = {
  trips: toFragment('{"trips":'),
  nearTrips: toFragment(',"nearTrips":'),
  listStart: toFragment('['),
  listEnd: toFragment(']'),
  firstId: toFragment('{"id":'),
  id: toFragment(',{"id":'),
  departAt: toFragment(',"departAt":'),
  origin: toFragment(',"origin":'),
  dest: toFragment(',"dest":'),
  price: toFragment(',"priceCents":'),
  seatPrice: toFragment(',"seatPriceCents":'),
  goodPrice: toFragment(',"goodPrice":true,"seatsFree":'),
  notGoodPrice: toFragment(',"goodPrice":false,"seatsFree":'),
  driver: toFragment(',"driver":'),
  pickup: toFragment(',"pickup":{"place":'),
  dropoff: toFragment('},"dropoff":{"place":'),
  noBooking: toFragment('},"myBookingId":null}'),
};
const LUGGAGE_TEXT = new Map(
  [null, ...LUGGAGE].map(size => [size, toFragment(`,"luggage":${JSON.stringify(size)}`)]),
);
/** Writing out a fraction is slow, and there are few gaps. */
const MILES_AWAY = Array.from({length: toGap(CLOSE_MILES) + 1}, (_, gap) =>
  toFragment(`,"milesAway":${toMiles(gap)},"at":`),
);
const restJson = serializerOf(searchResultsSchema.omit({trips: true, nearTrips: true}));

export function resultsJson(settings: Settings, view: IndexView, found: FoundRides): Buffer {
  return out.collect(() => {
    out.put(TEXT.trips);
    writeMatches(settings, view, found.trips);
    out.put(TEXT.nearTrips);
    writeMatches(settings, view, found.nearTrips);
    out.text(`,${restJson(found).slice(1)}`);
  });
}

/** A list of `Match`. */
export const matchesJson = (settings: Settings, view: IndexView, rides: Ride[]) =>
  out.collect(() => writeMatches(settings, view, rides));

export const toMatches = (settings: Settings, view: IndexView, rides: Ride[]) =>
  JSON.parse(matchesJson(settings, view, rides).toString()) as Match[];

function writeMatches({centsPerMile}: Settings, view: IndexView, rides: Ride[]): void {
  view.prepare(rides.map(({trip}) => trip));
  out.put(TEXT.listStart);
  for (let at = 0; at < rides.length; at++) {
    const {trip, leg, pickupAt} = rides[at]!;
    const {route} = leg;
    const fare = fareFor(trip, leg);
    const usual = usualPrice(trip.suggestedPriceCents, leg.tripMiles, centsPerMile);
    const bookingId = view.bookingIds?.get(trip.id);
    out.put(at === 0 ? TEXT.firstId : TEXT.id);
    trip.writeId();
    out.put(TEXT.departAt);
    writeInstant(trip.departAt);
    out.put(TEXT.origin);
    route.writePlace(0);
    out.put(TEXT.dest);
    route.writePlace(route.stopCount - 1);
    out.put(TEXT.price).wholeNumber(fare).put(TEXT.seatPrice).wholeNumber(trip.priceCents);
    out.put(isGoodFare(fare, usual, leg) ? TEXT.goodPrice : TEXT.notGoodPrice);
    out.wholeNumber(trip.seatsFree).put(LUGGAGE_TEXT.get(trip.luggage)!).put(TEXT.driver);
    trip.writeDriver();
    out.put(TEXT.pickup);
    route.writePlace(leg.pickup);
    out.put(MILES_AWAY[leg.pickupGap]!);
    writeInstant(pickupAt);
    out.put(TEXT.dropoff);
    route.writePlace(leg.dropoff);
    out.put(MILES_AWAY[leg.dropoffGap]!);
    writeInstant(dropoffAt(trip, leg));
    if (bookingId) out.text(`},"myBookingId":"${bookingId}"}`);
    else out.put(TEXT.noBooking);
  }
  out.put(TEXT.listEnd);
}

const dates = new Map<number, DataView>();
const twoDigits = (number: number) => String(number).padStart(2, '0');
const HOURS = Array.from({length: 24}, (_, hour) => toFragment(`T${twoDigits(hour)}:`));
const MINUTES = Array.from({length: 60}, (_, minute) =>
  toFragment(`${twoDigits(minute)}:00.000Z"`),
);

/** What `toISOString` gives. Ninety calls of that would cost as much as the rest of a search. */
function writeInstant(instant: number): void {
  const day = (instant / DAY) | 0;
  const minute = ((instant - day * DAY) / MINUTE) | 0;
  if (day * DAY + minute * MINUTE !== instant) {
    return void out.text(JSON.stringify(new Date(instant)));
  }
  let date = dates.get(day);
  if (!date) dates.set(day, (date = toFragment(`"${dateOf(day)}`)));
  out
    .put(date)
    .put(HOURS[(minute / 60) | 0]!)
    .put(MINUTES[minute % 60]!);
}
