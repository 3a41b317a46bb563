import type {Place} from '@carpool/core';
import type {Directory} from '../places/directory';
import {mainRoad, planDrive, type Drive} from './drive';
import {driveCost} from './network';
import type {Progress} from './path';
import {findPlateaus} from './plateaus';
import {network} from './road-map';

/** Another road between two places: the route through a town that lies on it. */
export interface Alternative extends Progress {
  through: Place;
  /** The numbered road that carries most of the way where it differs from the usual route. */
  road: string | null;
}

const MAX_ALTERNATIVES = 2;
const MAX_SLOWDOWN = 1.15;
/** The shares of the usual drive that must be on other roads, and on one plateau. */
const MIN_DIFFERENT = 0.3;
const MIN_PLATEAU = 0.1;
/** Each try plans a drive, which is what takes the time. */
const MAX_TRIES = 5;
/** Every street mile off the road halves a town's appeal, since the car drives in and out. */
const appealOf = (fame: number, streetMiles: number) => fame / 2 ** streetMiles;

const arcsOf = ({legs}: Drive) => legs.flatMap(({path}) => path.arcs);
const minutesOn = (arcs: number[]) =>
  arcs.reduce((sum, arc) => sum + network().minutes[arc >> 1]!, 0);

export function findAlternatives(origin: Place, dest: Place, directory: Directory): Alternative[] {
  const usual = planDrive([origin, dest], directory);
  if (!usual) return [];
  const taken = new Set(arcsOf(usual));
  const isNew = (arc: number) => !taken.has(arc);
  const endAt = (place: Place) => ({...place, access: directory.accessOf(place)});
  const cost = driveCost(usual.miles, usual.minutes);
  const plateaus = findPlateaus(endAt(origin), endAt(dest), {
    maxCost: cost * MAX_SLOWDOWN,
    minLength: cost * MIN_PLATEAU,
  });

  const found: Alternative[] = [];
  let tries = 0;
  for (const plateau of plateaus) {
    const through = plateau.every(isNew) && bestTownOn(plateau, directory);
    if (!through) continue;
    const drive = planDrive([origin, through, dest], directory);
    if (drive && drive.minutes <= usual.minutes * MAX_SLOWDOWN) {
      const different = arcsOf(drive).filter(isNew);
      if (minutesOn(different) >= usual.minutes * MIN_DIFFERENT) {
        found.push({
          through,
          road: mainRoad(different),
          miles: drive.miles,
          minutes: drive.minutes,
        });
        for (const arc of different) taken.add(arc);
      }
    }
    if (found.length === MAX_ALTERNATIVES || ++tries === MAX_TRIES) break;
  }
  return found.sort((a, b) => a.minutes - b.minutes);
}

/** Its ends are left out, since a town there may lie on the other road too. */
function bestTownOn(arcs: number[], directory: Directory): Place | undefined {
  const margin = Math.floor(arcs.length / 10);
  let best: {place: Place; appeal: number} | undefined;
  for (const arc of arcs.slice(margin, arcs.length - margin)) {
    directory.eachAt(network().ends[arc]!, (listing, streetMiles) => {
      const {place} = listing;
      const appeal = place.kind === 'town' ? appealOf(directory.fameOf(listing), streetMiles) : 0;
      if (appeal > (best?.appeal ?? 0)) best = {place, appeal};
    });
  }
  return best?.place;
}
