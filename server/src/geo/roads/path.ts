import {estimateTo} from './landmarks';
import {driveCost} from './network';
import {landmarks, network, sharedSearch} from './road-map';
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
export const priced = ({node, miles}: Access) => ({
  node,
  total: driveCost(miles, streetMinutes(miles)),
});

export function findPath(from: Access[], to: Access[]): Path | undefined {
  if (from.length === 0 || to.length === 0) return undefined;
  const goals = to.map(priced);
  const goalNodes = goals.map(({node}) => node);
  const estimate = estimateTo(landmarks(), goals);
  let best: {cost: number; entry: Access; exit: Access} | undefined;
  sharedSearch().run({
    weights: network().costs,
    starts: from.map(priced),
    estimate,
    visit(node, total, start) {
      if (best && total + estimate(node) >= best.cost) return 'stop';
      const goal = goalNodes.indexOf(node);
      if (goal === -1) return 'expand';
      const cost = total + goals[goal]!.total;
      if (!best || cost < best.cost) best = {cost, entry: from[start]!, exit: to[goal]!};
      return 'expand';
    },
  });
  return best && measure(best.entry, sharedSearch().arcsTo(best.exit.node), best.exit);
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
