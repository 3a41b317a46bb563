import SearchableMap from 'minisearch/SearchableMap';
import type {Listing} from './listing';
import {keysOf, plainWords, slipsOf, wordsOf} from './spelling';

/** What a key is to its place. */
export type Role = 'name' | 'alias' | 'short' | 'code' | 'part';

export interface Entry {
  listing: Listing;
  role: Role;
}

/** `whole` is false when the text only begins the entry's key. */
export type OnMatch = (entry: Entry, whole: boolean) => void;

/** Two slips are forgiven only in text this long; in less they make any name of any other. */
const TWO_SLIP_LENGTH = 8;
const SCHOOL_WORDS = new Set(['university', 'college']);

function* keysFor({place, aliases}: Listing): Generator<[string, Role]> {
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
    const short = plain.filter(word => !SCHOOL_WORDS.has(word)).join('');
    yield [short, 'short'];
    for (const key of [`${short}university`, `university${short}`]) yield [key, 'part'];
  }
  for (const alias of aliases) for (const key of keysOf(wordsOf(alias))) yield [key, 'alias'];
}

/** Finds places by the start of any of their names, or of any word in them. */
export class NameIndex {
  private readonly entries = new SearchableMap<Entry[]>();

  constructor(listings: readonly Listing[]) {
    for (const listing of listings) {
      for (const [key, role] of keysFor(listing)) {
        if (key) this.entries.update(key, (others = []) => others.concat({listing, role}));
      }
    }
  }

  eachMatch(text: string, onMatch: OnMatch): void {
    const whole = this.entries.get(text);
    for (const entries of this.entries.atPrefix(text).values()) {
      for (const entry of entries) onMatch(entry, entries === whole);
    }
  }

  /** Matches for text with one slip in it, even if it is unfinished. */
  eachNearMatch(text: string, onMatch: OnMatch): void {
    for (const slip of slipsOf(text)) this.eachMatch(slip, onMatch);
  }

  /** Whole names two slips away, such as Cincinnati from "cincinatti". */
  eachFarMatch(text: string, onMatch: OnMatch): void {
    if (text.length < TWO_SLIP_LENGTH) return;
    for (const [entries] of this.entries.fuzzyGet(text, 2).values()) {
      for (const entry of entries) onMatch(entry, true);
    }
  }
}
