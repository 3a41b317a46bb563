import {once} from '../loading/cache';
import {estimateTo} from './landmarks';
import {priced} from './path';
import {landmarks, network} from './road-map';
import type {Access} from './streets';
import {NO_ARC, GraphSearch} from './graph-search';

/**
 * A stretch of road that is both the best way from the origin and the best way to the destination.
 * A long one is a road that drivers really choose, where a short one is a detour round a block.
 */
export interface Plateau {
  /** In driving order. */
  arcs: number[];
  minutes: number;
  /** The cost of the whole drive that takes it. */
  cost: number;
}

const scratch = once(() => ({
  forwards: new GraphSearch(network()),
  backwards: new GraphSearch(network()),
  firstNodes: new Int32Array(network().nodeCount),
  minutesAlong: new Float32Array(network().nodeCount),
}));

/** The plateaus of at least `minMinutes` on drives that cost at most `maxCost`. */
export function findPlateaus(
  from: Access[],
  to: Access[],
  {maxCost, minMinutes}: {maxCost: number; minMinutes: number},
): Plateau[] {
  const {forwards, backwards, firstNodes, minutesAlong} = scratch();
  const {costs: weights, minutes, ends} = network();

  const fromOrigin = estimateTo(landmarks(), from.map(priced));
  backwards.run({
    weights,
    starts: to.map(priced),
    visit: (node, total) => (total + fromOrigin(node) > maxCost ? 'skip' : 'expand'),
  });

  const lastNodes = new Map<number, number>();
  forwards.run({
    weights,
    starts: from.map(priced),
    within: backwards,
    visit(node, total, _start, arc) {
      if (total + backwards.totalAt(node) > maxCost) return 'skip';
      const previous = ends[arc]!;
      const continues = arc !== NO_ARC && backwards.arcTo(previous) === (arc ^ 1);
      firstNodes[node] = continues ? firstNodes[previous]! : node;
      minutesAlong[node] = continues ? minutesAlong[previous]! + minutes[arc >> 1]! : 0;
      if (minutesAlong[node]! >= minMinutes) lastNodes.set(firstNodes[node]!, node);
      return 'expand';
    },
  });

  return [...lastNodes].map(([first, last]) => {
    const arcs = forwards.arcsTo(last);
    return {
      arcs: arcs.slice(arcs.findIndex(arc => ends[arc] === first)),
      minutes: minutesAlong[last]!,
      cost: forwards.totalAt(last) + backwards.totalAt(last),
    };
  });
}
