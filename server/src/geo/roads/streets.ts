import {eastWestScale, straightMiles, type Point} from './distance';
import {isCutOff} from './islands';
import {PointIndex, type Neighbour} from './point-index';
import type {Waters} from './waters';

/** A drive over unmapped streets between a place and a node of the highway network. */
export interface Access {
  node: number;
  miles: number;
}

type Located = Point & {state?: string};

/** Street miles for each straight-line mile. */
const WINDING = 1.25;
/** Places this close need no highway to reach each other. */
const NEIGHBOURHOOD_MILES = 8;
/** A place farther than this from any highway has no road. */
export const MAX_ACCESS_MILES = 25;
/** How much farther than the nearest way onto the highways another may be. */
export const ACCESS_SPREAD_MILES = 3;
/** A seaside place that coarse shores cut off still joins a highway this near. */
const CAUSEWAY_MILES = 8;
/** Shores are drawn no more exactly than this. */
const SHORE_ERROR_MILES = 0.6;
const COMPASS_SECTORS = 8;

/** The first miles are town streets at 28 mph; a longer way is a country road at 40. */
export const streetMinutes = (miles: number) =>
  Math.min(miles, 4) * (60 / 28) + Math.max(miles - 4, 0) * (60 / 40);

const accessTo = ({at, miles}: Neighbour): Access => ({
  node: at,
  miles: Math.round(miles * WINDING * 100) / 100,
});

function sectorOf(from: Point, to: Point): number {
  const angle = Math.atan2(to.lat - from.lat, (to.lng - from.lng) * eastWestScale(from));
  return Math.floor((angle / (2 * Math.PI)) * COMPASS_SECTORS);
}

/** The map holds only highways. Streets are estimated from straight lines that stay on land. */
export class Streets {
  private readonly nodes: PointIndex;

  constructor(
    nodeCount: number,
    private readonly nodeAt: (node: number) => Point,
    private readonly waters: Waters,
  ) {
    this.nodes = new PointIndex(nodeCount, nodeAt);
  }

  /** The nearest way onto the highways in each direction; none from an island. */
  accessFrom(point: Point): Access[] {
    const nearest = this.nodes.nearest(point, MAX_ACCESS_MILES);
    if (nearest.miles > MAX_ACCESS_MILES || isCutOff(point)) return [];
    for (const radius of [nearest.miles + ACCESS_SPREAD_MILES, MAX_ACCESS_MILES]) {
      const access = this.overLand(point, radius);
      if (access.length > 0) return access;
    }
    return nearest.miles <= CAUSEWAY_MILES ? [accessTo(nearest)] : [];
  }

  /** The nearest highway, however far and over whatever water. */
  nearestAccess(point: Point): Access {
    return accessTo(this.nodes.nearest(point));
  }

  /** Street miles between neighbours, or undefined when they are far apart or across water. */
  milesBetween(a: Located, b: Located): number | undefined {
    const miles = straightMiles(a, b);
    if (miles > NEIGHBOURHOOD_MILES || this.waters.separate(a, b)) return undefined;
    // A riverside town may be drawn on the wrong bank, but its state tells which one it is on.
    if (a.state !== b.state && this.waters.riverAlong(a, b, SHORE_ERROR_MILES)) return undefined;
    return miles * WINDING;
  }

  private overLand(point: Point, radius: number): Access[] {
    const bySector = new Map<number, Access>();
    for (const neighbour of this.nodes.within(point, radius)) {
      const target = this.nodeAt(neighbour.at);
      const sector = sectorOf(point, target);
      if (bySector.has(sector)) continue;
      if (neighbour.miles > SHORE_ERROR_MILES && this.waters.separate(point, target)) continue;
      bySector.set(sector, accessTo(neighbour));
    }
    return [...bySector.values()];
  }
}
