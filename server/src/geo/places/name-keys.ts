import type {PlaceRecord} from './listing';
import {coreName, initialsOf, isGeneric, keysOf, plainWords, wordsOf} from './spelling';

/** What a key is to its place. `search/fit.ts` says how much each counts. */
export const ROLES = [
  'name',
  /** "Moon" for Moon Township. */
  'bare',
  'alias',
  'weakAlias',
  /** A campus's domain, and one that is also a word of its name, as in buffalo.edu. */
  'label',
  'wordLabel',
  /** A campus's name without "University" or "College". */
  'core',
  'initials',
  'airportCode',
  /** The later words of a name. */
  'part',
  /** "Bergen County" and "Bergen" for the county's largest towns. */
  'county',
  'bareCounty',
] as const;
export type Role = (typeof ROLES)[number];

type Key = [key: string, role: Role];

const keysAs = (role: Role, words: string[]) => keysOf(words).map((key): Key => [key, role]);

/** Every text that finds a place. A key may come more than once. */
export function* keysFor(record: PlaceRecord): Generator<Key> {
  const {place, aliases = [], weakAliases = [], county = ''} = record;
  // A lesser namesake's name ends in its county.
  const words = wordsOf(place.kind === 'town' ? place.name.replace(/ \(.*\)$/, '') : place.name);
  const plain = plainWords(words);
  yield* keysAs('name', words);
  for (let from = 1; from < plain.length; from++) {
    const rest = plain.slice(from);
    if (!rest.every(isGeneric)) yield [rest.join(''), 'part'];
  }
  for (const alias of aliases) yield* keysAs('alias', wordsOf(alias));
  for (const alias of weakAliases) yield* keysAs('weakAlias', wordsOf(alias));

  if (place.kind === 'campus') yield* campusKeys(record, plain);
  if (place.kind === 'airport') {
    const code = place.id.slice('airport:'.length).toLowerCase();
    yield [code, 'airportCode'];
    for (const word of [code, ...plain]) yield [`${word}airport`, 'part'];
  }
  if (words.length > 1 && words.at(-1) === 'township') yield* keysAs('bare', words.slice(0, -1));
  if (record.leadsCounty) {
    yield* keysAs('county', wordsOf(county));
    yield* keysAs('bareCounty', wordsOf(county).slice(0, -1));
  }
}

function* campusKeys({aliases = [], labels = []}: PlaceRecord, plain: string[]): Generator<Key> {
  const core = coreName(plain);
  yield [core, 'core'];
  for (const key of [`${core}university`, `university${core}`]) yield [key, 'part'];
  for (const alias of aliases) yield [coreName(plainWords(wordsOf(alias))), 'core'];
  for (const label of labels) yield [label, plain.includes(label) ? 'wordLabel' : 'label'];
  if (plain.length > 1) yield [initialsOf(plain), 'initials'];
  if (plain.length === 2 && plain[0] === 'university') yield [`uof${plain[1]![0]}`, 'initials'];
}
