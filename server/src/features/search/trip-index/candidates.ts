import {blockIn, ENTRY, LABEL, ROUTES, wordsByBlock, type Area} from './route-entries';
import {bitOf, BLOCK, blockOf, type RouteChoice} from './route-numbers';

// The routes that leave the origin, and those that the list has or leaves out.
const [leaving, listed] = [wordsByBlock(), wordsByBlock()];

/** A list of routes to try the rule on. None joins it twice. Only the latest list can be added to. */
export class Candidates {
  readonly routeNos: number[] = [];

  constructor(
    private readonly blockCount: number,
    leftOut: number[],
  ) {
    listed.fill(0, 0, blockCount);
    for (const no of leftOut) listed[blockOf(no)]! |= bitOf(no);
  }

  /** Adds every chosen route that goes from one area to the other on such a heading, and a few others. */
  addBetween(from: Area, to: Area, headings: number, choose: RouteChoice): void {
    if (from.lists.length === 0 || to.lists.length === 0) return;
    leaving.fill(0, 0, this.blockCount);
    markLeaving(from, headings);
    addArriving(this.routeNos, to, choose);
  }
}

function markLeaving({entries, lists}: Area, headings: number): void {
  const {words} = entries;
  entries.prefetch(lists);
  for (const list of lists) {
    for (let entry = entries.start(list), end = entries.end(list); entry < end; entry += ENTRY) {
      const label = words[entry + LABEL]!;
      // All ones if any heading is shared. A branch here would be guessed wrong too often.
      const isOnward = -(label & headings) >> 31;
      leaving[blockIn(label)]! |= words[entry + ROUTES]! & isOnward;
    }
  }
}

function addArriving(routeNos: number[], {entries, lists}: Area, choose: RouteChoice): void {
  const {words} = entries;
  entries.prefetch(lists);
  for (const list of lists) {
    for (let entry = entries.start(list), end = entries.end(list); entry < end; entry += ENTRY) {
      const block = blockIn(words[entry + LABEL]!);
      let found = leaving[block]! & words[entry + ROUTES]!;
      if (found === 0) continue;
      const wanted = choose(block) & ~listed[block]!;
      leaving[block]! &= wanted & ~found;
      listed[block]! |= found &= wanted;
      for (; found !== 0; found &= found - 1)
        routeNos.push(block * BLOCK + 31 - Math.clz32(found & -found));
    }
  }
}
