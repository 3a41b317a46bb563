import type {Place} from '@carpool/core';
import type {Directory} from '../places/directory';
import {roundMiles} from './distance';
import {findPath, type Path} from './path';
import {encodePolyline, simplifyLine} from './polyline';
import {network, streets} from './road-map';
import {stopsAlong} from './stops';
import {streetMinutes} from './streets';

/** Miles and minutes are counted from the start. */
export interface RouteStop {
  place: Place;
  miles: number;
  minutes: number;
}

export interface RoadRoute {
  miles: number;
  minutes: number;
  /** Google's encoding at precision 5, simplified to a few hundred points at most. */
  polyline: string;
  /** The numbered road that carries most of the drive, such as "I-81". */
  via: string | null;
  /** The origin, the places on the way and the destination. Miles and minutes both rise. */
  stops: RouteStop[];
}

/** The drawn line may stray from the road by this share of the trip's length. */
const LINE_TOLERANCE = 1 / 2000;
/** A drive this short may keep to the streets, which are drawn as a straight line. */
const CROSS_TOWN_MILES = 5;

export function planRoute(origin: Place, dest: Place, directory: Directory): RoadRoute | undefined {
  const path = bestPath(origin, dest, directory);
  if (!path) return undefined;
  const miles = Math.max(0.1, roundMiles(path.miles));
  const minutes = Math.max(1, Math.round(path.minutes));
  const stops: RouteStop[] = [{place: origin, miles: 0, minutes: 0}];
  for (const found of stopsAlong(path, directory)) {
    const {place} = found.listing;
    const stop = {place, miles: roundMiles(found.miles), minutes: Math.round(found.minutes)};
    const last = stops.at(-1)!;
    if (place.id === origin.id || place.id === dest.id) continue;
    // A city and its campus can tie or swap; a timeline must still run forwards.
    stop.miles = Math.max(stop.miles, roundMiles(last.miles + 0.1));
    stop.minutes = Math.max(stop.minutes, last.minutes + 1);
    if (stop.minutes < minutes) stops.push(stop);
  }
  stops.push({place: dest, miles, minutes});
  return {miles, minutes, polyline: drawLine(origin, path, dest), via: mainRoad(path), stops};
}

function bestPath(origin: Place, dest: Place, directory: Directory): Path | undefined {
  if (origin.id === dest.id) return undefined;
  const byHighway = findPath(directory.accessOf(origin), directory.accessOf(dest));
  if (!byHighway) return undefined;
  const miles = streets().milesBetween(origin, dest) ?? Infinity;
  if (miles > CROSS_TOWN_MILES || streetMinutes(miles) >= byHighway.minutes) return byHighway;
  return {arcs: [], steps: [], miles, minutes: streetMinutes(miles)};
}

function drawLine(origin: Place, path: Path, dest: Place): string {
  const roads = network();
  const points = [{lat: origin.lat, lng: origin.lng}];
  path.steps.forEach(({node}, step) => {
    if (step > 0) points.push(...roads.bendsOf(path.arcs[step - 1]!));
    points.push(roads.nodeAt(node));
  });
  points.push(dest);
  return encodePolyline(simplifyLine(points, path.miles * LINE_TOLERANCE));
}

function mainRoad(path: Path): string | null {
  const roads = network();
  const milesOn = new Map<string, number>();
  for (const arc of path.arcs) {
    const name = roads.roadName(arc);
    if (name) milesOn.set(name, (milesOn.get(name) ?? 0) + roads.miles[arc >> 1]!);
  }
  return [...milesOn].sort((a, b) => b[1] - a[1])[0]?.[0] ?? null;
}
