import {addDays, type Directions, type Trip} from '@carpool/core';
import {today} from '../../../format/time';
import type {TripDraft} from '../../../store/tripDraft';
import {blockedSeatsOf} from '../blockedSeats';
import {departureAt} from '../departure';
import {priceText} from '../price/usePriceControl';

function nextWeekly(day: string, timeZone: string): string {
  let next = addDays(day, 7);
  while (next <= today(timeZone)) next = addDays(next, 7);
  return next;
}

/** The same trip on its next weekday, or its return on a day still to choose. */
export function draftFrom(
  trip: Trip,
  reverse: boolean,
  directions?: Directions,
): Partial<TripDraft> {
  const {origin, dest, stops} = trip;
  const {day, time} = departureAt(trip.departAt, origin.timeZone);
  const offered = directions?.stops.slice(1, -1).map(({place}) => place.id) ?? [];
  const stopsOnTheWay = stops.length > 2 || (directions !== undefined && offered.length === 0);
  return {
    origin: reverse ? dest : origin,
    dest: reverse ? origin : dest,
    stopsOnTheWay,
    skippedStopIds: offered.filter(
      id => stopsOnTheWay && !stops.some(({place}) => place.id === id),
    ),
    departure: {day: reverse ? '' : nextWeekly(day, origin.timeZone), time, occurrence: null},
    carId: trip.carId ?? null,
    blockedSeats: blockedSeatsOf(trip),
    price: priceText(trip.priceCents),
    // The note says where to meet at the start, which is another town on the way back.
    pickupNote: reverse ? '' : trip.pickupNote,
  };
}
