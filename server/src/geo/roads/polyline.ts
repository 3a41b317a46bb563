import codec from '@googlemaps/polyline-codec';
import simplify from 'simplify-js';
import {MILES_PER_DEGREE, type Point} from './distance';

export const encodePolyline = (points: Point[]): string => codec.encode(points);

export const decodePolyline = (encoded: string): Point[] =>
  codec.decode(encoded).map(([lat, lng]) => ({lat, lng}));

/** Drops points while the line stays within `toleranceMiles` of where it was. */
export const simplifyLine = (points: Point[], toleranceMiles: number): Point[] =>
  simplify(
    points.map(({lat, lng}) => ({x: lng, y: lat})),
    toleranceMiles / MILES_PER_DEGREE,
    true,
  ).map(({x, y}) => ({lat: y, lng: x}));
