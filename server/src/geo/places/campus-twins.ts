import {straightMiles} from '../roads/distance';
import type {PlaceRecord} from './listing';
import type {Role} from './name-keys';
import {gazetteer} from './place-list';
import {coreName, keysOf, plainWords, wordsOf} from './spelling';

/** Two sources may put one campus this far apart. Its branches are nearly always farther. */
const SAME_CAMPUS_MILES = 6;
const EVIDENCE: Partial<Record<Role, number>> = {
  name: 4,
  label: 2,
  wordLabel: 2,
  core: 2,
  alias: 1,
  weakAlias: 1,
};

/** The position in the gazetteer of the campus that a participating school is, if it is there. */
export function findTwin({place, labels = []}: PlaceRecord): number | undefined {
  const {table, names} = gazetteer();
  const words = wordsOf(place.name);
  const scores = new Map<number, number>();
  for (const key of new Set([...keysOf(words), coreName(plainWords(words)), ...labels])) {
    names().eachMatch({key, typos: 0, wholeOnly: true}, (at, role) => {
      const evidence = EVIDENCE[role];
      if (!evidence || table.kindAt(at) !== 'campus') return;
      const miles = straightMiles(place, table.pointAt(at));
      if (miles > SAME_CAMPUS_MILES) return;
      scores.set(at, (scores.get(at) ?? -miles) + evidence);
    });
  }
  return [...scores].sort((a, b) => b[1] - a[1])[0]?.[0];
}
