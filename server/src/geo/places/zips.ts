import {once} from '../loading/cache';
import {readGeoFile} from '../loading/geo-files';
import type {Listing} from './listing';
import {mainTowns} from './place-list';

/**
 * Each ZIP code with its main town's position in the gazetteer. A code that is named for a minor
 * town has that one's position too.
 */
export type ZipsFile = [zip: number, mainTown: number, minorTown?: number][];

const ZIP_LENGTH = 5;
const NO_TOWN = -1;

const zips = once(() => {
  const towns = new Int32Array(10 ** ZIP_LENGTH).fill(NO_TOWN);
  const postalTowns = new Set<Listing>();
  for (const [zip, mainTown, minorTown] of readGeoFile<ZipsFile>('zips')) {
    towns[zip] = minorTown ?? mainTown;
    postalTowns.add(mainTowns()[mainTown]!);
  }
  return {towns, postalTowns};
});

/** The position of a ZIP code's town, or of every town whose ZIP codes begin with these digits. */
export function townsForZip(digits: string): number[] {
  const first = Number(digits.padEnd(ZIP_LENGTH, '0'));
  const last = Number(digits.padEnd(ZIP_LENGTH, '9'));
  return [...new Set(zips().towns.subarray(first, last + 1))].filter(town => town !== NO_TOWN);
}

/** Neighbourhoods and census districts have no ZIP code of their own. */
export const hasZip = (town: Listing) => zips().postalTowns.has(town);
