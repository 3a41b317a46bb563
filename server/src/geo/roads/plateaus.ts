import {boxAround, type Point} from './distance';
import type {CostsFrom} from './hierarchy';
import {driveCost} from './network';
import {bestArcs, costsFrom} from './path';
import {hierarchy, network} from './road-map';
import type {Access} from './streets';

interface End extends Point {
  access: Access[];
}

/** The nodes of a plateau all give the drive one cost, so a sample of nodes shows where they are. */
interface Sighting {
  node: number;
  cost: number;
  /** The least and the most that its sampled nodes cost from the origin. */
  nearest: number;
  farthest: number;
}

/** The most important nodes that a drive could pass. Any plateau worth having holds several. */
const SAMPLED_NODES = 1000;
/** No road is quicker than 70 miles an hour. */
const LEAST_COST_PER_MILE = driveCost(1, 60 / 70);
/** How much of a plateau's length makes up for its extra cost. */
const LENGTH_CREDIT = 0.4;

/**
 * A plateau is a stretch of road that is both the best way from the origin and the best way to the
 * destination. A long one is a road that drivers really choose, where a short one is a detour round
 * a block. This gives the arcs of each, in driving order and the most promising first.
 */
export function* findPlateaus(
  origin: End,
  dest: End,
  {maxCost, minLength}: {maxCost: number; minLength: number},
): Generator<number[]> {
  const lengthOf = ({nearest, farthest}: Sighting) => farthest - nearest;
  const drawbackOf = (seen: Sighting) => seen.cost - LENGTH_CREDIT * lengthOf(seen);
  const sightings = sightPlateaus(origin, dest, maxCost)
    .filter(seen => lengthOf(seen) >= minLength / 2)
    .sort((a, b) => drawbackOf(a) - drawbackOf(b));

  for (const {node} of sightings) {
    const [fromOrigin, toDest] = [costsFrom(origin.access), costsFrom(dest.access)];
    const behind = follow(node, toDest, fromOrigin).map(arc => arc ^ 1);
    const arcs = [...behind.reverse(), ...follow(node, fromOrigin, toDest)];
    if (arcs.reduce((sum, arc) => sum + network().costs[arc >> 1]!, 0) >= minLength) yield arcs;
  }
}

function sightPlateaus(origin: End, dest: End, maxCost: number): Sighting[] {
  const [roads, {nodes}] = [network(), hierarchy()];
  const [fromOrigin, toDest] = [costsFrom(origin.access), costsFrom(dest.access)];
  const middle = {lat: (origin.lat + dest.lat) / 2, lng: (origin.lng + dest.lng) / 2};
  const box = boxAround(middle, maxCost / LEAST_COST_PER_MILE / 2);
  const byCost = new Map<number, Sighting>();
  for (let rank = 0, sampled = 0; rank < nodes.length && sampled < SAMPLED_NODES; rank++) {
    const node = nodes[rank]!;
    if (!roads.isInside(node, box)) continue;
    const soFar = fromOrigin.at(node);
    const cost = soFar + toDest.at(node);
    if (cost > maxCost) continue;
    sampled++;
    const seen = byCost.get(cost);
    if (seen) {
      seen.nearest = Math.min(seen.nearest, soFar);
      seen.farthest = Math.max(seen.farthest, soFar);
    } else byCost.set(cost, {node, cost, nearest: soFar, farthest: soFar});
  }
  return [...byCost.values()];
}

/** The arcs from a node for as long as they are the best way both from one end and to the other. */
function follow(node: number, from: CostsFrom, to: CostsFrom): number[] {
  const {ends, costs} = network();
  return bestArcs(
    node,
    to,
    arc => from.at(ends[arc]!) + costs[arc >> 1]! === from.at(ends[arc ^ 1]!),
  );
}
