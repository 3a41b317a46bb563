import {boxAround, type Point} from '../../../geo/roads/distance';

// Headings are a set of bits, one for each eighth of the compass.
export const HEADING_BITS = 8;
export const ANY_HEADING = (1 << HEADING_BITS) - 1;

/** Any scale is right. This one makes the map about square in the middle of the country. */
const EAST_SCALE = 0.77;

const headingOf = (east: number, north: number) =>
  1 << (Number(east > 0) + 2 * Number(north > 0) + 4 * Number(Math.abs(east) > Math.abs(north)));

/** For each stop, the headings from it to all later stops. */
export function onwardHeadings(stops: (Point | undefined)[]): number[] {
  if (!stops.every(stop => stop !== undefined)) return stops.map(() => ANY_HEADING);
  const [easts, norths] = [stops.map(({lng}) => lng * EAST_SCALE), stops.map(({lat}) => lat)];
  return stops.map((_, from) => {
    let headings = 0;
    for (let to = from + 1; to < stops.length; to++) {
      headings |= headingOf(easts[to]! - easts[from]!, norths[to]! - norths[from]!);
    }
    return headings;
  });
}

/** Every heading from near one point to near another, when both are off by `miles` in all. */
export function headingsBetween(from: Point, to: Point, miles: number): number {
  const [east, north] = [(to.lng - from.lng) * EAST_SCALE, to.lat - from.lat];
  const lat = Math.max(Math.abs(from.lat), Math.abs(to.lat));
  const [, , lngError, top] = boxAround({lat, lng: 0}, miles);
  const error = Math.max(lngError * EAST_SCALE, top - lat);
  const spread = Math.asin(Math.min(1, error / Math.sqrt(east * east + north * north)));
  // Up to here, no eighth fits between the middle of the spread and its edge.
  if (spread >= Math.PI / 4) return ANY_HEADING;
  const middle = Math.atan2(north, east);
  const at = (angle: number) => headingOf(Math.cos(angle), Math.sin(angle));
  return at(middle - spread) | at(middle) | at(middle + spread);
}
