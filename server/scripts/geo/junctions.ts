import {boxAround, eastWestScale, straightMiles, type Point} from '../../src/geo/roads/distance';
import {SegmentIndex, type Segment} from '../../src/geo/roads/segments';
import {ACCESS_SPREAD_MILES, MAX_ACCESS_MILES} from '../../src/geo/roads/streets';
import type {Highway} from './highways';

/** The source leaves gaps up to about this wide where roads really meet. */
const LOOSE_END_MILES = 0.35;
const LINK_MPH = 35;
/** A place gets a node on each of this many roads near it. */
const ROADS_PER_PLACE = 3;
/** A node this near the ideal spot serves as well as a new one. */
const SPARE_NODE_MILES = 0.4;

/** A position on a line: 2.5 is halfway between its points 2 and 3. */
type Position = number;

function pointOn(points: Point[], position: Position): Point {
  const step = Math.min(Math.floor(position), points.length - 2);
  const from = points[step]!;
  const to = points[step + 1]!;
  const along = position - step;
  return {lat: from.lat + (to.lat - from.lat) * along, lng: from.lng + (to.lng - from.lng) * along};
}

function nearestOn({from, to, step}: Segment, point: Point): Position {
  const scale = eastWestScale(point) ** 2;
  const east = to.lng - from.lng;
  const north = to.lat - from.lat;
  const along =
    ((point.lng - from.lng) * east * scale + (point.lat - from.lat) * north) /
    (east * east * scale + north * north);
  return step + Math.max(0, Math.min(1, along || 0));
}

/** Cuts highways into pieces that end wherever they meet each other or pass a place. */
export function cutAtJunctions(highways: Highway[], places: Point[]): Highway[] {
  const index = new SegmentIndex(highways.length, line => highways[line]!.points);
  const cuts = highways.map(({points}) => new Set<Position>([0, points.length - 1]));

  /** The nearest spot on each line within `radius`, nearest first. */
  function spotsNear(point: Point, radius: number) {
    const spots = index.inBox(boxAround(point, radius)).map(segment => {
      const position = nearestOn(segment, point);
      const at = pointOn(highways[segment.line]!.points, position);
      return {line: segment.line, position, at, miles: straightMiles(point, at)};
    });
    const seen = new Set<number>();
    return spots
      .sort((a, b) => a.miles - b.miles)
      .filter(({line, miles}) => miles <= radius && !seen.has(line) && seen.add(line));
  }

  for (const {line, step, from, to} of index) {
    for (const {segment, along, alongSegment} of index.crossings(from, to)) {
      if (segment.line <= line) continue;
      cuts[line]!.add(step + along);
      cuts[segment.line]!.add(segment.step + alongSegment);
    }
  }

  const links: Highway[] = [];
  highways.forEach(({points}, line) => {
    for (const end of [points[0]!, points.at(-1)!]) {
      for (const spot of spotsNear(end, LOOSE_END_MILES)) {
        if (spot.line === line) continue;
        cuts[spot.line]!.add(spot.position);
        links.push({name: '', mph: LINK_MPH, points: [end, spot.at]});
      }
    }
  });

  for (const place of places) {
    const nearest = (spotsNear(place, 2)[0] ?? spotsNear(place, MAX_ACCESS_MILES)[0])?.miles;
    if (nearest === undefined) continue;
    for (const spot of spotsNear(place, nearest + ACCESS_SPREAD_MILES).slice(0, ROADS_PER_PLACE)) {
      const {points} = highways[spot.line]!;
      const served = [...cuts[spot.line]!].some(
        cut => straightMiles(pointOn(points, cut), place) <= spot.miles + SPARE_NODE_MILES,
      );
      if (!served) cuts[spot.line]!.add(spot.position);
    }
  }

  return [...highways.flatMap((highway, line) => piecesOf(highway, cuts[line]!)), ...links];
}

function piecesOf(highway: Highway, cuts: Set<Position>): Highway[] {
  const {points} = highway;
  const positions = [...cuts].sort((a, b) => a - b);
  return positions.slice(1).map((end, piece) => {
    const start = positions[piece]!;
    const between = points.slice(Math.floor(start) + 1, Math.ceil(end));
    return {...highway, points: [pointOn(points, start), ...between, pointOn(points, end)]};
  });
}
