import {distance} from 'fastest-levenshtein';
import type {Listing} from './listing';
import {keysOf, plainWords, shortName, slipsOf, wordsOf} from './spelling';

/** What a key is to its place. */
export type Role = 'name' | 'label' | 'word' | 'alias' | 'short' | 'code' | 'part';

export interface Entry {
  key: string;
  listing: Listing;
  role: Role;
}

/** `untyped` counts the letters of the entry's key that are still to come. */
export type OnMatch = (entry: Entry, untyped: number) => void;

// In shorter text, slips would make any name of any other. In longer, they are too many to try.
const ONE_SLIP_LENGTH = 4;
const TWO_SLIP_LENGTH = 8;
const MAX_SLIP_LENGTH = 32;

function* keysFor({place, aliases, labels}: Listing): Generator<[string, Role]> {
  const words = wordsOf(place.name);
  const plain = plainWords(words);
  for (const key of keysOf(words)) yield [key, 'name'];
  for (let from = 1; from < plain.length; from++) yield [plain.slice(from).join(''), 'part'];

  if (place.kind === 'airport') {
    const code = place.id.slice('airport:'.length).toLowerCase();
    yield [code, 'code'];
    for (const word of [code, ...plain]) yield [`${word}airport`, 'part'];
  }
  if (place.kind === 'campus') {
    const short = shortName(plain);
    yield [short, 'short'];
    for (const key of [`${short}university`, `university${short}`]) yield [key, 'part'];
  }
  // A label that is a word of the name, as in buffalo.edu, may be a town's name as well.
  for (const label of labels) yield [label, plain.includes(label) ? 'word' : 'label'];
  for (const alias of aliases) {
    const aliasWords = wordsOf(alias);
    for (const key of keysOf(aliasWords)) yield [key, 'alias'];
    if (place.kind === 'campus') yield [shortName(plainWords(aliasWords)), 'short'];
  }
}

/** Finds places by the start of any of their names, or of any word in them. */
export class NameIndex {
  /** In key order. */
  private readonly entries: Entry[] = [];

  constructor(listings: readonly Listing[]) {
    for (const listing of listings) {
      for (const [key, role] of keysFor(listing)) this.entries.push({key, listing, role});
    }
    this.entries.sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0));
  }

  eachMatch(text: string, onMatch: OnMatch): void {
    for (let at = this.firstFrom(text); this.entries[at]?.key.startsWith(text); at++) {
      const entry = this.entries[at]!;
      onMatch(entry, entry.key.length - text.length);
    }
  }

  /** Matches for text with one slip in it, even if it is unfinished. */
  eachNearMatch(text: string, onMatch: OnMatch): void {
    if (text.length < ONE_SLIP_LENGTH || text.length > MAX_SLIP_LENGTH) return;
    for (const slip of slipsOf(text)) this.eachMatch(slip, onMatch);
  }

  /** Whole names with the same initial, two slips away, such as Cincinnati from "cincinatti". */
  eachFarMatch(text: string, onMatch: OnMatch): void {
    if (text.length < TWO_SLIP_LENGTH) return;
    this.eachMatch(text[0]!, entry => {
      if (Math.abs(entry.key.length - text.length) > 2) return;
      if (distance(entry.key, text) <= 2) onMatch(entry, 0);
    });
  }

  private firstFrom(text: string): number {
    let low = 0;
    let high = this.entries.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.entries[middle]!.key < text) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
