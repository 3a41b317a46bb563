import {FARE_HISTORY_MILES, type Place} from '@carpool/core';
import {sql} from 'kysely';
import type {Geography} from '../geography';

function areaAround(geography: Geography, centre: Place) {
  const places = geography.placesWithin(centre, FARE_HISTORY_MILES).map(({place}) => place);
  const [lats, lngs] = [places.map(({lat}) => lat), places.map(({lng}) => lng)];
  return {
    ids: sql`${places.map(({id}) => id)}::text[]`,
    points: sql`(select * from unnest(${lats}::float8[], ${lngs}::float8[]) as place (lat, lng))`,
  };
}

/** What counts as the same route for prices: the places near each end, and the index keys that cover them. */
export function corridorBetween(geography: Geography, origin: Place, dest: Place) {
  const [from, to] = [areaAround(geography, origin), areaAround(geography, dest)];
  const [fromCells, toCells] = [from, to].map(
    ({points}) => sql`(select distinct map_cell(lat, lng) as cell from ${points} place)`,
  );
  const keys = sql`array(select corridor_of(one.cell, other.cell) from ${fromCells} one, ${toCells} other)`;
  return {from, to, keys};
}
