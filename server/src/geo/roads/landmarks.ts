import type {Point} from './distance';
import type {RoadNetwork} from './network';
import type {Streets} from './streets';
import {GraphSearch} from './graph-search';

/** Round the rim of the country, so that one lies roughly behind or beyond any trip. */
const RIM: Point[] = [
  {lat: 46.9, lng: -68.0},
  {lat: 35.3, lng: -75.6},
  {lat: 25.4, lng: -80.5},
  {lat: 25.9, lng: -97.5},
  {lat: 32.6, lng: -117.1},
  {lat: 48.9, lng: -122.7},
  {lat: 48.9, lng: -97.2},
  {lat: 46.5, lng: -84.4},
];

/** Tenths, which keep a coast-to-coast cost within 16 bits. */
const UNITS_PER_COST = 10;

/** Every node's cost from each landmark, rounded down: `RIM.length` numbers a node. */
export function measureLandmarks(network: RoadNetwork, streets: Streets): Uint16Array {
  const costs = new Uint16Array(network.nodeCount * RIM.length);
  const search = new GraphSearch(network);
  RIM.forEach((point, landmark) =>
    search.run({
      weights: network.costs,
      starts: [{node: streets.nearestAccess(point).node, total: 0}],
      visit(node, total) {
        costs[node * RIM.length + landmark] = total * UNITS_PER_COST;
        return 'expand';
      },
    }),
  );
  return costs;
}

/** A floor on the cost from any node to a goal, by the triangle inequality over each landmark. */
export function estimateTo(costs: Uint16Array, goals: {node: number; total: number}[]) {
  const bound = (pick: (...values: number[]) => number, sign: number) =>
    Float64Array.from(RIM, (_, landmark) =>
      pick(
        ...goals.map(
          ({node, total}) => costs[node * RIM.length + landmark]! + sign * total * UNITS_PER_COST,
        ),
      ),
    );
  const beyond = bound(Math.min, 1);
  const behind = bound(Math.max, -1);
  return (node: number): number => {
    let floor = 0;
    for (let landmark = 0; landmark < RIM.length; landmark++) {
      const cost = costs[node * RIM.length + landmark]!;
      // Comparing is much quicker here than Math.max, which must look out for NaN and -0.
      const ahead = beyond[landmark]! - cost;
      const back = cost - behind[landmark]!;
      if (ahead > floor) floor = ahead;
      if (back > floor) floor = back;
    }
    return floor / UNITS_PER_COST;
  };
}
