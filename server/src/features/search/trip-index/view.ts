import {MAX_PICKUP_MINUTES, MINUTE, type Place} from '@carpool/core';
import type {Viewer} from '../../members';
import {localDay, type Days} from '../local-days';
import type {Journey, Leg, Reach, Route} from '../ride';
import type {OpenTrips} from './open-trips';
import {StoredRoute} from './routes';
import type {IndexedTrip} from './timetables';

export interface IndexedRoute extends Route {
  readonly tripCount: number;
  /** The trips that leave from one instant until another, soonest first. */
  trips(from: number, until: number): IndexedTrip;
}

export type IndexedLeg = Leg<IndexedRoute>;

/** Applies the rule. A route knows its gaps only during this call. */
type LegFinder = (route: IndexedRoute) => IndexedLeg | undefined;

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

  /** Tries every route that could pick up on those days within one of the reaches, and a few more. */
  legsBetween(journey: Journey, reaches: Reach[], days: Days, findLeg: LegFinder): IndexedLeg[] {
    const {places, byStop} = this.open.routes;
    const [origin, dest] = [places.around(journey.origin), places.around(journey.dest)];
    const running = this.open.timetables.byTime.during({
      from:
        Math.min(...origin.timeZones.map(zone => localDay(days.first, zone).from)) -
        MAX_PICKUP_MINUTES * MINUTE,
      until: Math.max(...origin.timeZones.map(zone => localDay(days.last, zone).until)),
    });
    const routeNos = [
      ...new Set(reaches.flatMap(reach => byStop.between(origin, dest, reach, running))),
    ];
    const farthest = Math.max(...reaches.map(({pickup, dropoff}) => Math.max(pickup, dropoff)));
    return places.withGaps(origin, dest, farthest, () => this.tryRoutes(routeNos, findLeg));
  }

  /** Tries every route that stops within reach of a place, as if its own end were the destination. */
  legsFrom(place: Place, reach: number, findLeg: LegFinder): IndexedLeg[] {
    const {places, byStop} = this.open.routes;
    const origin = places.around(place);
    return places.withGaps(origin, undefined, reach, () =>
      this.tryRoutes(byStop.leaving(origin, reach), route =>
        places.withDestination(route.placeNoAt(route.stopCount - 1), () => findLeg(route)),
      ),
    );
  }

  routes(): IndexedRoute[] {
    return Array.from(
      this.open.routes.numbers.all(),
      no => new StoredRoute(this.open, no, this.now),
    );
  }

  private tryRoutes(routeNos: number[], findLeg: (route: StoredRoute) => IndexedLeg | undefined) {
    const {open, now} = this;
    const legs: IndexedLeg[] = [];
    const matchedNos: number[] = [];
    open.routes.stops.prefetch(routeNos);
    for (const no of routeNos) {
      const leg = findLeg(new StoredRoute(open, no, now));
      if (!leg) continue;
      legs.push(leg);
      matchedNos.push(no);
    }
    open.timetables.rows.prefetch(matchedNos);
    return legs;
  }
}
