import {Lists, withRoom} from './lists';
import {bitOf, BLOCK, blockOf, type RouteChoice} from './route-numbers';
import {EVERYWHERE, type MapMask, type StopPlaces} from './stop-places';

// An entry holds one block's routes that stop at a place, and a mask of where they go on to.
const [BLOCK_NO, ROUTES, LATITUDES, LONGITUDES, ENTRY] = [0, 1, 2, 3, 4];

/** Which routes stop at each place. A route is one bit, so a search takes a block at a time. */
export class RoutesByStop {
  private readonly entries = new Lists();
  /** By block: the routes that leave the origin, and those that a list has or leaves out. */
  private marks: Int32Array = new Int32Array(0);
  private listed: Int32Array = new Int32Array(0);

  constructor(private readonly places: StopPlaces) {}

  add(routeNo: number, placeNos: number[]): void {
    this.marks = withRoom(this.marks, blockOf(routeNo));
    this.listed = withRoom(this.listed, blockOf(routeNo));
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

  /** Puts neighbouring places' entries side by side, since a search reads them together. */
  arrange(): void {
    this.entries.arrange(this.places.inMapOrder());
  }

  /** An empty list of routes to add to, one list at a time. No route joins it twice. */
  startList(leftOut: number[]): number[] {
    this.listed.fill(0);
    for (const no of leftOut) this.listed[blockOf(no)]! |= bitOf(no);
    return [];
  }

  /** Adds every chosen route that stops at one of `from` and later at one of `to`, and a few others. */
  addBetween(list: number[], from: number[], to: number[], choose: RouteChoice): void {
    if (from.length === 0 || to.length === 0) return;
    const towards = {latitudes: 0, longitudes: 0};
    for (const placeNo of to) this.places.addToMask(towards, placeNo);
    this.mark(from, towards);
    this.addMarked(list, to, choose);
  }

  /** Adds every route that stops at one of these places and goes on from there. */
  addLeaving(list: number[], from: number[]): void {
    this.mark(from, EVERYWHERE);
    this.addMarked(list, from, () => -1);
  }

  private mark(placeNos: number[], {latitudes, longitudes}: MapMask): void {
    const {entries, marks} = this;
    const {words} = entries;
    marks.fill(0);
    for (const placeNo of placeNos) {
      const start = entries.start(placeNo);
      const end = start + entries.length(placeNo);
      for (let entry = start; entry < end; entry += ENTRY) {
        const north = words[entry + LATITUDES]! & latitudes;
        const east = words[entry + LONGITUDES]! & longitudes;
        // All ones if both have a bit. A branch here would be guessed wrong too often.
        const isOnward = ((north | -north) & (east | -east)) >> 31;
        marks[words[entry + BLOCK_NO]!]! |= words[entry + ROUTES]! & isOnward;
      }
    }
  }

  private addMarked(list: number[], placeNos: number[], choose: RouteChoice): void {
    const {entries, marks, listed} = this;
    const {words} = entries;
    for (const placeNo of placeNos) {
      const start = entries.start(placeNo);
      const end = start + entries.length(placeNo);
      for (let entry = start; entry < end; entry += ENTRY) {
        const block = words[entry + BLOCK_NO]!;
        let found = marks[block]! & words[entry + ROUTES]!;
        if (found === 0) continue;
        const wanted = choose(block) & ~listed[block]!;
        marks[block]! &= wanted & ~found;
        listed[block]! |= found &= wanted;
        for (; found !== 0; found &= found - 1)
          list.push(block * BLOCK + 31 - Math.clz32(found & -found));
      }
    }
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
