import {once} from '../loading/cache';
import {gazetteer, mainTowns} from '../places/place-list';
import {MAX_RESULTS, type Shortlist} from './shortlist';

/** Leaves rows for the places that are named for the state, such as its university. */
const BESIDE_NAMESAKES = 5;

/** The positions of each state's largest towns. */
const largestTowns = once(() => {
  const byState = new Map<string, number[]>();
  mainTowns().forEach(({place: {state}}, at) => {
    const towns = byState.get(state) ?? [];
    if (towns.length < MAX_RESULTS) byState.set(state, [...towns, at]);
  });
  return byState;
});

export function offerTownsOf(state: string, shortlist: Shortlist, fit: number): void {
  const towns = largestTowns().get(state) ?? [];
  const count = shortlist.length > 0 ? BESIDE_NAMESAKES : MAX_RESULTS;
  for (const at of towns.slice(0, count)) shortlist.offer(gazetteer(), at, fit);
}
