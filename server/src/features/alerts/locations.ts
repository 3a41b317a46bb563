import {sql} from 'kysely';
import type {Geography, RouteStop} from '../../geo/geography';
import {boxAround, straightMiles, type Point} from '../../geo/roads/distance';
import type {Journey} from '../search';

/** A PostgreSQL box that holds everything within `miles` of these points. */
export function boxOf(points: Point[], miles = 0): string {
  const boxes = points.map(point => boxAround(point, miles));
  const edge = (side: number, pick: typeof Math.min) => pick(...boxes.map(box => box[side]!));
  return `(${edge(0, Math.min)},${edge(1, Math.min)}),(${edge(2, Math.max)},${edge(3, Math.max)})`;
}

/** SQL: the alert's two places may both be within `miles` of these stops. */
export function liesAlong(stops: RouteStop[], miles: number) {
  const box = boxOf(
    stops.map(({place}) => place),
    miles,
  );
  return sql<boolean>`origin_box && ${box}::text::box and dest_box && ${box}::text::box`;
}

/** A lower bound on the road miles, so it rules a place out before the roads are searched. */
export const straightMilesToStops = (point: Point, stops: RouteStop[]) =>
  Math.min(...stops.map(({place}) => straightMiles(point, place))) - 1;

/** Leaves out rows whose place is no longer listed, such as a school that was removed. */
export const withPlaces = <Row extends {originId: string; destId: string}>(
  geography: Geography,
  rows: Row[],
): (Row & Journey)[] =>
  rows.flatMap(row => {
    const [origin, dest] = [geography.place(row.originId), geography.place(row.destId)];
    return origin && dest ? [Object.assign(row, {origin, dest})] : [];
  });
