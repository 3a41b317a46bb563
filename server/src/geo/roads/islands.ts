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
  'Matinicus and Monhegan': [43.75, -69.35, 43.88, -68.85],
  'Isle au Haut': [44.0, -68.67, 44.1, -68.57],
  'Swans Island': [44.1, -68.5, 44.195, -68.33],
  'Cranberry Isles': [44.23, -68.28, 44.27, -68.21],
  Islesboro: [44.23, -68.96, 44.39, -68.86],
  'Casco Bay Islands': [43.65, -70.2, 43.745, -70.08],
  'Elizabeth Islands': [41.4, -70.96, 41.52, -70.69],
  'Fishers Island': [41.24, -72.04, 41.295, -71.92],
  'Smith and Tangier Islands': [37.8, -76.07, 38.04, -75.96],
  'Bald Head Island': [33.84, -78.02, 33.89, -77.95],
  'Daufuskie Island': [32.08, -80.9, 32.14, -80.83],
  'Sapelo Island': [31.38, -81.31, 31.54, -81.18],
  'Beaver Island': [45.56, -85.75, 45.85, -85.42],
  'Drummond Island': [45.91, -83.88, 46.12, -83.46],
  'Washington Island': [45.33, -86.97, 45.43, -86.8],
  'Madeline Island': [46.75, -90.8, 46.83, -90.55],
  'Northwest Angle': [49.01, -95.2, 49.4, -94.8],
  Supai: [36.2, -112.72, 36.27, -112.66],
  Stehekin: [48.25, -120.75, 48.4, -120.6],
  'Lummi Island': [48.64, -122.72, 48.725, -122.655],
  'Anderson Island': [47.125, -122.745, 47.185, -122.625],
};

const BOXES = Object.values(CUT_OFF);

export const isCutOff = ({lat, lng}: Point): boolean =>
  BOXES.some(
    ([south, west, north, east]) => lat > south && lat < north && lng > west && lng < east,
  );
