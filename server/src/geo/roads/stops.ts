import type {Directory} from '../places/directory';
import {once} from '../loading/cache';
import type {Path} from './path';
import {network} from './road-map';
import {MAX_MINUTES_OFF_ROUTE, StopFinder, type Stop} from './stop-finder';
import {NO_ARC, GraphSearch} from './graph-search';
import {thinStops} from './thin-stops';

const MAX_DETOUR_MINUTES = 10;

const scratch = once(() => ({
  aside: new GraphSearch(network()),
  forwards: new GraphSearch(network()),
  backwards: new GraphSearch(network()),
  milesTo: new Float32Array(network().nodeCount),
}));

/** The places to stop at between a path's ends, in driving order. */
export function stopsAlong(path: Path, directory: Directory): Stop[] {
  return thinStops(withinDetour(path, directory), path, directory);
}

/**
 * A detour may leave the route at one step and rejoin it at a later one. So this marks the roads
 * beside the route, times them back from the destination, then times them from the origin.
 */
function withinDetour(path: Path, directory: Directory): Stop[] {
  const {aside, forwards, backwards, milesTo} = scratch();
  const {minutes: weights, miles: lengths, ends} = network();
  const longest = path.minutes + MAX_DETOUR_MINUTES;

  aside.run({
    weights,
    starts: path.steps.map(({node}) => ({node, total: 0})),
    visit: (_node, total) => (total > MAX_MINUTES_OFF_ROUTE ? 'stop' : 'expand'),
  });
  backwards.run({
    weights,
    starts: path.steps.map(({node, minutes}) => ({node, total: path.minutes - minutes})),
    within: aside,
    visit: () => 'expand',
  });

  const finder = new StopFinder(longest);
  forwards.run({
    weights,
    starts: path.steps.map(({node, minutes}) => ({node, total: minutes})),
    within: aside,
    visit(node, minutes, start, arc) {
      const minutesToGo = backwards.totalAt(node);
      if (minutes + minutesToGo > longest) return 'skip';
      const miles =
        arc === NO_ARC ? path.steps[start]!.miles : milesTo[ends[arc]!]! + lengths[arc >> 1]!;
      milesTo[node] = miles;
      finder.junction = {miles, minutes, minutesOffRoute: aside.totalAt(node), minutesToGo};
      directory.eachAt(node, finder.beside);
      directory.eachAround(node, finder.inside);
      return 'expand';
    },
  });
  return finder.stops();
}
