import {
  MAX_PICKUP_MINUTES,
  MINUTE,
  SORTS,
  type SearchQuery,
  type SearchResults,
  type Sort,
} from '@carpool/core';
import * as z from 'zod';
import {decodeCursor, PAGE_SIZE, toPage} from '../../platform/http/paging';
import {toGap} from './best-pair';
import type {Board} from './trip-index/board';
import type {BoardView} from './trip-index/live-board';
import type {Leg} from './trip-index/route-index';
import {ROW} from './trip-index/timetables';
import {firstRides, toMatches, tripIdOf, type Ride} from './ride';
import type {Shortlist} from './shortlist';
import type {Journey} from './wanted-ride';
import {DAYS_EITHER_SIDE, DAYS_IN_STRIP, weekAround, type Week} from './week';

const GAP_STEP = toGap(5);
const NO_PRICE = 1_000_000;

const cursorSchemas = Object.fromEntries(
  SORTS.map(sort => [sort, z.tuple([z.literal(sort), z.number(), z.number(), z.string()])]),
);
type Position = [sort: Sort, rank: number, pickupAt: number, tripId: string];

/** A page of the searched day's rides, and the count of each day within `reach`, in one pass. */
export function findRides(
  view: BoardView,
  {origin, dest}: Journey,
  query: SearchQuery,
  reach = DAYS_EITHER_SIDE,
): SearchResults {
  const {board} = view;
  const {routes, trips} = board;
  const [firstDay, endDay] = [DAYS_EITHER_SIDE - reach, DAYS_EITHER_SIDE + reach + 1];
  const tally = new Tally(view, query, firstDay, endDay);
  const weeks = routes.places.around(origin).timeZones.map(zone => weekAround(query.date, zone));
  const departures = {
    from: Math.min(...weeks.map(week => week.midnights[firstDay]!)) - MAX_PICKUP_MINUTES * MINUTE,
    until: Math.max(...weeks.map(week => week.midnights[endDay]!)),
  };
  const weeksByZone: Week[] = [];
  const legs = routes.legsBetween(origin, dest, trips.running.during(departures));
  trips.prefetch(legs.map(({routeNo}) => routeNo));
  for (const leg of legs) {
    const placeNo = routes.placeNoAt(leg.routeNo, leg.pickup);
    const week = (weeksByZone[routes.places.zoneNo(placeNo)] ??= weekAround(
      query.date,
      routes.places.place(placeNo).timeZone,
    ));
    tally.add(leg, week);
  }
  const {page, nextCursor} = toPage(tally.rides.items, (ride): Position => [
    query.sort,
    ride.rank,
    ride.pickupAt,
    tripIdOf(board, ride),
  ]);
  return {
    trips: toMatches(board, page),
    days: weeks[0]!.dates.slice(firstDay, endDay).map((date, at) => {
      const count = tally.counts[firstDay + at]!;
      return {date, count, fromCents: count > 0 ? tally.lowestPrices[firstDay + at]! : null};
    }),
    hiddenByFilters: tally.hiddenByFilters,
    nextCursor,
  };
}

class Tally {
  readonly rides: Shortlist<Ride>;
  readonly counts = Array<number>(DAYS_IN_STRIP).fill(0);
  readonly lowestPrices = Array<number>(DAYS_IN_STRIP).fill(NO_PRICE);
  hiddenByFilters = 0;
  private readonly board: Board;
  private readonly now: number;
  private readonly seats: number;
  private readonly sort: Sort;
  private readonly after?: Position;
  /** Absent when no filter is on. */
  private readonly passes?: ReturnType<typeof filtersOf>;

  constructor(
    view: BoardView,
    query: SearchQuery,
    private readonly firstDay: number,
    private readonly endDay: number,
  ) {
    this.board = view.board;
    this.now = view.now;
    this.seats = query.seats;
    this.sort = query.sort;
    this.rides = firstRides(view.board, PAGE_SIZE + 1);
    this.after = query.cursor ? decodeCursor(query.cursor, cursorSchemas[query.sort]!) : undefined;
    this.passes = filtersOf(view, query);
  }

  /** `week` is in the pickup stop's time zone. */
  add(leg: Leg, week: Week): void {
    const {counts, lowestPrices, seats, passes, firstDay, endDay} = this;
    const {trips, routes, drivers} = this.board;
    const {midnights} = week;
    const toPickup = routes.minutesTo(leg.routeNo, leg.pickup) * MINUTE;
    const end = trips.end(leg.routeNo);
    let row = trips.firstFrom(leg.routeNo, Math.max(this.now + 1, midnights[firstDay]! - toPickup));
    for (let day = firstDay; row < end; row += ROW) {
      const pickupAt = trips.departAt(row) + toPickup;
      if (pickupAt >= midnights[endDay]!) return;
      while (pickupAt >= midnights[day + 1]!) day++;
      if (trips.seatsFree(row) < seats || drivers.hidden[trips.driverNo(row)]! > 0) continue;
      if (passes && !passes(leg, row, pickupAt, week, day)) {
        if (day === DAYS_EITHER_SIDE) this.hiddenByFilters++;
        continue;
      }
      counts[day]!++;
      lowestPrices[day] = Math.min(lowestPrices[day]!, trips.priceCents(row));
      if (day === DAYS_EITHER_SIDE) this.list(leg, row, pickupAt);
    }
  }

  private rankOf({pickupGap, dropoffGap}: Leg, row: number): number {
    const {trips, drivers} = this.board;
    switch (this.sort) {
      case 'best':
        return Math.floor((pickupGap + dropoffGap) / GAP_STEP);
      case 'earliest':
        return 0;
      case 'cheapest':
        return trips.priceCents(row);
      case 'top_rated':
        return -drivers.scores[trips.driverNo(row)]!;
    }
  }

  private list(leg: Leg, row: number, pickupAt: number): void {
    const rank = this.rankOf(leg, row);
    const {cutoff} = this.rides;
    if (cutoff && (rank - cutoff.rank || pickupAt - cutoff.pickupAt) > 0) return;
    const ride: Ride = {leg, row, rank, pickupAt, tripId: undefined};
    if (this.after) {
      const [, lastRank, lastPickupAt, lastTripId] = this.after;
      const ahead = rank - lastRank || pickupAt - lastPickupAt;
      if (ahead < 0 || (ahead === 0 && tripIdOf(this.board, ride) <= lastTripId)) return;
    }
    this.rides.offer(ride);
  }
}

function filtersOf({board: {trips, drivers}, viewer}: BoardView, query: SearchQuery) {
  const {timeOfDay, maxPriceCents = NO_PRICE, minRating, mySchool, startsAtOrigin} = query;
  if (!(timeOfDay || maxPriceCents < NO_PRICE || minRating || mySchool || startsAtOrigin)) {
    return undefined;
  }
  const schoolNo = drivers.schools.find(viewer.schoolId);
  return (leg: Leg, row: number, pickupAt: number, week: Week, day: number): boolean => {
    if (startsAtOrigin && leg.pickup !== 0) return false;
    if (trips.priceCents(row) > maxPriceCents) return false;
    const span = timeOfDay && week.days[day]![timeOfDay];
    if (span && (pickupAt < span.from || pickupAt >= span.until)) return false;
    if (mySchool && drivers.schoolNos[trips.driverNo(row)] !== schoolNo) return false;
    return !minRating || drivers.shownRatings[trips.driverNo(row)]! >= minRating;
  };
}
