import type {Place} from '@carpool/core';
import type {Position} from '../../device/types';
import {boxAround, fitTo, overlaps, toPath, type Size} from './geometry';
import {placeLabels} from './labels';
import type {Outlines} from './useOutlines';

export interface MappedRoute {
  line: Position[];
  leg: Position[];
  places: Place[];
  pickup: Place;
  dropoff: Place;
}

const MARGIN = 42;

/** Everything that the drawn map shows, in the view's own points. */
export function composeScene(route: MappedRoute, outlines: Outlines | undefined, view: Size) {
  const {line, leg, places, pickup, dropoff} = route;
  const project = fitTo([...line, ...places], view, MARGIN);
  const toSpot = (place: Position & {name: string}) => ({...project(place), name: place.name});
  const frame = {x: 0, y: 0, ...view};

  const tripEnds = [...places.slice(0, 1), ...places.slice(-1)];
  const otherEnds = tripEnds.filter(({id}) => id !== pickup.id && id !== dropoff.id).map(toSpot);
  const towns = (outlines?.towns ?? [])
    .map(toSpot)
    .filter(town => overlaps({...town, width: 0, height: 0}, frame));
  const stopNames = new Set(places.map(({name}) => name));
  const road = line.map(project);
  const ends = [toSpot(pickup), toSpot(dropoff)];

  return {
    land: (outlines?.states ?? [])
      .map(ring => ring.map(project))
      .filter(ring => overlaps(boxAround(ring), frame))
      .map(ring => `${toPath(ring)}Z`)
      .join(''),
    road: toPath(road),
    leg: toPath(leg.map(project)),
    otherEnds,
    pickup: project(pickup),
    dropoff: project(dropoff),
    ...placeLabels(view, road, ends, [
      ...otherEnds,
      // Towns that the car stops in say more than larger ones that it passes far from.
      ...towns.filter(({name}) => stopNames.has(name)),
      ...towns,
      ...places.filter(({kind}) => kind === 'town').map(toSpot),
    ]),
  };
}
