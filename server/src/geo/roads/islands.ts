import type {Point} from './distance';

/** Settled places that cars reach only by ferry or through Canada, which coarse shores can miss. */
const CUT_OFF: Record<string, [south: number, west: number, north: number, east: number]> = {
  "Martha's Vineyard": [41.24, -70.85, 41.49, -70.43],
  Nantucket: [41.22, -70.32, 41.4, -69.95],
  'Block Island': [41.14, -71.62, 41.24, -71.53],
  'Shelter Island': [41.04, -72.38, 41.09, -72.28],
  Vinalhaven: [44.0, -68.95, 44.19, -68.76],
  Ocracoke: [35.06, -76.03, 35.19, -75.77],
  'Mackinac Island': [45.83, -84.66, 45.89, -84.59],
  'Lake Erie Islands': [41.58, -82.86, 41.73, -82.66],
  'Vashon Island': [47.335, -122.525, 47.51, -122.42],
  'San Juan Islands': [48.41, -123.24, 48.73, -122.73],
  'Point Roberts': [48.96, -123.1, 49.01, -123.02],
  'Santa Catalina Island': [33.29, -118.61, 33.49, -118.29],
};

const BOXES = Object.values(CUT_OFF);

export const isCutOff = ({lat, lng}: Point): boolean =>
  BOXES.some(
    ([south, west, north, east]) => lat > south && lat < north && lng > west && lng < east,
  );
