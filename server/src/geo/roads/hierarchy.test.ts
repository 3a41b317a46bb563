import fc from 'fast-check';
import {expect, it} from 'vitest';
import {GraphSearch} from './graph-search';
import {CostsFrom} from './hierarchy';
import {bestArcs} from './path';
import {hierarchy, network} from './road-map';

it('gives the costs that a plain search of the roads finds, and ways that cost that much', () => {
  const {nodeCount, costs, ends} = network();
  const [plain, quick] = [new GraphSearch(network()), new CostsFrom(hierarchy())];
  const anyNode = fc.noBias(fc.nat(nodeCount - 1));
  const entries = fc.array(fc.record({node: anyNode, total: fc.nat(20_000)}), {
    minLength: 1,
    maxLength: 3,
  });
  fc.assert(
    fc.property(entries, anyNode, (starts, node) => {
      plain.run({weights: new Float32Array(costs), starts, visit: () => 'expand'});
      quick.moveTo(starts);
      const arcs = bestArcs(node, quick);
      const last = arcs.length > 0 ? ends[arcs.at(-1) ^ 1] : node;
      const driven = arcs.reduce((sum, arc) => sum + costs[arc >> 1], 0);
      expect(starts).toContainEqual({node: last, total: plain.totalAt(node) - driven});
      expect(hierarchy().nodes.filter(each => quick.at(each) !== plain.totalAt(each))).toHaveLength(
        0,
      );
    }),
    {seed: 8, numRuns: 8},
  );
});
