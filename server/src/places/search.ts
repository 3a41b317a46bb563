import type {Place} from '@carpool/core';
import {straightMiles, type Point} from '../roads/distance';
import type {Directory} from './directory';
import type {Listing} from './listing';
import type {OnMatch, Role} from './name-index';
import {townList} from './place-list';
import {parseQuery, type Reading} from './query';
import {townsForZip} from './zips';

export const MAX_RESULTS = 8;

// A score is in powers of ten of population: one point is worth being ten times the size.
const FIT: Record<Role, {whole: number; begun: number}> = {
  name: {whole: 2, begun: 0},
  alias: {whole: 2, begun: -0.5},
  short: {whole: 1.4, begun: -0.3},
  code: {whole: 0.5, begun: -2},
  part: {whole: -0.3, begun: -1.2},
};
const IN_NAMED_STATE = 0;
const IN_GUESSED_STATE = -1.5;
const SLIP = -3;
const MIN_SLIP_LENGTH = 4;
const NEARNESS = 1.3;
/** The distance at which nearness counts half. */
const NEARNESS_MILES = 170;
/** Smaller towns gain less from being near, so a village doesn't displace its famous namesake. */
const FULL_NEARNESS_SIZE = 20_000;

function pull({place, size}: Listing, near: Point | undefined): number {
  const nearness = near ? NEARNESS / (1 + (straightMiles(place, near) / NEARNESS_MILES) ** 2) : 0;
  return Math.log10(size) + nearness * Math.min(1, Math.sqrt(size / FULL_NEARNESS_SIZE));
}

export function searchDirectory(directory: Directory, typed: string, near?: Point): Place[] {
  const {zip, state, readings} = parseQuery(typed);
  const byZip = zip ? townsForZip(zip) : [];
  const fits =
    byZip.length > 0 ? new Map(byZip.map(town => [town, 0])) : match(directory, readings);
  if (state) {
    const largest = townList().listings.filter(({place}) => place.state === state);
    for (const town of largest.slice(0, MAX_RESULTS)) {
      fits.set(town, Math.max(IN_NAMED_STATE, fits.get(town) ?? -Infinity));
    }
  }
  return Array.from(fits, ([listing, fit]) => ({listing, score: fit + pull(listing, near)}))
    .sort((a, b) => b.score - a.score)
    .slice(0, MAX_RESULTS)
    .map(({listing}) => listing.place);
}

/** How well each place's names fit the text. Slips are tried only when no name fits exactly. */
function match(directory: Directory, readings: Reading[]): Map<Listing, number> {
  const fits = new Map<Listing, number>();
  const indexes = directory.lists.map(({names}) => names());
  let exact = false;
  const scorer =
    ({states, guessed}: Reading, penalty: number): OnMatch =>
    ({listing, role}, whole) => {
      if (states && !states.includes(listing.place.state)) return;
      if (guessed && !whole) return;
      exact ||= whole && !guessed && role !== 'part';
      const fit = FIT[role][whole ? 'whole' : 'begun'] + penalty + (guessed ? IN_GUESSED_STATE : 0);
      if (fit > (fits.get(listing) ?? -Infinity)) fits.set(listing, fit);
    };

  for (const reading of readings) {
    for (const index of indexes) index.eachMatch(reading.key, scorer(reading, 0));
  }
  if (exact) return fits;
  const forgivable = readings.filter(({key}) => key.length >= MIN_SLIP_LENGTH);
  for (const reading of forgivable) {
    for (const index of indexes) index.eachNearMatch(reading.key, scorer(reading, SLIP));
  }
  if (fits.size > 0) return fits;
  for (const reading of forgivable) {
    for (const index of indexes) index.eachFarMatch(reading.key, scorer(reading, 2 * SLIP));
  }
  return fits;
}
