import {decode} from '@googlemaps/polyline-codec';
import type {Position} from '../../device/types';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Box = Point & Size;

const RADIANS = Math.PI / 180;
/** About 20 miles, so that a short hop still has some country around it. */
const SMALLEST_SPAN = 0.4 * RADIANS;

export const decodeLine = (polyline: string): Position[] =>
  decode(polyline).map(([lat, lng]) => ({lat, lng}));

const mercator = ({lat, lng}: Position): Point => ({
  x: lng * RADIANS,
  y: -Math.log(Math.tan(Math.PI / 4 + (lat * RADIANS) / 2)),
});

export function boxAround(points: readonly Point[]): Box {
  const [xs, ys] = [points.map(({x}) => x), points.map(({y}) => y)];
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return {x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y};
}

export const overlaps = (a: Box, b: Box) =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

/** A projection that centres the positions in a view, `margin` clear of its edges. */
export function fitTo(positions: readonly Position[], view: Size, margin: number) {
  const bounds = boxAround(positions.map(mercator));
  const zoom = Math.min(
    (view.width - 2 * margin) / Math.max(bounds.width, SMALLEST_SPAN),
    (view.height - 2 * margin) / Math.max(bounds.height, SMALLEST_SPAN),
  );
  return (position: Position): Point => {
    const {x, y} = mercator(position);
    return {
      x: view.width / 2 + (x - bounds.x - bounds.width / 2) * zoom,
      y: view.height / 2 + (y - bounds.y - bounds.height / 2) * zoom,
    };
  };
}

/** Where a line passes closest to a position: on which segment, and at what point of it. */
function closestPass(line: readonly Position[], position: Position) {
  const target = mercator(position);
  let closest = {segment: 0, at: position, distance: Infinity};
  line.slice(1).forEach((to, segment) => {
    const from = line[segment] ?? to;
    const [a, b] = [mercator(from), mercator(to)];
    const [dx, dy] = [b.x - a.x, b.y - a.y];
    const along = ((target.x - a.x) * dx + (target.y - a.y) * dy) / (dx * dx + dy * dy || 1);
    const share = Math.min(1, Math.max(0, along));
    const distance = Math.hypot(a.x + dx * share - target.x, a.y + dy * share - target.y);
    if (distance >= closest.distance) return;
    const at = {
      lat: from.lat + (to.lat - from.lat) * share,
      lng: from.lng + (to.lng - from.lng) * share,
    };
    closest = {segment, at, distance};
  });
  return closest;
}

/** The part of a route between two stops, joined to the stops themselves. */
export function legOf(line: readonly Position[], pickup: Position, dropoff: Position): Position[] {
  const [on, off] = [closestPass(line, pickup), closestPass(line, dropoff)];
  return [pickup, on.at, ...line.slice(on.segment + 1, off.segment + 1), off.at, dropoff];
}

export const toPath = (points: readonly Point[]) =>
  points.map(({x, y}, index) => `${index ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`).join('');
