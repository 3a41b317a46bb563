import {
  placeName,
  pickupStops,
  describeInstant,
  describeStopTime,
  type NewBooking,
} from '@carpool/core';
import type {RouteStop} from '../../../geo/geography';
import {invalid} from '../../../platform/http/errors';
import type {LockedBooking} from '../states/lock';
import {endsOf, timeAtStop} from '../trips/summary';

export function stopAt(stops: RouteStop[], placeId: string): RouteStop {
  const stop = stops.find(({place}) => place.id === placeId);
  if (!stop) throw new Error(`The route has no stop at ${placeId}`);
  return stop;
}

export const pickupTime = (booking: LockedBooking) =>
  timeAtStop(booking.departAt, stopAt(booking.stops, booking.pickupId));

/** Where a rider gets in and out: the trip's ends unless they chose other stops. */
export function chooseStops(stops: RouteStop[], wanted: NewBooking) {
  const {first, last} = endsOf(stops);
  const {pickupId = first.place.id, dropoffId = last.place.id} = wanted;
  const placeIds = stops.map(({place}) => place.id);
  if (!pickupStops(stops).some(({place}) => place.id === pickupId)) {
    throw invalid({pickupId: "This ride doesn't pick up there"});
  }
  if (!placeIds.includes(dropoffId)) throw invalid({dropoffId: "This ride doesn't stop there"});
  if (placeIds.indexOf(dropoffId) <= placeIds.indexOf(pickupId)) {
    throw invalid({dropoffId: 'Choose a drop-off that comes after your pickup'});
  }
  return {pickup: stopAt(stops, pickupId), dropoff: stopAt(stops, dropoffId)};
}

/** A booking's own stretch in words, with times in the zone of its pickup. */
export function describeRide(booking: LockedBooking) {
  const {stops} = booking;
  const pickup = stopAt(stops, booking.pickupId);
  const describe = (instant: Date) => describeInstant(instant, pickup.place.timeZone);
  const [from, to] = [pickup.place, stopAt(stops, booking.dropoffId).place].map(placeName);
  const when = describeStopTime(pickupTime(booking), pickup.place.timeZone, booking.departAt);
  return {to, ride: `${from} to ${to} on ${when}`, describe};
}
