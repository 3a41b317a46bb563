import FlatQueue from 'flatqueue';
import type {RoadNetwork} from './network';

/** The arc by which a search arrives at one of its starts. */
export const NO_ARC = -1;

export interface SearchRules {
  /** Each edge's price: its miles or minutes. */
  weights: Float32Array;
  starts: {node: number; total: number}[];
  /** Keeps to the nodes that this other search last visited. */
  within?: GraphSearch;
  /** Called once for each node, cheapest first. A skipped node's neighbours are not explored. */
  visit: (node: number, total: number, start: number, arc: number) => 'expand' | 'skip' | 'stop';
}

/**
 * Dijkstra's algorithm. The arrays are reused, so that a search costs only what it explores and its
 * results last until the next one.
 */
export class GraphSearch {
  private readonly totals: Float64Array;
  private readonly arrivedBy: Int32Array;
  private readonly startOf: Int32Array;
  /** `round` once a node is reached and `round + 1` once visited; anything less is stale. */
  private readonly marks: Float64Array;
  private round = 0;
  private readonly queue = new FlatQueue<number>();

  constructor(private readonly network: RoadNetwork) {
    this.totals = new Float64Array(network.nodeCount);
    this.arrivedBy = new Int32Array(network.nodeCount);
    this.startOf = new Int32Array(network.nodeCount);
    this.marks = new Float64Array(network.nodeCount);
  }

  run({weights, starts, within, visit}: SearchRules): void {
    const {totals, arrivedBy, startOf, marks, queue} = this;
    const {heads, arcsFrom} = this.network;
    const reached = (this.round += 2);
    const visited = reached + 1;
    const offer = (node: number, total: number, arc: number, start: number) => {
      if (marks[node] === reached && totals[node]! <= total) return;
      marks[node] = reached;
      totals[node] = total;
      arrivedBy[node] = arc;
      startOf[node] = start;
      queue.push(node, total);
    };

    queue.clear();
    starts.forEach(({node, total}, start) => offer(node, total, NO_ARC, start));
    while (queue.length > 0) {
      const node = queue.pop()!;
      if (marks[node] === visited) continue;
      marks[node] = visited;
      const total = totals[node]!;
      const start = startOf[node]!;
      const next = visit(node, total, start, arrivedBy[node]!);
      if (next === 'stop') return;
      if (next === 'skip') continue;
      for (let at = arcsFrom.start[node]!, end = arcsFrom.start[node + 1]!; at < end; at++) {
        const head = heads[at]!;
        if (marks[head] === visited || within?.totalAt(head) === Infinity) continue;
        const arc = arcsFrom.items[at]!;
        offer(head, total + weights[arc >> 1]!, arc, start);
      }
    }
  }

  /** The total at a node that the last search visited, or Infinity. */
  totalAt(node: number): number {
    return this.marks[node] === this.round + 1 ? this.totals[node]! : Infinity;
  }
}
