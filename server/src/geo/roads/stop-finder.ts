import type {Listing} from '../places/listing';
import type {Progress} from './path';
import {streetMinutes} from './streets';

export interface Stop extends Progress {
  listing: Listing;
  /** The car passes through this city far from its centre. */
  outskirts: boolean;
}

/** A highway node that the car can reach within the detour, with its progress there. */
export interface Junction extends Progress {
  minutesOffRoute: number;
  minutesToGo: number;
}

interface Visit extends Stop {
  /** Minutes from the place to the destination. */
  onward: number;
  /** Its edge is within the detour, whether or not its centre is. */
  skirted: boolean;
}

/** A point inside a town whose centre may be out of reach. */
interface Pass extends Stop {
  /** Least where the route comes nearest to the centre. */
  remoteness: number;
}

/** A parallel highway may be nearly as quick, but its towns are not on this car's way. */
export const MAX_MINUTES_OFF_ROUTE = 10;
/** A large city's outskirts count only when the route itself runs through them. */
const INNER_MILES = 4;

/** Collects the places that keep a drive within `longest` minutes, one junction at a time. */
export class StopFinder {
  private readonly visits = new Map<Listing, Visit>();
  private readonly passes = new Map<Listing, Pass>();
  junction: Junction = {miles: 0, minutes: 0, minutesOffRoute: 0, minutesToGo: 0};

  constructor(private readonly longest: number) {}

  /** Considers a place that streets join to the junction. */
  readonly beside = (listing: Listing, streetMiles: number): void => {
    const {miles, minutes, minutesOffRoute, minutesToGo} = this.junction;
    const street = streetMinutes(streetMiles);
    const near = minutesOffRoute + street <= MAX_MINUTES_OFF_ROUTE;
    const toEdge = streetMinutes(Math.max(0, streetMiles - listing.milesToEdge));
    const skirted = minutes + 2 * toEdge + minutesToGo <= this.longest;
    if (!near && !skirted) return;
    let visit = this.visits.get(listing);
    if (!visit) {
      visit = {listing, miles: 0, minutes: Infinity, outskirts: false, onward: Infinity, skirted};
      this.visits.set(listing, visit);
    }
    visit.skirted ||= skirted;
    visit.onward = Math.min(visit.onward, street + minutesToGo);
    if (minutes + street >= visit.minutes) return;
    visit.minutes = minutes + street;
    visit.miles = miles + streetMiles;
  };

  /** Considers a town that the junction lies inside. */
  readonly inside = (listing: Listing, milesToCentre: number): void => {
    const {miles, minutes, minutesOffRoute} = this.junction;
    const outskirts = milesToCentre > INNER_MILES;
    if (outskirts && minutesOffRoute > 0) return;
    const remoteness = minutesOffRoute + milesToCentre;
    if (remoteness >= (this.passes.get(listing)?.remoteness ?? Infinity)) return;
    this.passes.set(listing, {listing, miles, minutes, outskirts, remoteness});
  };

  /** A town that is both visited and passed through is timed at its centre. */
  stops(): Stop[] {
    const found = new Map<Listing, Stop>(this.passes);
    for (const visit of this.visits.values()) {
      const fits = visit.skirted || visit.minutes + visit.onward <= this.longest;
      if (fits) found.set(visit.listing, visit);
    }
    return [...found.values()];
  }
}
