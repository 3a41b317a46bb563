import {straightMiles, type Point} from '../../src/geo/roads/distance';
import type {RoadsFile} from '../../src/geo/roads/network';
import {encodePolyline, simplifyLine} from '../../src/geo/roads/polyline';
import type {Highway} from './highways';

const BEND_TOLERANCE_MILES = 0.06;
/** Ends that agree to this many decimal places, about 100 m, are one node. */
const NODE_DECIMALS = 3;

interface Edge extends Highway {
  from: string;
  to: string;
}

const nodeKey = ({lat, lng}: Point) =>
  `${lat.toFixed(NODE_DECIMALS)} ${lng.toFixed(NODE_DECIMALS)}`;

const lengthOf = (points: Point[]) =>
  points.slice(1).reduce((miles, point, step) => miles + straightMiles(points[step]!, point), 0);

/** The nodes of the largest connected part. The rest are islands and stray scraps of road. */
function mainland(edges: Edge[]): Set<string> {
  const neighbours = new Map<string, string[]>();
  for (const {from, to} of edges) {
    neighbours.set(from, [...(neighbours.get(from) ?? []), to]);
    neighbours.set(to, [...(neighbours.get(to) ?? []), from]);
  }
  let largest = new Set<string>();
  for (const seed of neighbours.keys()) {
    const part = new Set([seed]);
    for (const node of part) {
      for (const next of neighbours.get(node)!) part.add(next);
      neighbours.delete(node);
    }
    if (part.size > largest.size) largest = part;
  }
  return largest;
}

/** Keeps one edge between any two nodes, since a route would never take the slower. */
function quickestOnly(edges: Edge[]): Edge[] {
  const hours = ({points, mph}: Edge) => lengthOf(points) / mph;
  const byEnds = new Map<string, Edge>();
  for (const edge of edges) {
    const ends = [edge.from, edge.to].sort().join();
    const rival = byEnds.get(ends);
    if (!rival || hours(edge) < hours(rival)) byEnds.set(ends, edge);
  }
  return [...byEnds.values()];
}

export function buildGraph(
  pieces: Highway[],
  mphAt: (point: Point, openMph: number) => number,
): RoadsFile {
  const edges = pieces
    .map(piece => ({...piece, from: nodeKey(piece.points[0]!), to: nodeKey(piece.points.at(-1)!)}))
    .filter(({from, to}) => from !== to);
  const nodes = [...mainland(edges)];
  const numbers = new Map(nodes.map((key, node) => [key, node]));
  const kept = quickestOnly(edges)
    .filter(({from}) => numbers.has(from))
    .sort((a, b) => numbers.get(a.from)! - numbers.get(b.from)!);
  const roadNames = [...new Set(['', ...kept.map(({name}) => name)])];
  const roadNumbers = new Map(roadNames.map((name, road) => [name, road]));
  const lengths = kept.map(({points}) => Math.max(0.01, lengthOf(points)));
  const rounded = (value: number) => Number(value.toFixed(2));
  const positions = nodes.map(key => key.split(' ').map(Number));

  return {
    lats: positions.map(([lat]) => lat!),
    lngs: positions.map(([, lng]) => lng!),
    ends: kept.flatMap(({from, to}) => [numbers.get(from)!, numbers.get(to)!]),
    miles: lengths.map(rounded),
    minutes: kept.map(({points, mph}, edge) =>
      rounded((60 * lengths[edge]!) / mphAt(points[points.length >> 1]!, mph)),
    ),
    roads: kept.map(({name}) => roadNumbers.get(name)!),
    roadNames,
    bends: kept
      .map(
        ({points}) => `${encodePolyline(simplifyLine(points, BEND_TOLERANCE_MILES).slice(1, -1))} `,
      )
      .join(''),
  };
}
