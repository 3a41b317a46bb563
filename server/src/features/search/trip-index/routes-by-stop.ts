import {ANY_HEADING, HEADING_BITS} from './headings';
import {Lists} from './lists';
import {bitOf, BLOCK, blockOf, type RouteChoice} from './route-numbers';

// An entry holds one block's routes that stop at a place. Its label is the block's number, above
// the headings in which those routes go on.
const [LABEL, ROUTES, ENTRY] = [0, 1, 2];

// By block: the routes that leave the origin, and those that a list has or leaves out. Each has
// room for any label's block, and takes memory only where it is written.
const marks = new Int32Array(2 ** (31 - HEADING_BITS));
const listed = new Int32Array(marks.length);

/** Which routes stop at each place. A route is one bit, so a search takes a block at a time. */
export class RoutesByStop {
  private readonly entries = new Lists();
  private blockCount = 0;

  /** Takes the onward headings from each stop. */
  add(routeNo: number, placeNos: number[], headings: number[]): void {
    this.blockCount = Math.max(this.blockCount, blockOf(routeNo) + 1);
    placeNos.forEach((placeNo, stop) => {
      const entry = this.find(placeNo, routeNo) ?? this.open(placeNo, routeNo);
      const {words} = this.entries;
      words[entry + LABEL]! |= headings[stop]!;
      words[entry + ROUTES]! |= bitOf(routeNo);
    });
  }

  /** An entry keeps the headings of routes that have gone, which can only add candidates. */
  drop(routeNo: number, placeNos: Iterable<number>): void {
    const {entries} = this;
    for (const placeNo of new Set(placeNos)) {
      const entry = this.find(placeNo, routeNo)!;
      const others = (entries.words[entry + ROUTES]! &= ~bitOf(routeNo));
      if (others === 0) entries.remove(placeNo, entry - entries.start(placeNo), ENTRY);
    }
  }

  /** Lays the places' entries out in this order, so that those read together lie together. */
  arrange(placeNos: number[]): void {
    this.entries.arrange(placeNos);
  }

  /** An empty list of routes to add to, one list at a time. No route joins it twice. */
  startList(leftOut: number[]): number[] {
    listed.fill(0, 0, this.blockCount);
    for (const no of leftOut) listed[blockOf(no)]! |= bitOf(no);
    return [];
  }

  /** Adds every chosen route that goes from one of `from` to one of `to` on such a heading, and a few others. */
  addBetween(list: number[], from: number[], to: number[], headings: number, choose: RouteChoice) {
    if (from.length === 0 || to.length === 0) return;
    this.mark(from, headings);
    this.addMarked(list, to, choose);
  }

  /** Adds every route that stops at one of these places and goes on from there. */
  addLeaving(list: number[], from: number[]): void {
    this.addBetween(list, from, from, ANY_HEADING, () => -1);
  }

  private mark(placeNos: number[], headings: number): void {
    const {entries} = this;
    const {words} = entries;
    marks.fill(0, 0, this.blockCount);
    entries.prefetch(placeNos);
    for (const placeNo of placeNos) {
      const start = entries.start(placeNo);
      const end = start + entries.length(placeNo);
      for (let entry = start; entry < end; entry += ENTRY) {
        const label = words[entry + LABEL]!;
        // All ones if any heading is shared. A branch here would be guessed wrong too often.
        const isOnward = -(label & headings) >> 31;
        marks[label >> HEADING_BITS]! |= words[entry + ROUTES]! & isOnward;
      }
    }
  }

  private addMarked(list: number[], placeNos: number[], choose: RouteChoice): void {
    const {entries} = this;
    const {words} = entries;
    entries.prefetch(placeNos);
    for (const placeNo of placeNos) {
      const start = entries.start(placeNo);
      const end = start + entries.length(placeNo);
      for (let entry = start; entry < end; entry += ENTRY) {
        const block = words[entry + LABEL]! >> HEADING_BITS;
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
      if (entries.words[entry + LABEL]! >> HEADING_BITS === block) return entry;
    }
    return undefined;
  }

  private open(placeNo: number, routeNo: number): number {
    const entry = this.entries.open(placeNo, this.entries.length(placeNo), ENTRY);
    this.entries.words.set([blockOf(routeNo) << HEADING_BITS, 0], entry);
    return entry;
  }
}
