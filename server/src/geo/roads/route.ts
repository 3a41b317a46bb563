import type {Place} from '@carpool/core';
import type {Directory} from '../places/directory';
import {roundMiles, type Point} from './distance';
import {mainRoad, planDrive, type Drive, type RouteStop} from './drive';
import {encodePolyline, simplifyLine} from './polyline';
import {network} from './road-map';
import {stopsAlong} from './stops';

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

/** The drive from the first of `waypoints` to the last. Each one between them is a stop. */
export function planRoute(waypoints: Place[], directory: Directory): RoadRoute | undefined {
  const drive = planDrive(waypoints, directory);
  return drive && routeOf(drive, directory);
}

/** A drive's ends and via places. */
export const waypointsOf = ({legs}: Drive) => [legs[0]!.start, ...legs.map(({end}) => end)];

/** Adds the stops on the way and the drawn line, which take most of the time. */
export function routeOf(drive: Drive, directory: Directory): RoadRoute {
  const {legs, miles, minutes} = drive;
  const waypoints = waypointsOf(drive).map(({place}) => place);
  const stops: RouteStop[] = [{place: waypoints[0]!, miles: 0, minutes: 0}];
  // A spur to a via place is driven twice, and its towns are listed once.
  const listed = new Set(waypoints.map(({id}) => id));
  for (const {path, start, end} of legs) {
    for (const found of stopsAlong(path, directory)) {
      const {place, size} = found.listing;
      const last = stops.at(-1)!;
      // A city and its campus can tie or swap; a timeline must still run forwards.
      const stop = {
        place,
        ...(place.kind === 'town' && {population: size}),
        miles: roundMiles(Math.max(start.miles + found.miles, last.miles + 0.1)),
        minutes: Math.max(Math.round(start.minutes + found.minutes), last.minutes + 1),
      };
      if (listed.has(place.id) || stop.minutes >= end.minutes) continue;
      listed.add(place.id);
      stops.push(stop);
    }
    stops.push(end.place === waypoints.at(-1) ? end : {...end, isVia: true});
  }
  const via = mainRoad(legs.flatMap(({path}) => path.arcs));
  return {miles, minutes, polyline: drawLine(drive), via, stops};
}

function drawLine({legs, miles}: Drive): string {
  const roads = network();
  const lines = legs.map(({path, start, end}, leg) => {
    const points: Point[] = [start.place];
    path.steps.forEach(({node}, step) => {
      if (step > 0) points.push(...roads.bendsOf(path.arcs[step - 1]!));
      points.push(roads.nodeAt(node));
    });
    return simplifyLine([...points, end.place], miles * LINE_TOLERANCE).slice(leg > 0 ? 1 : 0);
  });
  return encodePolyline(lines.flat());
}
