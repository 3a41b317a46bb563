import {bucketsOf} from './buckets';
import type {Access} from './streets';

/** Place `p` owns the entries from `start[p]` up to `start[p + 1]`. */
export interface AccessFile {
  start: number[];
  nodes: number[];
  miles: number[];
}

export function packAccess(accessByPlace: Access[][]): AccessFile {
  const start = [0];
  for (const access of accessByPlace) start.push(start.at(-1)! + access.length);
  const entries = accessByPlace.flat();
  return {start, nodes: entries.map(({node}) => node), miles: entries.map(({miles}) => miles)};
}

/** How a list of places joins the highways, by position in the list and by node. */
export class AccessTable {
  private readonly start: Uint32Array;
  private readonly nodes: Uint32Array;
  private readonly miles: Float32Array;
  /** The same entries again, in order of node. */
  private readonly byNode: {start: Uint32Array; places: Uint32Array; miles: Float32Array};

  /** Only the first `indexedPlaces` places can be found by node. */
  constructor(file: AccessFile, nodeCount: number, indexedPlaces = file.start.length - 1) {
    this.start = new Uint32Array(file.start);
    this.nodes = new Uint32Array(file.nodes);
    this.miles = new Float32Array(file.miles);
    const owners = new Uint32Array(file.start[indexedPlaces]!);
    for (let place = 0; place < indexedPlaces; place++) {
      owners.fill(place, file.start[place], file.start[place + 1]);
    }
    const {start, items} = bucketsOf(this.nodes.subarray(0, owners.length), nodeCount);
    this.byNode = {
      start,
      places: items.map(entry => owners[entry]!),
      miles: new Float32Array(items.length).map((_, at) => this.miles[items[at]!]!),
    };
  }

  of(place: number): Access[] {
    const first = this.start[place]!;
    return Array.from(this.nodes.subarray(first, this.start[place + 1]), (node, offset) => ({
      node,
      miles: this.miles[first + offset]!,
    }));
  }

  /** The fewest miles to a place, given the miles to any node. */
  least(place: number, milesTo: (node: number) => number): number {
    let least = Infinity;
    for (let at = this.start[place]!; at < this.start[place + 1]!; at++) {
      least = Math.min(least, milesTo(this.nodes[at]!) + this.miles[at]!);
    }
    return least;
  }

  /** Visits those of `list`, the places that the table is about, that join at `node`. */
  eachAt<Item>(node: number, list: readonly Item[], visit: (item: Item, miles: number) => void) {
    const {start, places, miles} = this.byNode;
    for (let at = start[node]!; at < start[node + 1]!; at++) visit(list[places[at]!]!, miles[at]!);
  }
}
