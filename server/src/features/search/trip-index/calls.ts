import {Lists, withRoom} from './lists';
import {bitOf, BLOCK, blockOf, type RouteChoice} from './route-numbers';
import type {Bands, StopPlaces, Surroundings} from './stop-places';

// An entry holds one block's routes that stop at a place, and the bands that they go on to.
const [BLOCK_NO, ROUTES, LATITUDES, LONGITUDES, ENTRY] = [0, 1, 2, 3, 4];
const EVERYWHERE: Bands = {latitudes: -1, longitudes: -1};

/** Which routes stop at each place. A route is one bit, so a search takes a block at a time. */
export class Calls {
  private readonly entries = new Lists();
  /** By block. Every look-up leaves it clear. */
  private marks: Int32Array = new Int32Array(0);

  constructor(private readonly places: StopPlaces) {}

  add(routeNo: number, placeNos: number[]): void {
    this.marks = withRoom(this.marks, blockOf(routeNo));
    let [latitudes, longitudes] = [0, 0];
    for (const placeNo of placeNos.toReversed()) {
      const entry = this.find(placeNo, routeNo) ?? this.open(placeNo, routeNo);
      const {words} = this.entries;
      words[entry + ROUTES]! |= bitOf(routeNo);
      words[entry + LATITUDES]! |= latitudes;
      words[entry + LONGITUDES]! |= longitudes;
      latitudes |= this.places.bands(placeNo).latitudes;
      longitudes |= this.places.bands(placeNo).longitudes;
    }
  }

  /** An entry keeps the bands of routes that have gone, which can only add candidates. */
  drop(routeNo: number, placeNos: number[]): void {
    const {entries} = this;
    for (const placeNo of new Set(placeNos)) {
      const entry = this.find(placeNo, routeNo)!;
      const others = (entries.words[entry + ROUTES]! &= ~bitOf(routeNo));
      if (others === 0) entries.remove(placeNo, entry - entries.start(placeNo), ENTRY);
    }
  }

  /** Every chosen route that stops near the origin and later near the destination, and a few others. */
  between(origin: Surroundings, dest: Surroundings, maxGap: number, choose: RouteChoice): number[] {
    this.mark(origin, maxGap, dest.bands);
    return this.takeMarked(dest, maxGap, choose);
  }

  /** Every route that stops near a place and goes on from there. */
  leaving(origin: Surroundings): number[] {
    this.mark(origin, Infinity, EVERYWHERE);
    return this.takeMarked(origin, Infinity, () => -1);
  }

  private mark({gaps}: Surroundings, maxGap: number, {latitudes, longitudes}: Bands): void {
    const {entries, marks} = this;
    const {words} = entries;
    for (let at = 0; at < gaps.length && gaps[at + 1]! <= maxGap; at += 2) {
      const start = entries.start(gaps[at]!);
      for (
        let entry = start, end = start + entries.length(gaps[at]!);
        entry < end;
        entry += ENTRY
      ) {
        if (words[entry + LATITUDES]! & latitudes && words[entry + LONGITUDES]! & longitudes) {
          marks[words[entry + BLOCK_NO]!]! |= words[entry + ROUTES]!;
        }
      }
    }
  }

  private takeMarked({gaps}: Surroundings, maxGap: number, choose: RouteChoice): number[] {
    const {entries, marks} = this;
    const {words} = entries;
    const routeNos: number[] = [];
    for (let at = 0; at < gaps.length && gaps[at + 1]! <= maxGap; at += 2) {
      const start = entries.start(gaps[at]!);
      for (
        let entry = start, end = start + entries.length(gaps[at]!);
        entry < end;
        entry += ENTRY
      ) {
        const block = words[entry + BLOCK_NO]!;
        let found = marks[block]! & words[entry + ROUTES]!;
        if (found === 0) continue;
        const chosen = choose(block);
        marks[block] = marks[block]! & chosen & ~found;
        for (found &= chosen; found !== 0; found &= found - 1) {
          routeNos.push(block * BLOCK + 31 - Math.clz32(found & -found));
        }
      }
    }
    marks.fill(0);
    return routeNos;
  }

  private find(placeNo: number, routeNo: number): number | undefined {
    const {entries} = this;
    const [start, block] = [entries.start(placeNo), blockOf(routeNo)];
    for (let entry = start + entries.length(placeNo) - ENTRY; entry >= start; entry -= ENTRY) {
      if (entries.words[entry + BLOCK_NO] === block) return entry;
    }
    return undefined;
  }

  private open(placeNo: number, routeNo: number): number {
    const entry = this.entries.open(placeNo, this.entries.length(placeNo), ENTRY);
    this.entries.words.fill(0, entry, entry + ENTRY)[entry + BLOCK_NO] = blockOf(routeNo);
    return entry;
  }
}
