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

type Position = Pick<Ride, 'rank' | 'pickupAt'> & {trip: {id: string}};

/** Pickup time and then the trip's id settle ties, so that every server pages in the same order. */
function precedes(one: Position, other: Position): boolean {
  if (one.rank !== other.rank) return one.rank < other.rank;
  if (one.pickupAt !== other.pickupAt) return one.pickupAt < other.pickupAt;
  return one.trip.id < other.trip.id;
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
    if (cutoff && (rank - cutoff.rank || pickupAt(trip, leg) - cutoff.pickupAt) > 0) return;
    const ride = {trip: trip.copy(), leg, rank, pickupAt: pickupAt(trip, leg)};
    if (!after || precedes(after, ride)) this.offer(ride);
  }
}
