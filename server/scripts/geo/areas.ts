import type {Listing} from '../../src/geo/places/listing';
import type {RoadNetwork} from '../../src/geo/roads/network';
import {PointIndex} from '../../src/geo/roads/point-index';
import type {Access} from '../../src/geo/roads/streets';
import {NO_ARC, GraphSearch} from '../../src/geo/roads/graph-search';

/**
 * The highway nodes inside each town, besides those it joins directly, with their road miles from
 * its centre. A town ends at its state line, which the nearest town to each node stands in for.
 */
export function cityAreas(towns: Listing[], access: Access[][], network: RoadNetwork): Access[][] {
  const search = new GraphSearch(network);
  const index = new PointIndex(towns.length, at => towns[at]!.place);
  const stateAt = (node: number) => towns[index.nearest(network.nodeAt(node)).at]!.place.state;

  return towns.map(({place, milesToEdge}, at) => {
    const inside: Access[] = [];
    search.run({
      weights: network.miles,
      starts: access[at]!.map(({node, miles}) => ({node, total: miles})),
      visit(node, total, _start, arc) {
        if (total > milesToEdge) return 'stop';
        if (arc !== NO_ARC && stateAt(node) === place.state) {
          inside.push({node, miles: Math.round(total * 100) / 100});
        }
        return 'expand';
      },
    });
    return inside;
  });
}
