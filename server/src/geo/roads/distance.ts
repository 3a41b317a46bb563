export interface Point {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_MILES = 3958.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const MILES_PER_DEGREE = EARTH_RADIUS_MILES * RADIANS_PER_DEGREE;

/** Great-circle distance. */
export function straightMiles(a: Point, b: Point): number {
  const north = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const east = Math.sin(((b.lng - a.lng) * RADIANS_PER_DEGREE) / 2);
  const haversine = north ** 2 + east ** 2 * eastWestScale(a) * eastWestScale(b);
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The map's rounding can make a road this much shorter than the straight line. */
export const ROUNDING_MILES = 1;

/** No road between the two is shorter. */
export const leastRoadMiles = (a: Point, b: Point) =>
  Math.max(0, straightMiles(a, b) - ROUNDING_MILES);

/** The length of a degree of longitude here, as a share of a degree of latitude. */
export const eastWestScale = (point: Point) => Math.cos(point.lat * RADIANS_PER_DEGREE);

export type Box = [west: number, south: number, east: number, north: number];

export const isInside = (box: Box, lat: number, lng: number): boolean =>
  lng >= box[0] && lat >= box[1] && lng <= box[2] && lat <= box[3];

/** A box that holds everything within `miles`. */
export function boxAround(point: Point, miles: number): Box {
  const lat = miles / MILES_PER_DEGREE;
  const lng = lat / eastWestScale({lat: Math.min(89.9, Math.abs(point.lat) + lat), lng: 0});
  return [point.lng - lng, point.lat - lat, point.lng + lng, point.lat + lat];
}

export const roundMiles = (miles: number) => Math.round(miles * 10) / 10;
