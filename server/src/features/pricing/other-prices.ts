import {DAY, fareFor, MAX_POSTING_LEAD, type Directions} from '@carpool/core';
import {dayNumber, Search, type IndexView, type Journey} from '../search';

/** The fares that a rider's search would list on a day, cheapest first. A driver counts once, at her lowest. */
export function otherPrices(
  view: IndexView,
  journey: Journey,
  date: string,
): Directions['otherPrices'] {
  const days = {first: dayNumber(date), last: dayNumber(date)};
  if (Math.abs(days.first * DAY - view.now) > 2 * MAX_POSTING_LEAD) return [];
  const search = new Search(view, journey, {seats: 1});
  const lowestByDriver = new Map<string, number>();
  search.eachRide(search.matchingLegs(days), days, (trip, leg) => {
    const lowest = lowestByDriver.get(trip.driverId) ?? Infinity;
    lowestByDriver.set(trip.driverId, Math.min(lowest, fareFor(trip, leg)));
  });
  const ridesAt = new Map<number, number>();
  for (const fare of Int32Array.from(lowestByDriver.values()).sort()) {
    ridesAt.set(fare, (ridesAt.get(fare) ?? 0) + 1);
  }
  return Array.from(ridesAt, ([priceCents, rides]) => ({priceCents, rides}));
}
