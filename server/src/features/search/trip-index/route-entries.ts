import {HEADING_BITS} from './headings';
import type {Lists} from './lists';

// An entry holds some of one block's routes, a bit each. Its label is the block's number, above
// the headings in which those routes go on.
export const [LABEL, ROUTES, ENTRY] = [0, 1, 2];
export const labelOf = (block: number) => block << HEADING_BITS;
export const blockIn = (label: number) => label >> HEADING_BITS;

/** The routes that stop in an area, as some lists of entries. */
export interface Area {
  entries: Lists;
  lists: number[];
}

/** A word for any label's block. It takes memory only where it is written. */
export const wordsByBlock = () => new Int32Array(2 ** (31 - HEADING_BITS));

/** During a merge: where each block's entry ends, or 0 before it has one. */
const entryEnds = wordsByBlock();

/** The same routes, with one entry for each block. */
export function mergeEntries({entries, lists}: Area): number[] {
  const merged: number[] = [];
  for (const list of lists) {
    for (let entry = entries.start(list), end = entries.end(list); entry < end; entry += ENTRY) {
      const label = entries.words[entry + LABEL]!;
      const block = blockIn(label);
      if (entryEnds[block] === 0) {
        merged.push(0, 0);
        entryEnds[block] = merged.length;
      }
      const target = entryEnds[block]! - ENTRY;
      merged[target + LABEL]! |= label;
      merged[target + ROUTES]! |= entries.words[entry + ROUTES]!;
    }
  }
  for (let at = LABEL; at < merged.length; at += ENTRY) entryEnds[blockIn(merged[at]!)] = 0;
  return merged;
}
