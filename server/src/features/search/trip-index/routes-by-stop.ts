import type {Reach} from '../ride';
import {Lists, withRoom} from './lists';
import {bitOf, BLOCK, blockOf, type RouteChoice} from './route-numbers';
import {EVERYWHERE, type MapMask, type Neighbours, type StopPlaces} from './stop-places';

// An entry holds one block's routes that stop at a place, and a mask of where they go on to.
const [BLOCK_NO, ROUTES, LATITUDES, LONGITUDES, ENTRY] = [0, 1, 2, 3, 4];

/** Which routes stop at each place. A route is one bit, so a search takes a block at a time. */
export class RoutesByStop {
  private readonly entries = new Lists();
  /** By block. Every look-up leaves it clear. */
  private marks: Int32Array = new Int32Array(0);

  constructor(private readonly places: StopPlaces) {}

  add(routeNo: number, placeNos: number[]): void {
    this.marks = withRoom(this.marks, blockOf(routeNo));
    const onward = {latitudes: 0, longitudes: 0};
    for (const placeNo of placeNos.toReversed()) {
      const entry = this.find(placeNo, routeNo) ?? this.open(placeNo, routeNo);
      const {words} = this.entries;
      words[entry + ROUTES]! |= bitOf(routeNo);
      words[entry + LATITUDES]! |= onward.latitudes;
      words[entry + LONGITUDES]! |= onward.longitudes;
      this.places.addToMask(onward, placeNo);
    }
  }

  /** An entry keeps the mask of routes that have gone, which can only add candidates. */
  drop(routeNo: number, placeNos: Iterable<number>): void {
    const {entries} = this;
    for (const placeNo of new Set(placeNos)) {
      const entry = this.find(placeNo, routeNo)!;
      const others = (entries.words[entry + ROUTES]! &= ~bitOf(routeNo));
      if (others === 0) entries.remove(placeNo, entry - entries.start(placeNo), ENTRY);
    }
  }

  /** Every chosen route that stops near the origin and later near the destination, and a few others. */
  between(origin: Neighbours, dest: Neighbours, reach: Reach, choose: RouteChoice): number[] {
    const towards = {latitudes: 0, longitudes: 0};
    const {gaps} = dest;
    for (let at = 0; at < gaps.length && gaps[at + 1]! <= reach.dropoff; at += 2) {
      this.places.addToMask(towards, gaps[at]!);
    }
    this.mark(origin, reach.pickup, towards);
    return this.takeMarked(dest, reach.dropoff, choose);
  }

  /** Every route that stops near a place and goes on from there. */
  leaving(origin: Neighbours, reach: number): number[] {
    this.mark(origin, reach, EVERYWHERE);
    return this.takeMarked(origin, reach, () => -1);
  }

  private mark({gaps}: Neighbours, maxGap: number, {latitudes, longitudes}: MapMask): void {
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

  private takeMarked({gaps}: Neighbours, maxGap: number, choose: RouteChoice): number[] {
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
