import type {Place} from '@carpool/core';
import type {Viewer} from '../../members';
import {localDay, type Days} from '../local-days';
import type {Gaps, Journey, Leg, Reach, Route} from '../ride';
import {Candidates} from './candidates';
import {ANY_HEADING} from './headings';
import {FROM_ORIGIN, neighbour, TO_DEST, within, withGaps} from './neighbours';
import type {OpenTrips} from './open-trips';
import {StoredRoute} from './routes';
import type {Period} from './routes-by-time';
import type {IndexedTrip, TripCursor} from './trip-rows';

export interface IndexedRoute extends Route {
  readonly tripCount: number;
  timeZoneAt(stop: number): string;
  /** Adds the place's JSON to the reply. */
  writePlace(stop: number): void;
  /** The trips that leave from one instant until another, soonest first. */
  trips(from: number, until: number): IndexedTrip;
}

export type IndexedLeg = Leg<IndexedRoute>;

export interface RouteQuery {
  journey: Journey;
  /** When the pickup is, in its own time zone. */
  days: Days;
  /** Any one of these will do. */
  reaches: Reach[];
  /** The longest that the two gaps may be together. */
  maxTotal: number;
  except: IndexedLeg[];
}

/** Applies the rule. A route knows its gaps only during this call. */
type LegFinder = (route: IndexedRoute) => IndexedLeg | undefined;

/** From when the days begin in any of the time zones until they end in all. */
function periodOf({first, last}: Days, timeZones: string[]): Period {
  const period = {from: Infinity, until: -Infinity};
  for (const zone of timeZones) {
    period.from = Math.min(period.from, localDay(first, zone).from);
    period.until = Math.max(period.until, localDay(last, zone).until);
  }
  return period;
}

/**
 * The trips that one student may book. Left out are her own, those that have left, and those of
 * drivers who are suspended or blocked either way.
 */
export class IndexView {
  constructor(
    private readonly open: OpenTrips,
    readonly viewer: Viewer,
    readonly now: number,
    /** By trip id, if she holds any seats. */
    readonly bookingIds: Map<string, string> | undefined,
  ) {}

  /** Tries every route that could meet the query, and a few more. */
  legsBetween(query: RouteQuery, findLeg: LegFinder): IndexedLeg[] {
    const {journey, days, reaches, maxTotal, except} = query;
    const {places, numbers} = this.open.routes;
    let farthest = 0;
    for (const {pickup, dropoff} of reaches) farthest = Math.max(farthest, pickup.max, dropoff.max);
    const origin = places.around(journey.origin, farthest);
    const dest = places.around(journey.dest, farthest);
    const running = this.open.timetables.byTime.during(periodOf(days, origin.timeZones));
    const leftOut = except.map(({route}) => (route as StoredRoute).no);
    const found = new Candidates(numbers.blockCount, leftOut);
    for (const {pickup, dropoff} of reaches) {
      const from = places.routesIn(origin, pickup, maxTotal - dropoff.min);
      const to = places.routesIn(dest, dropoff, maxTotal - pickup.min);
      const headings = places.headingsOf(journey, Math.min(maxTotal, pickup.max + dropoff.max));
      found.addBetween(from, to, headings, running);
    }
    if (found.routeNos.length === 0) return [];
    const maxGap = Math.min(farthest, maxTotal);
    return withGaps(FROM_ORIGIN, origin.stops, maxGap, () =>
      withGaps(TO_DEST, dest.stops, maxGap, () => this.tryRoutes(found.routeNos, findLeg)),
    );
  }

  /** Call it before queries of growing reach, so that the roads are searched once for all. */
  lookAround({origin, dest}: Journey, maxGap: number): void {
    const {places} = this.open.routes;
    places.around(origin, maxGap);
    places.around(dest, maxGap);
  }

  /** Visits every route that stops within reach of a place, as if its own end were the destination. */
  eachRouteFrom(place: Place, {min, max}: Gaps, visit: (route: IndexedRoute) => void): void {
    const {places, numbers, byStop} = this.open.routes;
    const {stops} = places.around(place, max);
    const area = byStop.at(within(stops, min, max));
    const found = new Candidates(numbers.blockCount, []);
    found.addBetween(area, area, ANY_HEADING, () => -1);
    const end = new Int32Array(1);
    withGaps(FROM_ORIGIN, stops, max, () => {
      for (const no of found.routeNos) {
        const route = new StoredRoute(this.open, no, this);
        end[0] = neighbour(route.placeNoAt(route.stopCount - 1), 0);
        withGaps(TO_DEST, end, 0, () => visit(route));
      }
    });
  }

  /** Call it before reading the ids and cards of several trips, to fetch them from memory together. */
  prepare(trips: IndexedTrip[]): void {
    const cursors = trips as TripCursor[];
    this.open.timetables.prefetchIds(cursors);
    this.open.drivers.prefetch(cursors.map(({driverNo}) => driverNo));
  }

  routes(): IndexedRoute[] {
    return Array.from(this.open.routes.numbers.all(), no => new StoredRoute(this.open, no, this));
  }

  private tryRoutes(routeNos: number[], findLeg: LegFinder) {
    const {open} = this;
    const legs: IndexedLeg[] = [];
    const matchedNos: number[] = [];
    open.routes.stops.prefetch(routeNos);
    for (const no of routeNos) {
      const route = new StoredRoute(open, no, this);
      // A merged list can name a route that has gone, which has no stops.
      const leg = route.stopCount > 0 && findLeg(route);
      if (!leg) continue;
      legs.push(leg);
      matchedNos.push(no);
    }
    open.timetables.rows.prefetch(matchedNos);
    return legs;
  }
}
