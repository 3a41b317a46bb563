import {
  HOUR,
  meetsRating,
  MINUTE,
  SORTS,
  type SearchQuery,
  type SearchResults,
  type Sort,
} from '@carpool/core';
import * as z from 'zod';
import {decodeCursor, PAGE_SIZE, toPage} from '../db/paging';
import type {Services} from '../services';
import {toGap} from './best-pair';
import type {BoardView} from './board/live-board';
import type {Leg, ListedRoute} from './board/route-index';
import {MAX_PICKUP_MINUTES} from './pickup-stops';
import {precedes, toMatch, tripIdOf, type Ride} from './ride';
import {Shortlist} from './shortlist';
import type {Journey} from './wanted-ride';
import {DAYS_EITHER_SIDE, DAYS_IN_STRIP, weekAround, type Week} from './week';

const GAP_STEP = toGap(5);
/** More than the clocks of any two nearby places can differ. */
const ZONE_MARGIN = 24 * HOUR;

const cursorSchemas = Object.fromEntries(
  SORTS.map(sort => [sort, z.tuple([z.literal(sort), z.number(), z.number(), z.string()])]),
);
type Position = [sort: Sort, rank: number, pickupAt: number, tripId: string];

/** A page of the searched day's rides, and every day's count, from one pass over the matches. */
export function findRides(
  {geography, clock}: Services,
  view: BoardView,
  {origin, dest}: Journey,
  query: SearchQuery,
): SearchResults {
  const {board} = view;
  const week = weekAround(query.date, origin.timeZone);
  const tally = new Tally(view, query, clock.now().getTime(), week);
  const earliest = week.midnights[0]! - ZONE_MARGIN - MAX_PICKUP_MINUTES * MINUTE;
  const latest = week.midnights[DAYS_IN_STRIP]! + ZONE_MARGIN;
  const runsThatWeek = ({trips}: ListedRoute) => {
    const row = trips.firstFrom(earliest);
    return row < trips.length && trips.departAt(row) < latest;
  };

  for (const leg of board.routes.legsBetween(origin, dest, runsThatWeek)) {
    const {timeZone} = board.routes.places.place(leg.route.stops[leg.pickup]!);
    tally.add(leg, timeZone === origin.timeZone ? week : weekAround(query.date, timeZone));
  }
  const {page, nextCursor} = toPage(tally.rides.items, (ride): Position => [
    query.sort,
    ride.rank,
    ride.pickupAt,
    tripIdOf(ride),
  ]);
  return {
    trips: page.map(ride => toMatch(geography, board, ride)),
    days: tally.days,
    hiddenByFilters: tally.hiddenByFilters,
    nextCursor,
  };
}

class Tally {
  readonly rides = new Shortlist(PAGE_SIZE + 1, precedes);
  readonly days: SearchResults['days'];
  hiddenByFilters = 0;
  private readonly after?: Position;

  constructor(
    private readonly view: BoardView,
    private readonly query: SearchQuery,
    private readonly now: number,
    {dates}: Week,
  ) {
    this.days = dates.map(date => ({date, count: 0, fromCents: null}));
    this.after = query.cursor ? decodeCursor(query.cursor, cursorSchemas[query.sort]!) : undefined;
  }

  /** `week` is in the pickup stop's time zone. */
  add(leg: Leg, week: Week): void {
    const {trips, minutes} = leg.route;
    const {midnights} = week;
    const toPickup = minutes[leg.pickup]! * MINUTE;
    let row = trips.firstFrom(Math.max(this.now + 1, midnights[0]! - toPickup));
    for (let day = 0; row < trips.length; row++) {
      const pickupAt = trips.departAt(row) + toPickup;
      if (pickupAt >= midnights[DAYS_IN_STRIP]!) return;
      while (pickupAt >= midnights[day + 1]!) day++;
      if (trips.seatsFree(row) < this.query.seats || this.view.hides(trips.driverNo(row))) continue;
      if (!this.passesFilters(leg, row, pickupAt, week, day)) {
        if (day === DAYS_EITHER_SIDE) this.hiddenByFilters++;
        continue;
      }
      const total = this.days[day]!;
      const priceCents = trips.priceCents(row);
      total.count++;
      if (total.fromCents === null || priceCents < total.fromCents) total.fromCents = priceCents;
      if (day === DAYS_EITHER_SIDE) this.list({leg, row, pickupAt, rank: this.rankOf(leg, row)});
    }
  }

  private passesFilters(leg: Leg, row: number, pickupAt: number, week: Week, day: number) {
    const {timeOfDay, maxPriceCents, minRating, mySchool, startsAtOrigin} = this.query;
    const {trips} = leg.route;
    if (startsAtOrigin && leg.pickup !== 0) return false;
    if (maxPriceCents !== undefined && trips.priceCents(row) > maxPriceCents) return false;
    if (timeOfDay) {
      const span = week.parts[timeOfDay][day]!;
      if (pickupAt < span[0] || pickupAt >= span[1]) return false;
    }
    if (minRating === undefined && !mySchool) return true;
    const driver = this.view.board.drivers.cards[trips.driverNo(row)]!;
    if (mySchool && driver.schoolId !== this.view.viewer.schoolId) return false;
    return minRating === undefined || meetsRating(driver.ratingAvg, minRating);
  }

  private rankOf({route: {trips}, pickupGap, dropoffGap}: Leg, row: number): number {
    switch (this.query.sort) {
      case 'best':
        return Math.floor((pickupGap + dropoffGap) / GAP_STEP);
      case 'earliest':
        return 0;
      case 'cheapest':
        return trips.priceCents(row);
      case 'top_rated':
        return -this.view.board.drivers.scores[trips.driverNo(row)]!;
    }
  }

  private list(ride: Ride): void {
    if (this.after) {
      const [, rank, pickupAt, tripId] = this.after;
      const ahead = ride.rank - rank || ride.pickupAt - pickupAt;
      if (ahead < 0 || (ahead === 0 && tripIdOf(ride) <= tripId)) return;
    }
    this.rides.offer(ride);
  }
}
