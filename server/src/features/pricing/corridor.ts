import {FARE_HISTORY_MILES, type Place} from '@carpool/core';
import type {Geography} from '../../geo/geography';

// These two match the database's map_cell and corridor_of, by which its rows are filed.
const mapCell = ({lat, lng}: Place) =>
  Math.floor((lat + 90) * 2) * 1000 + Math.floor((lng + 180) * 2);
const corridorOf = (one: number, other: number) =>
  Math.min(one, other) * 1_000_000 + Math.max(one, other);

const cellsOf = (places: Place[]) => [...new Set(places.map(mapCell))];

/** What counts as the same route for prices: the places near each end, and the index keys that cover them. */
export function corridorBetween(geography: Geography, origin: Place, dest: Place) {
  const around = (centre: Place) =>
    geography.placesWithin(centre, FARE_HISTORY_MILES).map(({place}) => place);
  const [from, to] = [around(origin), around(dest)];
  const toCells = cellsOf(to);
  const keys = cellsOf(from).flatMap(one => toCells.map(other => corridorOf(one, other)));
  return {from, to, keys};
}
