import {
  DAY,
  fareFor,
  MAX_POSTING_LEAD,
  MIN_PRICE_CENTS,
  type Calendar,
  type DayCount,
} from '@carpool/core';
import {localDay, type Days, type LocalDay} from './local-days';
import type {Leg, Trip} from './ride';
import type {Search} from './search';

/** How many rides each day has, its lowest fare, and how many the filters hide. */
export class DayCounts {
  readonly days: DayCount[] = [];
  private readonly first: number;

  constructor({first, last}: Days) {
    this.first = first;
    for (let day = localDay(first, 'UTC'); day.number <= last; day = day.next) {
      this.days.push({date: day.date, count: 0, fromCents: null, hiddenByFilters: 0});
    }
  }

  on(day: number): DayCount {
    return this.days[day - this.first]!;
  }

  add(trip: Trip, leg: Leg, day: LocalDay, passes: boolean): void {
    const counts = this.on(day.number);
    if (!passes) return void counts.hiddenByFilters++;
    counts.count++;
    // No fare can be lower.
    if (counts.fromCents === MIN_PRICE_CENTS) return;
    const fare = fareFor(trip, leg);
    if (counts.fromCents === null || fare < counts.fromCents) counts.fromCents = fare;
  }
}

export function countDays(
  search: Search,
  days: Days,
  legs = search.matchingLegs(days),
): DayCount[] {
  const counts = new DayCounts(days);
  search.eachRide(legs, days, counts.add.bind(counts));
  return counts.days;
}

/** All that `GET /trips/calendar` gives. */
export const countMonth = (search: Search, days: Days): Calendar => ({
  days: countDays(search, days),
  closeDays: countDays(search, days, search.closeLegs(days))
    .filter(({count}) => count > 0)
    .map(({date, count}) => ({date, count})),
});

/** In days. A route with many trips to read through usually has a match this soon. */
const SOON = 10;

/** The first date from a day on that has a match, as far ahead as trips can be posted. */
export function firstDateWithRide(search: Search, first: number): string | null {
  let soonest: LocalDay | undefined;
  for (const days of [
    {first, last: first + SOON},
    {first: first + SOON + 1, last: first + MAX_POSTING_LEAD / DAY},
  ]) {
    search.eachRide(search.matchingLegs(days), days, (_trip, _leg, day, passes) => {
      if (passes && (!soonest || day.number < soonest.number)) soonest = day;
    });
    if (soonest) break;
  }
  return soonest?.date ?? null;
}
