import {dayIn, pickupStops, type Place} from '@carpool/core';
import {sql} from 'kysely';
import type {Geography, RouteStop} from '../../geo/geography';
import {boxAround, leastRoadMiles, type Box, type Point} from '../../geo/roads/distance';
import {timeAtStop} from '../rides';
import type {Journey} from '../search';

/** A box that holds everything within `miles` of these points. */
export function edgesOf(points: Point[], miles: number): Box {
  const boxes = points.map(point => boxAround(point, miles));
  const edge = (side: number, pick: typeof Math.min) => pick(...boxes.map(box => box[side]!));
  return [edge(0, Math.min), edge(1, Math.min), edge(2, Math.max), edge(3, Math.max)];
}

/** That box as PostgreSQL writes it. */
export function boxOf(points: Point[], miles = 0): string {
  const [west, south, east, north] = edgesOf(points, miles);
  return `(${west},${south}),(${east},${north})`;
}

/** The first and last day on which a trip picks riders up. */
export function pickupDays(departAt: Date, stops: RouteStop[]): [string, string] {
  const days = pickupStops(stops)
    .map(stop => dayIn(timeAtStop(departAt, stop), stop.place.timeZone))
    .sort();
  return [days[0]!, days.at(-1)!];
}

/** SQL: the alert's two places may both be within `miles` of these stops. */
export function liesAlong(stops: RouteStop[], miles: number) {
  const box = boxOf(
    stops.map(({place}) => place),
    miles,
  );
  return sql<boolean>`origin_box && ${box}::text::box and dest_box && ${box}::text::box`;
}

/**
 * Gives a place's nearest stop in a straight line. `miles` is a lower bound on the road miles, so
 * it rules a place out before the roads are searched. Thousands of alerts name the same few places.
 */
export function nearestOf(stops: RouteStop[]) {
  const known = new Map<string, {at: number; miles: number}>();
  return (place: Place) => {
    let nearest = known.get(place.id);
    if (!nearest) {
      const distances = stops.map(stop => leastRoadMiles(place, stop.place));
      const least = Math.min(...distances);
      known.set(place.id, (nearest = {at: distances.indexOf(least), miles: least}));
    }
    return nearest;
  };
}

/** Leaves out rows whose place is no longer listed, such as a school that was removed. */
export const withPlaces = <Row extends {originId: string; destId: string}>(
  geography: Geography,
  rows: Row[],
): (Row & Journey)[] =>
  rows.flatMap(row => {
    const [origin, dest] = [geography.place(row.originId), geography.place(row.destId)];
    return origin && dest ? [Object.assign(row, {origin, dest})] : [];
  });
