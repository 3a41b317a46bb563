import {addDays, dayIn, stopChoicesOf, viasOf, type Directions, type Trip} from '@carpool/core';
import {today} from '../../../format/time';
import type {Departure, TripDraft} from '../../../store/tripDraft';
import {blockedSeatsOf} from '../blockedSeats';
import {departureAt, readDeparture} from '../departure';
import {priceText} from '../price/usePriceControl';

/** The same weekday and time, on the first later day that can still be posted. It may be today. */
function nextWeekly({day, time}: Departure, timeZone: string): Departure {
  const next = {day: addDays(day, 7), time, occurrence: null};
  const isToday = next.day === today(timeZone);
  const isGone = isToday ? readDeparture(next, timeZone).problem : next.day < today(timeZone);
  return isGone ? nextWeekly(next, timeZone) : next;
}

/** The ends and via places of a trip, or of its return. */
export function roadOf({origin, dest, stops}: Trip, reverse: boolean) {
  const vias = viasOf(stops);
  return reverse ? {origin: dest, dest: origin, vias: vias.reverse()} : {origin, dest, vias};
}

/** A driver who turned stops off gets only those that she kept. The way back may offer others. */
function stopsFrom({stops}: Trip, outbound?: Directions, planned?: Directions) {
  if (!outbound || !planned) return {stopsOnTheWay: false};
  const {stopsOnTheWay, skippedStopIds} = stopChoicesOf(stops, outbound.stops);
  return stopsOnTheWay && skippedStopIds.length === 0 ? {} : stopChoicesOf(stops, planned.stops);
}

/** The same trip on its next weekday, or its return on a day still to choose. */
export function draftFrom(
  trip: Trip,
  reverse: boolean,
  outbound?: Directions,
  planned?: Directions,
): Partial<TripDraft> {
  const {origin, dest, stops, partWayFares, luggage} = trip;
  const departure = departureAt(trip.departAt, origin.timeZone);
  const arrivalDay = dayIn(stops.at(-1)?.at ?? trip.departAt, dest.timeZone);
  return {
    ...roadOf(trip, reverse),
    ...stopsFrom(trip, outbound, planned),
    departure: reverse
      ? {...departure, day: '', occurrence: null}
      : nextWeekly(departure, origin.timeZone),
    earliestDay: reverse ? arrivalDay : null,
    carId: trip.carId ?? null,
    blockedSeats: blockedSeatsOf(trip),
    price: priceText(trip.priceCents),
    partWayFares,
    luggage,
    // The note says where to meet at the start, which is another town on the way back.
    pickupNote: reverse ? '' : trip.pickupNote,
  };
}
