import type {Place} from '@carpool/core';
import type {Directory} from '../places/directory';
import {mainRoad, planDrive, type Drive} from './drive';
import {driveCost} from './network';
import type {Progress} from './path';
import {findPlateaus, type Plateau} from './plateaus';
import {network} from './road-map';

/** Another road between two places: the route through a town that lies on it. */
export interface Alternative extends Progress {
  through: Place;
  /** The numbered road that carries most of the way where it differs from the usual route. */
  road: string | null;
}

const MAX_ALTERNATIVES = 2;
const MAX_SLOWDOWN = 1.15;
/** The shares of the usual drive's time that must be on other roads, and on one plateau. */
const MIN_DIFFERENT = 0.3;
const MIN_PLATEAU = 0.1;
/** Each try plans a drive, which is what takes the time. */
const MAX_TRIES = 5;
/** Every street mile off the road halves a town's appeal, since the car drives in and out. */
const appealOf = (population: number, streetMiles: number) => population / 2 ** streetMiles;

const arcsOf = ({legs}: Drive) => legs.flatMap(({path}) => path.arcs);
const minutesOn = (arcs: number[]) =>
  arcs.reduce((sum, arc) => sum + network().minutes[arc >> 1]!, 0);

export function findAlternatives(origin: Place, dest: Place, directory: Directory): Alternative[] {
  const usual = planDrive([origin, dest], directory);
  if (!usual) return [];
  const taken = new Set(arcsOf(usual));
  const isNew = (arc: number) => !taken.has(arc);
  const plateaus = findPlateaus(directory.accessOf(origin), directory.accessOf(dest), {
    maxCost: driveCost(usual.miles, usual.minutes) * MAX_SLOWDOWN,
    minMinutes: usual.minutes * MIN_PLATEAU,
  }).sort((a, b) => a.cost - a.minutes / 2 - (b.cost - b.minutes / 2));

  const found: Alternative[] = [];
  let tries = 0;
  for (const plateau of plateaus) {
    const through = plateau.arcs.every(isNew) && bestTownOn(plateau, directory);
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
function bestTownOn({arcs}: Plateau, directory: Directory): Place | undefined {
  const margin = Math.floor(arcs.length / 10);
  let best: {place: Place; appeal: number} | undefined;
  for (const arc of arcs.slice(margin, arcs.length - margin)) {
    directory.eachAt(network().ends[arc]!, ({place, size}, streetMiles) => {
      const appeal = place.kind === 'town' ? appealOf(size, streetMiles) : 0;
      if (appeal > (best?.appeal ?? 0)) best = {place, appeal};
    });
  }
  return best?.place;
}
