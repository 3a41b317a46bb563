import {FAR} from '../ride';

/** The stops around a place, nearest first. Each is a `neighbour`. */
export type Neighbours = Int32Array;

/** Room for every town, airport and campus twice over. */
export const PLACE_BITS = 17;
export const neighbour = (placeNo: number, gap: number) => (gap << PLACE_BITS) | placeNo;
/** Takes any word that has a place in its low bits. */
export const placeNoOf = (word: number) => word & ((1 << PLACE_BITS) - 1);
const gapOf = (stop: number) => stop >> PLACE_BITS;

export const nearestFirst = (stops: number[]): Neighbours => new Int32Array(stops).sort();

/** The numbers of the places whose gaps lie between two limits. */
export function within(stops: Neighbours, minGap: number, maxGap: number): number[] {
  const placeNos: number[] = [];
  for (let at = 0; at < stops.length && gapOf(stops[at]!) <= maxGap; at++) {
    if (gapOf(stops[at]!) >= minGap) placeNos.push(placeNoOf(stops[at]!));
  }
  return placeNos;
}

// By place, during `withGaps`. A place's two gaps share a word, so that one read passes over a stop
// that is near neither end. Their bits are flipped, which makes that word 0.
const gaps = new Int32Array(1 << PLACE_BITS);
export const FROM_ORIGIN = 0;
export const TO_DEST = 16;

export const isInReach = (placeNo: number) => gaps[placeNo] !== 0;
export const gapFromOrigin = (placeNo: number) => (~gaps[placeNo]! >> FROM_ORIGIN) & FAR;
export const gapToDest = (placeNo: number) => (~gaps[placeNo]! >> TO_DEST) & FAR;

/** Gives these stops their gaps on one side while `look` runs. Those beyond `maxGap` stay `FAR`. */
export function withGaps<Result>(
  side: typeof FROM_ORIGIN | typeof TO_DEST,
  stops: Neighbours,
  maxGap: number,
  look: () => Result,
): Result {
  flipGaps(side, stops, maxGap);
  try {
    return look();
  } finally {
    flipGaps(side, stops, maxGap);
  }
}

function flipGaps(side: number, stops: Neighbours, maxGap: number): void {
  for (let at = 0; at < stops.length && gapOf(stops[at]!) <= maxGap; at++) {
    gaps[placeNoOf(stops[at]!)]! ^= (FAR ^ gapOf(stops[at]!)) << side;
  }
}
