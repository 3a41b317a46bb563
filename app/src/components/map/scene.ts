import {placeName, type Place} from '@carpool/core';
import type {Position} from '../../device/types';
import {boxAround, fitTo, overlaps, toPath, type Point, type Size} from './geometry';
import {placeLabels} from './labels';
import type {Outlines} from './useOutlines';

export interface MappedRoute {
  line: Position[];
  leg: Position[];
  places: Place[];
  pickup: Place;
  dropoff: Place;
  /** The places that the rider searched for, where they aren't her stops. */
  asked: Place[];
}

const MARGIN = 42;
/** Any closer, and the marker of a place that was asked for would hide under its stop's. */
const APART = 12;

/** Everything that the drawn map shows, in the view's own points. */
export function composeScene(route: MappedRoute, outlines: Outlines | undefined, view: Size) {
  const {line, leg, places, pickup, dropoff} = route;
  const project = fitTo([...leg, ...route.asked], view, MARGIN);
  const toSpot = (place: Position & {name: string}) => ({...project(place), name: place.name});
  const toNamed = (place: Place) => toSpot({...place, name: placeName(place)});
  const frame = {x: 0, y: 0, ...view};
  const inFrame = (spot: Point) => overlaps({...spot, width: 0, height: 0}, frame);

  const tripEnds = [...places.slice(0, 1), ...places.slice(-1)];
  const otherEnds = tripEnds
    .filter(({id}) => id !== pickup.id && id !== dropoff.id)
    .map(toNamed)
    .filter(inFrame);
  const towns = (outlines?.towns ?? []).map(toSpot).filter(inFrame);
  const stopNames = new Set(places.map(({name}) => name));
  const road = line.map(project);
  const ends = [toNamed(pickup), toNamed(dropoff)];
  const asked = route.asked
    .map(toNamed)
    .filter(({x, y}) => ends.every(end => Math.hypot(end.x - x, end.y - y) >= APART));

  return {
    land: (outlines?.states ?? [])
      .map(ring => ring.map(project))
      .filter(ring => overlaps(boxAround(ring), frame))
      .map(ring => `${toPath(ring)}Z`)
      .join(''),
    road: toPath(road),
    leg: toPath(leg.map(project)),
    otherEnds,
    asked,
    pickup: project(pickup),
    dropoff: project(dropoff),
    ...placeLabels(
      view,
      road,
      [...ends, ...asked],
      [
        ...otherEnds,
        // Towns that the car stops in say more than larger ones that it passes far from.
        ...towns.filter(({name}) => stopNames.has(name)),
        ...towns,
        ...places
          .filter(({kind}) => kind === 'town')
          .map(toSpot)
          .filter(inFrame),
      ],
    ),
  };
}
