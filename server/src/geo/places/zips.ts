import {readGeoFile} from '../loading/geo-files';
import type {Listing} from './listing';
import {townList} from './place-list';
import {once} from '../loading/cache';

/** Each ZIP code with its town's position in the list of towns. */
export type ZipsFile = [zip: number, town: number][];

const ZIP_LENGTH = 5;
const NO_TOWN = -1;

const townByZip = once(() => {
  const towns = new Int32Array(10 ** ZIP_LENGTH).fill(NO_TOWN);
  for (const [zip, town] of readGeoFile<ZipsFile>('zips')) towns[zip] = town;
  return towns;
});

/** The town of a ZIP code, or every town whose ZIP codes begin with these digits. */
export function townsForZip(digits: string): Listing[] {
  const first = Number(digits.padEnd(ZIP_LENGTH, '0'));
  const last = Number(digits.padEnd(ZIP_LENGTH, '9'));
  return [...new Set(townByZip().subarray(first, last + 1))]
    .filter(town => town !== NO_TOWN)
    .map(town => townList().listings[town]!);
}

const postalTowns = once(() => new Set(townsForZip('')));

/** Neighbourhoods and census districts have no ZIP code of their own. */
export const hasZip = (town: Listing) => postalTowns().has(town);
