import type {PlaceRecord} from './listing';
import {keysFor, ROLES, type Role} from './name-keys';
import {bisect, compareText, END_CODE, PackedStrings, packStrings} from './packed-strings';

/** One entry for each key of each place, in key order. */
export interface NamesFile {
  keys: string;
  places: number[];
  roles: number[];
}

/** `untyped` counts the letters of the key that are still to come. */
export type OnMatch = (place: number, role: Role, keyLength: number, untyped: number) => void;

export interface Lookup {
  key: string;
  /** How many letters may be added, dropped, changed or swapped with the next. */
  typos: number;
  /** Leaves out the keys that the text only begins. */
  wholeOnly: boolean;
}

export function packNames(records: readonly PlaceRecord[]): NamesFile {
  const entries = records
    .flatMap((record, place) => {
      const distinct = new Map(Array.from(keysFor(record), entry => [entry.join(), entry]));
      return Array.from(distinct.values(), ([key, role]) => ({key, role, place}));
    })
    .filter(({key}) => key !== '')
    .sort((a, b) => compareText(a.key, b.key));
  return {
    keys: packStrings(entries.map(({key}) => key)),
    places: entries.map(({place}) => place),
    roles: entries.map(({role}) => ROLES.indexOf(role)),
  };
}

/** Finds places by the start of their keys. Sorted keys with one beginning form a trie's node. */
export class NameIndex {
  private readonly keys: PackedStrings;
  private readonly places: Uint32Array;
  private readonly roles: Uint8Array;

  constructor(file: NamesFile) {
    this.keys = new PackedStrings(file.keys);
    this.places = new Uint32Array(file.places);
    this.roles = new Uint8Array(file.roles);
  }

  /** With typos, a key may be visited more than once. */
  eachMatch({key, typos, wholeOnly}: Lookup, onMatch: OnMatch): void {
    const {keys, places, roles} = this;
    const firstFrom = (low: number, high: number, depth: number, code: number) =>
      bisect(low, high, at => keys.codeAt(at, depth) < code);

    // The entries from `low` to `high` share their first `depth` letters, and `rest` is to match.
    const walk = (low: number, high: number, depth: number, rest: string, spare: number): void => {
      if (rest === '' && (spare === 0 || !wholeOnly)) return report(low, high, depth);
      if (rest === '') report(low, high, depth);
      else follow(low, high, depth, rest, spare);
      // With two typos the first letter must be right, or too many names would match.
      if (spare === 0 || (typos > 1 && depth === 0)) return;
      if (rest.length > 0) walk(low, high, depth, rest.slice(1), spare - 1);
      if (rest.length > 1) follow(low, high, depth, rest[1]! + rest[0] + rest.slice(2), spare - 1);
      for (let from = firstFrom(low, high, depth, END_CODE + 1); from < high;) {
        const to = firstFrom(from, high, depth, keys.codeAt(from, depth) + 1);
        walk(from, to, depth + 1, rest, spare - 1);
        if (rest.length > 0) walk(from, to, depth + 1, rest.slice(1), spare - 1);
        from = to;
      }
    };
    const follow = (low: number, high: number, depth: number, rest: string, spare: number) => {
      const from = firstFrom(low, high, depth, rest.charCodeAt(0));
      if (from === high || keys.codeAt(from, depth) !== rest.charCodeAt(0)) return;
      const to = firstFrom(from, high, depth, rest.charCodeAt(0) + 1);
      walk(from, to, depth + 1, rest.slice(1), spare);
    };
    const report = (low: number, high: number, depth: number) => {
      for (let at = low; at < high; at++) {
        const length = keys.lengthOf(at);
        if (wholeOnly && length > depth) return;
        onMatch(places[at]!, ROLES[roles[at]!]!, length, length - depth);
      }
    };
    if (key !== '') walk(0, keys.count, 0, key, typos);
  }
}
