import {DAY, MINUTE, type Match} from '@carpool/core';
import {toMiles} from './best-pair';
import type {Board} from './trip-index/board';
import type {Leg} from './trip-index/route-index';
import {Shortlist} from './shortlist';

/** One trip on the board, as a rider would take it. Lower ranks come first. */
export interface Ride {
  leg: Leg;
  row: number;
  rank: number;
  pickupAt: number;
  tripId?: string;
}

export const tripIdOf = ({trips}: Board, ride: Ride) =>
  (ride.tripId ??= trips.id(ride.leg.routeNo, ride.row));

/** Trip ids settle ties, so that every server pages in the same order. */
export const firstRides = (board: Board, size: number) =>
  new Shortlist<Ride>(size, (one, other) => {
    if (one.rank !== other.rank) return one.rank < other.rank;
    if (one.pickupAt !== other.pickupAt) return one.pickupAt < other.pickupAt;
    return tripIdOf(board, one) < tripIdOf(board, other);
  });

export function toMatches(board: Board, rides: Ride[]): Match[] {
  board.drivers.prefetch(rides.map(({row}) => board.trips.driverNo(row)));
  return rides.map(ride => toMatch(board, ride));
}

function toMatch(board: Board, ride: Ride): Match {
  const {routes, trips, drivers} = board;
  const {leg, row} = ride;
  const {routeNo} = leg;
  const departAt = trips.departAt(row);
  return {
    id: tripIdOf(board, ride),
    departAt: toInstant(departAt),
    origin: routes.placeAt(routeNo, 0),
    dest: routes.placeAt(routeNo, routes.lastStop(routeNo)),
    priceCents: trips.priceCents(row),
    goodPrice: trips.goodPrice(row),
    seatsFree: trips.seatsFree(row),
    driver: drivers.card(trips.driverNo(row)),
    pickup: {
      place: routes.placeAt(routeNo, leg.pickup),
      at: toInstant(ride.pickupAt),
      milesAway: toMiles(leg.pickupGap),
    },
    dropoff: {
      place: routes.placeAt(routeNo, leg.dropoff),
      at: toInstant(departAt + routes.minutesTo(routeNo, leg.dropoff) * MINUTE),
      milesAway: toMiles(leg.dropoffGap),
    },
  };
}

const DATE_LENGTH = 'YYYY-MM-DD'.length;
const dayPrefixes = new Map<number, string>();
const CLOCK_TIMES = Array.from({length: DAY / MINUTE}, (_, minute) =>
  new Date(minute * MINUTE).toISOString().slice(DATE_LENGTH),
);

/** What `toISOString` gives. Sixty calls of that would cost as much as the rest of a search. */
function toInstant(instant: number): string {
  const day = Math.floor(instant / DAY);
  const minute = (instant - day * DAY) / MINUTE;
  if (!Number.isInteger(minute)) return new Date(instant).toISOString();
  let prefix = dayPrefixes.get(day);
  if (!prefix) {
    prefix = new Date(instant).toISOString().slice(0, DATE_LENGTH);
    dayPrefixes.set(day, prefix);
  }
  return prefix + CLOCK_TIMES[minute]!;
}
