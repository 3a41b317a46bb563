import type {Place} from '@carpool/core';
import type {Directory} from '../places/directory';
import {roundMiles} from './distance';
import {findPath, type Path, type Progress} from './path';
import {network, streets} from './road-map';
import {streetMinutes} from './streets';

/** Miles and minutes are counted from the start. */
export interface RouteStop extends Progress {
  place: Place;
  population?: number;
  /** Set where the driver chose to route through the place. */
  isVia?: boolean;
}

/** The roads that join a list of places, with one leg from each to the next. */
export interface Drive extends Progress {
  legs: {path: Path; start: RouteStop; end: RouteStop}[];
}

/** A drive this short may keep to the streets, which are drawn as a straight line. */
const CROSS_TOWN_MILES = 5;

export function planDrive([origin, ...onward]: Place[], directory: Directory): Drive | undefined {
  const legs: Drive['legs'] = [];
  let start: RouteStop = {place: origin!, miles: 0, minutes: 0};
  for (const place of onward) {
    const path = bestPath(start.place, place, directory);
    if (!path) return undefined;
    const miles = roundMiles(start.miles + Math.max(0.1, path.miles));
    const end = {place, miles, minutes: start.minutes + Math.max(1, Math.round(path.minutes))};
    legs.push({path, start, end});
    start = end;
  }
  return {legs, miles: start.miles, minutes: start.minutes};
}

function bestPath(origin: Place, dest: Place, directory: Directory): Path | undefined {
  if (origin.id === dest.id) return undefined;
  const byHighway = findPath(directory.accessOf(origin), directory.accessOf(dest));
  if (!byHighway) return undefined;
  const miles = streets().milesBetween(origin, dest) ?? Infinity;
  if (miles > CROSS_TOWN_MILES || streetMinutes(miles) >= byHighway.minutes) return byHighway;
  return {arcs: [], steps: [], miles, minutes: streetMinutes(miles)};
}

/** The numbered road that carries most of these arcs' miles. */
export function mainRoad(arcs: number[]): string | null {
  const roads = network();
  const milesOn = new Map<string, number>();
  for (const arc of arcs) {
    const name = roads.roadName(arc);
    if (name) milesOn.set(name, (milesOn.get(name) ?? 0) + roads.miles[arc >> 1]!);
  }
  return [...milesOn].sort((a, b) => b[1] - a[1])[0]?.[0] ?? null;
}
