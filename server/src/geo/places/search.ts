import type {Place} from '@carpool/core';
import {straightMiles, type Point} from '../roads/distance';
import type {Directory} from './directory';
import type {Listing} from './listing';
import type {NameIndex, OnMatch, Role} from './name-index';
import {townList} from './place-list';
import {parseQuery, readRuns, type Query, type Reading} from './query';
import {stateNearly} from './states';
import {townsForZip} from './zips';

export const MAX_RESULTS = 8;

// A score is in powers of ten of population: one point is worth being ten times the size.
const FIT: Record<Role, {whole: number; begun: number}> = {
  name: {whole: 2, begun: 0},
  label: {whole: 2.3, begun: -1.2},
  word: {whole: 1.8, begun: -1.2},
  alias: {whole: 2, begun: -1.2},
  short: {whole: 1.4, begun: -0.3},
  code: {whole: 0.5, begun: -2},
  part: {whole: -0.3, begun: -1.2},
};
/** Added when only the last letter of a longer name is missing: "pittsburg", "cornel". */
const NEARLY_WHOLE = {fit: 1.4, keyLength: 7};
const ONLY_A_STATE = {byName: 1, byCode: -0.7, bySlip: -2};
const IN_GUESSED_STATE = -1.5;
const SLIP = -3;
/** Text this short that begins a name is no typo: "bing" is not King. */
const JUST_BEGUN_LENGTH = 4;
/** A shorter name found among other words is likely to be chance. */
const MIN_EMBEDDED_LENGTH = 3;
const NEARNESS = 1.5;
/** The distance at which nearness counts half. */
const NEARNESS_MILES = 170;
/** Smaller towns gain less from being near, so a village doesn't displace its famous namesake. */
const FULL_NEARNESS_SIZE = 20_000;

function pull({place, size}: Listing, near: Point | undefined): number {
  const nearness = near ? NEARNESS / (1 + (straightMiles(place, near) / NEARNESS_MILES) ** 2) : 0;
  return Math.log10(size) + nearness * Math.min(1, Math.sqrt(size / FULL_NEARNESS_SIZE));
}

export function searchDirectory(directory: Directory, typed: string, near?: Point): Place[] {
  const query = parseQuery(typed);
  const byZip = query.zip ? townsForZip(query.zip) : [];
  const indexes = directory.lists.map(({names}) => names());
  const fits = byZip.length > 0 ? new Map(byZip.map(town => [town, 0])) : match(indexes, query);
  return Array.from(fits, ([listing, fit]) => ({listing, score: fit + pull(listing, near)}))
    .sort((a, b) => b.score - a.score)
    .slice(0, MAX_RESULTS)
    .map(({listing}) => listing.place);
}

/** How well each place fits the text. Looser matches are tried only when closer ones fail. */
function match(indexes: NameIndex[], {readings, state, words}: Query): Map<Listing, number> {
  const fits = new Map<Listing, number>();
  const offer = (listing: Listing, fit: number) => {
    if (fit > (fits.get(listing) ?? -Infinity)) fits.set(listing, fit);
  };
  let exact = false;
  const scorer =
    ({states, guessed}: Reading, penalty: number, wholeOnly = guessed): OnMatch =>
    ({key, listing, role}, untyped) => {
      if (wholeOnly && untyped > 0) return;
      // "grand" is not yet New York's Grand Central.
      if (role === 'alias' && listing.place.kind === 'town' && untyped * 2 > key.length) return;
      if (states && !states.includes(listing.place.state)) return;
      exact ||= untyped === 0 && !guessed && role !== 'part';
      offer(listing, fitOf(role, key, untyped) + penalty + (guessed ? IN_GUESSED_STATE : 0));
    };
  const tryEach = (list: Reading[], lookUp: (index: NameIndex, reading: Reading) => void) =>
    list.forEach(reading => indexes.forEach(index => lookUp(index, reading)));

  tryEach(readings, (index, it) => index.eachMatch(it.key, scorer(it, 0)));
  if (state) {
    const fit = ONLY_A_STATE[words.join('').length > state.length ? 'byName' : 'byCode'];
    for (const town of largestTownsIn(state)) offer(town, fit);
  }
  const enough = words.join('').length <= JUST_BEGUN_LENGTH ? 1 : MAX_RESULTS;
  if (exact || fits.size >= enough) return fits;
  const misspelt = state ? undefined : stateNearly(words.join(''));
  if (misspelt) for (const town of largestTownsIn(misspelt)) offer(town, ONLY_A_STATE.bySlip);
  tryEach(readings, (index, it) => index.eachNearMatch(it.key, scorer(it, SLIP)));
  if (fits.size > 0) return fits;
  tryEach(readings, (index, it) => index.eachFarMatch(it.key, scorer(it, 0)));
  for (let length = words.length - 1; length > 0 && fits.size === 0; length--) {
    const runs = readRuns(words, length).filter(({key}) => key.length >= MIN_EMBEDDED_LENGTH);
    tryEach(runs, (index, it) => index.eachMatch(it.key, exceptParts(scorer(it, 0, true))));
  }
  return fits;
}

/** One word in common, as "Times Square" has with Logan Square, is no likeness. */
const exceptParts =
  (onMatch: OnMatch): OnMatch =>
  (entry, untyped) => {
    if (entry.role !== 'part') onMatch(entry, untyped);
  };

function fitOf(role: Role, key: string, untyped: number): number {
  if (untyped === 0) return FIT[role].whole;
  const nearlyWhole = untyped === 1 && role !== 'part' && key.length >= NEARLY_WHOLE.keyLength;
  return FIT[role].begun + (nearlyWhole ? NEARLY_WHOLE.fit : 0);
}

const largestTownsIn = (state: string) =>
  townList()
    .listings.filter(({place}) => place.state === state)
    .slice(0, MAX_RESULTS);
