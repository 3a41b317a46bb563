import {groupBy} from '@carpool/core';
import type {PlaceRecord} from './listing';
import {plainWords, wordsOf} from './spelling';

/** A place could be mistaken for a namesake that has at least this share of its size. */
const MISTAKEN_SHARE = 0.2;

const shownName = ({place}: PlaceRecord) =>
  `${place.kind} ${plainWords(wordsOf(place.shortName ?? place.name)).join('')}`;

/** Sets `hasNamesake` on the places that could be taken for one of their kind in another state. */
export function markNamesakes(records: readonly PlaceRecord[]): void {
  for (const group of groupBy(records, shownName)) {
    for (const {place, size} of group) {
      const elsewhere = group.filter(other => other.place.state !== place.state);
      if (elsewhere.some(other => other.size >= size * MISTAKEN_SHARE)) place.hasNamesake = true;
    }
  }
}
