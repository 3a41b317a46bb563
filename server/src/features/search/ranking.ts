import {fareFor, type Sort} from '@carpool/core';
import {pickupAt, toGap, totalGap} from './ride';
import {Shortlist} from './shortlist';
import type {IndexedLeg, IndexedTrip} from './trip-index';

const GAP_STEP = toGap(5);

/** Lower ranks come first. */
export const RANKS: Record<Sort, (trip: IndexedTrip, leg: IndexedLeg) => number> = {
  best: (_trip, leg) => Math.floor(totalGap(leg) / GAP_STEP),
  earliest: () => 0,
  cheapest: fareFor,
  top_rated: trip => -trip.driverScore,
};

/** A trip as one rider would take it. */
export interface Ride {
  trip: IndexedTrip;
  leg: IndexedLeg;
  rank: number;
  pickupAt: number;
}

type Position = Pick<Ride, 'rank' | 'pickupAt'> & {id: string};

/** Negative if a ride of that rank and pickup time comes before the other. */
const compare = (rank: number, pickupAt: number, other: Omit<Position, 'id'>) =>
  rank - other.rank || pickupAt - other.pickupAt;

/** The trip's id settles ties, so that every server pages in the same order. */
function precedes(one: Ride, other: Ride): boolean {
  const order = compare(one.rank, one.pickupAt, other);
  return order === 0 ? one.trip.precedes(other.trip) : order < 0;
}

function follows(trip: IndexedTrip, rank: number, pickupAt: number, position: Position): boolean {
  const order = compare(rank, pickupAt, position);
  return order === 0 ? trip.id > position.id : order > 0;
}

/** Keeps the first few rides in order, starting after a position if one is given. */
export class FirstRides extends Shortlist<Ride> {
  constructor(
    size: number,
    private readonly after?: Position,
  ) {
    super(size, precedes);
  }

  add(trip: IndexedTrip, leg: IndexedLeg, rank: number): void {
    const {cutoff, after} = this;
    const at = pickupAt(trip, leg);
    if (cutoff && compare(rank, at, cutoff) > 0) return;
    if (after && !follows(trip, rank, at, after)) return;
    this.offer({trip: trip.copy(), leg, rank, pickupAt: at});
  }
}
