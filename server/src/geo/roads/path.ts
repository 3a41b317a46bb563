import {LRUCache} from 'lru-cache';
import {cached} from '../loading/cache';
import {CostsFrom} from './hierarchy';
import {driveCost} from './network';
import {hierarchy, network} from './road-map';
import {streetMinutes, type Access} from './streets';

export interface Progress {
  miles: number;
  minutes: number;
}

/** A drive from door to door. Its totals include the streets at both ends. */
export interface Path extends Progress {
  arcs: number[];
  /** The nodes passed, with the miles and minutes since the start. */
  steps: (Progress & {node: number})[];
}

/** A way onto the highways as the start or goal of a search. */
const priced = ({node, miles}: Access) => ({
  node,
  total: driveCost(miles, streetMinutes(miles)),
});

/** A drive's two ends, and one place between them. */
const recent = new LRUCache<string, CostsFrom>({max: 3});

/** The costs from a place with these ways onto the highways, good until three others are asked for. */
export function costsFrom(access: Access[]): CostsFrom {
  const key = access.map(({node, miles}) => `${node} ${miles}`).join();
  return cached(recent, key, () => {
    const spare = recent.size === recent.max ? recent.pop()! : new CostsFrom(hierarchy());
    return spare.moveTo(access.map(priced));
  });
}

export function findPath(from: Access[], to: Access[]): Path | undefined {
  if (from.length === 0 || to.length === 0) return undefined;
  const toGo = costsFrom(to);
  const costBy = (way: Access) => priced(way).total + toGo.at(way.node);
  const entry = from.reduce((best, way) => (costBy(way) < costBy(best) ? way : best));
  const arcs = bestArcs(entry.node, toGo);
  const last = arcs.length > 0 ? network().ends[arcs.at(-1)! ^ 1] : entry.node;
  return measure(
    entry,
    arcs,
    to.find(({node}) => node === last)!,
  );
}

/** The best way from a node towards a place, as far as its arcs are `allowed`. */
export function bestArcs(node: number, toGo: CostsFrom, allowed?: (arc: number) => boolean) {
  const {arcsFrom, heads, costs} = network();
  const arcs: number[] = [];
  let at = arcsFrom.start[node]!;
  while (at < arcsFrom.start[node + 1]!) {
    const arc = arcsFrom.items[at]!;
    const head = heads[at++]!;
    if (toGo.at(head) + costs[arc >> 1]! !== toGo.at(node) || allowed?.(arc) === false) continue;
    arcs.push(arc);
    node = head;
    at = arcsFrom.start[node]!;
  }
  return arcs;
}

function measure(entry: Access, arcs: number[], exit: Access): Path {
  const roads = network();
  let miles = entry.miles;
  let minutes = streetMinutes(miles);
  const steps = [{node: entry.node, miles, minutes}];
  for (const arc of arcs) {
    miles += roads.miles[arc >> 1]!;
    minutes += roads.minutes[arc >> 1]!;
    steps.push({node: roads.ends[arc ^ 1]!, miles, minutes});
  }
  return {arcs, steps, miles: miles + exit.miles, minutes: minutes + streetMinutes(exit.miles)};
}
