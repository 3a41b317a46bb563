import {dayIn, pickupStops} from '@carpool/core';
import {sql} from 'kysely';
import type {Geography, RouteStop} from '../../geo/geography';
import {boxAround, eastWestScale, MILES_PER_DEGREE, straightMiles, type Point} from '../../geo/roads/distance';
import {timeAtStop} from '../rides';
import type {Journey} from '../search';

type Days = [first: string, last: string];

/** A PostgreSQL box that holds everything within `miles` of these points. */
export function boxOf(points: Point[], miles = 0): string {
  const boxes = points.map(point => boxAround(point, miles));
  const edge = (side: number, pick: typeof Math.min) => pick(...boxes.map(box => box[side]!));
  return `(${edge(0, Math.min)},${edge(1, Math.min)}),(${edge(2, Math.max)},${edge(3, Math.max)})`;
}

/** SQL: the alert starts within `miles` of the point, on a map that is flat around it. */
export const startsNear = (point: Point, miles: number) => sql<boolean>`
  origin_box && ${boxOf([point], miles)}::text::box
  and point((origin_box[0])[0] * ${eastWestScale(point)}, (origin_box[0])[1])
    <-> point(${point.lng * eastWestScale(point)}, ${point.lat}) <= ${miles / MILES_PER_DEGREE}`;

/** The first and last day on which a trip picks riders up. */
export function pickupDays(departAt: Date, stops: RouteStop[]): Days {
  const days = pickupStops(stops)
    .map(stop => dayIn(timeAtStop(departAt, stop), stop.place.timeZone))
    .sort();
  return [days[0]!, days.at(-1)!];
}

/** SQL: the alert covers one of these days. */
export const coversAnyOf = ([first, last]: Days) =>
  sql<boolean>`daterange(date, last_date, '[]') && daterange(${first}, ${last}, '[]')`;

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
