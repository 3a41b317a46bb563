import FlatQueue from 'flatqueue';
import type {HierarchyFile} from '../../src/geo/roads/hierarchy';
import type {RoadNetwork} from '../../src/geo/roads/network';

/** A search for a way round a node gives up here. That can only add a needless shortcut. */
const MAX_SEARCHED_NODES = 400;

/** Each node's neighbours, with the cost to each. */
type Links = Map<number, number>[];

/** The costs from `start` to what lies within `limit` of it, without passing `avoided`. */
function costsAround(links: Links, start: number, avoided: number, limit: number) {
  const totals = new Map([[start, 0]]);
  const queue = new FlatQueue<number>();
  queue.push(start, 0);
  for (let searched = 0; queue.length > 0 && searched < MAX_SEARCHED_NODES; searched++) {
    const node = queue.pop()!;
    for (const [next, cost] of links[node]!) {
      const total = totals.get(node)! + cost;
      if (next === avoided || total > limit || total >= (totals.get(next) ?? Infinity)) continue;
      totals.set(next, total);
      queue.push(next, total);
    }
  }
  return totals;
}

/** The links that must replace a node for no best way to be lost with it. */
function shortcutsRound(links: Links, node: number) {
  const neighbours = [...links[node]!].sort((a, b) => a[1] - b[1]);
  return neighbours.flatMap(([from, toNode], at) => {
    const cheaper = neighbours.slice(0, at);
    const others = costsAround(links, from, node, toNode + (cheaper.at(-1)?.[1] ?? -toNode));
    return cheaper
      .map(([to, fromNode]) => ({from, to, cost: toNode + fromNode}))
      .filter(({to, cost}) => cost < (others.get(to) ?? Infinity));
  });
}

/** Takes the nodes out one by one, first those that need the fewest shortcuts. */
export function buildHierarchy({nodeCount, ends, costs}: RoadNetwork): HierarchyFile {
  const links: Links = Array.from({length: nodeCount}, () => new Map());
  ends.forEach((node, arc) => links[node]!.set(ends[arc ^ 1]!, costs[arc >> 1]!));
  // Counting the layers beneath a node spreads the work evenly, which keeps climbs short.
  const layers = new Uint16Array(nodeCount);
  const importanceOf = (node: number, shortcuts: unknown[]) =>
    layers[node]! + (4 * shortcuts.length) / Math.max(1, links[node]!.size);

  const queue = new FlatQueue<number>();
  links.forEach((_, node) => queue.push(node, importanceOf(node, shortcutsRound(links, node))));
  while (queue.length > 0) {
    const node = queue.pop()!;
    const shortcuts = shortcutsRound(links, node);
    const importance = importanceOf(node, shortcuts);
    if (importance > (queue.peekValue() ?? Infinity)) {
      queue.push(node, importance);
      continue;
    }
    for (const {from, to, cost} of shortcuts) {
      links[from]!.set(to, cost);
      links[to]!.set(from, cost);
    }
    for (const neighbour of links[node]!.keys()) {
      links[neighbour]!.delete(node);
      layers[neighbour] = Math.max(layers[neighbour]!, layers[node]! + 1);
    }
  }

  // A node keeps the links that it had when taken out, and they all lead to higher layers.
  const nodes = [...links.keys()].sort((a, b) => layers[b]! - layers[a]!);
  const ranks = new Map(nodes.map((node, rank) => [node, rank]));
  const ranked = nodes.flatMap(node => [...links[node]!]);
  return {
    nodes,
    linkCounts: nodes.map(node => links[node]!.size),
    uppers: ranked.map(([upper]) => ranks.get(upper)!),
    costs: ranked.map(([, cost]) => cost),
  };
}
