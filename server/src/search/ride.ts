import {MINUTE, type Match} from '@carpool/core';
import type {Geography} from '../geography';
import {campusId} from '../schools/campuses';
import {toMiles} from './best-pair';
import type {Board} from './board/board';
import type {Leg} from './board/route-index';

/** One trip on the board, as a rider would take it. Lower ranks come first. */
export interface Ride {
  leg: Leg;
  row: number;
  rank: number;
  pickupAt: number;
}

export const tripIdOf = ({leg, row}: Ride) => leg.route.trips.id(row);

/** Trip ids settle ties, so that every server pages in the same order. */
export function precedes(one: Ride, other: Ride): boolean {
  if (one.rank !== other.rank) return one.rank < other.rank;
  if (one.pickupAt !== other.pickupAt) return one.pickupAt < other.pickupAt;
  return tripIdOf(one) < tripIdOf(other);
}

export function toMatch(geography: Geography, board: Board, {leg, row}: Ride): Match {
  const {stops, minutes, trips} = leg.route;
  const {places} = board.routes;
  const departAt = trips.departAt(row);
  const timeAt = (position: number) =>
    new Date(departAt + minutes[position]! * MINUTE).toISOString();
  const stopAt = (position: number, gap: number) => ({
    place: places.place(stops[position]!),
    at: timeAt(position),
    milesAway: toMiles(gap),
  });
  const driver = board.drivers.cards[trips.driverNo(row)]!;
  // Renaming a school changes no student's row, so its name comes from the list of campuses.
  driver.school = geography.place(campusId(driver.schoolId))?.name ?? driver.school;
  return {
    id: trips.id(row),
    departAt: timeAt(0),
    origin: places.place(stops[0]!),
    dest: places.place(stops.at(-1)!),
    priceCents: trips.priceCents(row),
    goodPrice: trips.goodPrice(row),
    seatsFree: trips.seatsFree(row),
    driver,
    pickup: stopAt(leg.pickup, leg.pickupGap),
    dropoff: stopAt(leg.dropoff, leg.dropoffGap),
  };
}
