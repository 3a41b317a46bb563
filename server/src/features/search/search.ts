import type {SearchFilters} from '@carpool/core';
import {filtersFor, passesAll, type Filter} from './filters';
import {localDay, type Days, type LocalDay} from './local-days';
import {closeLeg, FAR_DROPOFF, FAR_PICKUP, MATCH, matchingLeg, maxTotalGap} from './matching';
import {pickupAt, type Journey} from './ride';
import type {IndexedLeg, IndexedTrip, IndexView} from './trip-index';

/** `passes` is false for a ride that the filters hide. */
type RideVisitor = (trip: IndexedTrip, leg: IndexedLeg, day: LocalDay, passes: boolean) => void;

/** One rider's journey, seats and filters, to be tried on any days. */
export class Search {
  private readonly seats: number;
  private readonly filters: Filter[];
  private readonly maxTotal: number;
  /** Known to match, and so not worth trying as close rides. */
  private matched: IndexedLeg[] = [];

  constructor(
    readonly view: IndexView,
    private readonly journey: Journey,
    wanted: SearchFilters & {seats: number},
  ) {
    this.seats = wanted.seats;
    this.filters = filtersFor(wanted, view.viewer);
    this.maxTotal = maxTotalGap(journey);
  }

  matchingLegs(days: Days): IndexedLeg[] {
    const {journey, maxTotal} = this;
    this.matched = this.view.legsBetween(
      {journey, days, reaches: [MATCH], maxTotal, except: []},
      route => matchingLeg(route, maxTotal),
    );
    return this.matched;
  }

  private get canBeClose(): boolean {
    return this.maxTotal >= FAR_DROPOFF.dropoff.min;
  }

  /** Saves time when close rides will be asked for after the matches. */
  expectCloseRides(): void {
    if (this.canBeClose) this.view.lookAround(this.journey, FAR_DROPOFF.dropoff.max);
  }

  closeLegs(days: Days): IndexedLeg[] {
    const {journey, maxTotal} = this;
    if (!this.canBeClose) return [];
    return this.view.legsBetween(
      {journey, days, reaches: [FAR_DROPOFF, FAR_PICKUP], maxTotal, except: this.matched},
      route => closeLeg(route, maxTotal),
    );
  }

  /** Visits the trips with enough seats whose pickup falls on those days, in its own time zone. */
  eachRide(legs: IndexedLeg[], days: Days, visit: RideVisitor): void {
    const {seats, filters} = this;
    let first = localDay(days.first, this.journey.origin.timeZone);
    let last = localDay(days.last, first.timeZone);
    for (const leg of legs) {
      const timeZone = leg.route.timeZoneAt(leg.pickup);
      if (timeZone !== first.timeZone) {
        [first, last] = [localDay(days.first, timeZone), localDay(days.last, timeZone)];
      }
      const trip = leg.route.trips(first.from - leg.toPickup, last.until - leg.toPickup);
      for (let day = first; trip.next();) {
        if (trip.seatsFree < seats) continue;
        while (pickupAt(trip, leg) >= day.until) day = day.next;
        visit(trip, leg, day, passesAll(filters, trip, leg, day));
      }
    }
  }
}
