import {Lists, withRoom} from './lists';
import {blockIn, ENTRY, LABEL, labelOf, ROUTES, type Area} from './route-entries';
import {bitOf, blockOf} from './route-numbers';

/** Which routes stop at each place. A route is one bit, so a search takes a block at a time. */
export class RoutesByStop {
  /** How many routes have ever been added. */
  addedCount = 0;
  private readonly entries = new Lists();
  /** By place: that count when a route was last added there. */
  private lastAdded: Int32Array = new Int32Array(0);

  /** Takes the onward headings from each stop. */
  add(routeNo: number, placeNos: number[], headings: number[]): void {
    this.addedCount++;
    placeNos.forEach((placeNo, stop) => {
      const entry = this.find(placeNo, routeNo) ?? this.open(placeNo, routeNo);
      const {words} = this.entries;
      words[entry + LABEL]! |= headings[stop]!;
      words[entry + ROUTES]! |= bitOf(routeNo);
      this.lastAdded = withRoom(this.lastAdded, placeNo);
      this.lastAdded[placeNo] = this.addedCount;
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

  at(placeNos: number[]): Area {
    return {entries: this.entries, lists: placeNos};
  }

  hasAddedSince(addedCount: number, placeNos: number[]): boolean {
    return placeNos.some(placeNo => this.lastAdded[placeNo]! > addedCount);
  }

  private find(placeNo: number, routeNo: number): number | undefined {
    const {entries} = this;
    const [start, block] = [entries.start(placeNo), blockOf(routeNo)];
    for (let entry = entries.end(placeNo) - ENTRY; entry >= start; entry -= ENTRY) {
      if (blockIn(entries.words[entry + LABEL]!) === block) return entry;
    }
    return undefined;
  }

  private open(placeNo: number, routeNo: number): number {
    const entry = this.entries.open(placeNo, this.entries.length(placeNo), ENTRY);
    this.entries.words.set([labelOf(blockOf(routeNo)), 0], entry);
    return entry;
  }
}
