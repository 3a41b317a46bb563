import {MAX_CLOSE_RIDES, SORTS, type SearchQuery, type SearchResults} from '@carpool/core';
import * as z from 'zod';
import {decodeCursor, PAGE_SIZE, toPage} from '../../platform/http/paging';
import {DayCounts, firstDateWithRide} from './day-counts';
import {dayNumber} from './local-days';
import {FirstRides, RANKS, type Ride} from './ranking';
import {totalGap} from './ride';
import type {Search} from './search';

export const DAYS_EITHER_SIDE = 3;

export type FoundRides = Omit<SearchResults, 'trips' | 'nearTrips'> & {
  trips: Ride[];
  nearTrips: Ride[];
};

const cursorSchemas = Object.fromEntries(
  SORTS.map(sort => [
    sort,
    z
      .tuple([z.literal(sort), z.number(), z.number(), z.string()])
      .transform(([, rank, pickupAt, id]) => ({rank, pickupAt, id})),
  ]),
);

/** All that `GET /trips` gives. */
export function findRides(search: Search, query: SearchQuery): FoundRides {
  const day = dayNumber(query.date);
  if (!query.cursor) search.expectCloseRides();
  const found = findMatches(search, query, DAYS_EITHER_SIDE);
  if (!query.cursor) found.nearTrips = findCloseRides(search, day);
  const soonest = found.days.slice(DAYS_EITHER_SIDE).find(({count}) => count > 0);
  if (soonest?.date !== query.date) {
    found.nextDate = soonest?.date ?? firstDateWithRide(search, day + DAYS_EITHER_SIDE + 1);
  }
  return found;
}

/** A page of the searched day's matches, and the counts of the days around it, in one pass. */
export function findMatches(
  search: Search,
  query: SearchQuery,
  daysEitherSide: number,
): FoundRides {
  const {sort, cursor} = query;
  const searched = dayNumber(query.date);
  const days = {first: searched - daysEitherSide, last: searched + daysEitherSide};
  const after = cursor ? decodeCursor(cursor, cursorSchemas[sort]!) : undefined;
  const [counts, rides, rank] = [
    new DayCounts(days),
    new FirstRides(PAGE_SIZE + 1, after),
    RANKS[sort],
  ];
  search.eachRide(search.matchingLegs(days), days, (trip, leg, day, passes) => {
    counts.add(trip, leg, day, passes);
    if (passes && day.number === searched) rides.add(trip, leg, rank(trip, leg));
  });
  const {page, nextCursor} = toPage(rides.items, last => [
    sort,
    last.rank,
    last.pickupAt,
    last.trip.id,
  ]);
  const {hiddenByFilters} = counts.on(searched);
  return {
    trips: page,
    nearTrips: [],
    days: counts.days,
    hiddenByFilters,
    nextDate: null,
    nextCursor,
  };
}

function findCloseRides(search: Search, day: number): Ride[] {
  const days = {first: day, last: day};
  const rides = new FirstRides(MAX_CLOSE_RIDES);
  search.eachRide(search.closeLegs(days), days, (trip, leg, _day, passes) => {
    if (passes) rides.add(trip, leg, totalGap(leg));
  });
  return rides.items;
}
