import FlatQueue from 'flatqueue';

/**
 * A contraction hierarchy. Nodes are ranked from the most important, at 0, and each has links to
 * some of those above it. Every best way has an equal that climbs by links and then descends.
 */
export interface HierarchyFile {
  /** By rank. */
  nodes: number[];
  linkCounts: number[];
  /** By link: the rank that it climbs to, and its cost. */
  uppers: number[];
  costs: number[];
}

export class Hierarchy {
  readonly nodes: Uint32Array;
  readonly ranks: Uint32Array;
  /** Rank `r` owns the links from `start[r]` up to `start[r + 1]`. */
  readonly start: Uint32Array;
  readonly uppers: Uint32Array;
  readonly costs: Int32Array;

  constructor(file: HierarchyFile) {
    this.nodes = new Uint32Array(file.nodes);
    this.ranks = new Uint32Array(this.nodes.length);
    this.start = new Uint32Array(this.nodes.length + 1);
    this.nodes.forEach((node, rank) => {
      this.ranks[node] = rank;
      this.start[rank + 1] = this.start[rank]! + file.linkCounts[rank]!;
    });
    this.uppers = new Uint32Array(file.uppers);
    this.costs = new Int32Array(file.costs);
  }
}

/** More than any drive costs, and small enough that two of it add up within 32 bits. */
const UNREACHED = 2 ** 29;

/** The exact cost between one place and any node. Its arrays are reused for the next place. */
export class CostsFrom {
  /** By rank. */
  private readonly totals: Int32Array;
  private readonly isFinal: Uint8Array;
  private readonly queue = new FlatQueue<number>();

  constructor(private readonly hierarchy: Hierarchy) {
    this.totals = new Int32Array(hierarchy.nodes.length);
    this.isFinal = new Uint8Array(hierarchy.nodes.length);
  }

  /** Climbs from a place's ways onto the highways. Nodes descend from there when asked for. */
  moveTo(entries: {node: number; total: number}[]): this {
    const {totals, queue} = this;
    const {ranks, start, uppers, costs} = this.hierarchy;
    totals.fill(UNREACHED);
    this.isFinal.fill(0);
    const offer = (rank: number, total: number) => {
      if (totals[rank] === UNREACHED) queue.push(rank, -rank);
      if (total < totals[rank]!) totals[rank] = total;
    };
    for (const {node, total} of entries) offer(ranks[node]!, total);
    while (queue.length > 0) {
      const rank = queue.pop()!;
      for (let link = start[rank]!; link < start[rank + 1]!; link++) {
        offer(uppers[link]!, totals[rank]! + costs[link]!);
      }
    }
    return this;
  }

  at(node: number): number {
    const rank = this.hierarchy.ranks[node]!;
    return this.isFinal[rank] ? this.totals[rank]! : this.descendTo(rank);
  }

  private descendTo(rank: number): number {
    const {totals, isFinal} = this;
    const {start, uppers, costs} = this.hierarchy;
    let least = totals[rank]!;
    for (let link = start[rank]!, end = start[rank + 1]!; link < end; link++) {
      const upper = uppers[link]!;
      const above = isFinal[upper] ? totals[upper]! : this.descendTo(upper);
      least = Math.min(least, above + costs[link]!);
    }
    isFinal[rank] = 1;
    return (totals[rank] = least);
  }
}
