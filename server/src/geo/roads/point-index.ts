import Flatbush from 'flatbush';
import {boxAround, straightMiles, type Box, type Point} from './distance';

/** A point, by its position in the indexed list, and how far away it is. */
export interface Neighbour {
  at: number;
  miles: number;
}

export class PointIndex {
  private readonly boxes: Flatbush;

  constructor(
    count: number,
    private readonly pointAt: (at: number) => Point,
  ) {
    // Flatbush can't be empty, so an empty list gets one point that no search reaches.
    this.boxes = new Flatbush(count || 1);
    if (count === 0) this.boxes.add(1e9, 1e9);
    for (let at = 0; at < count; at++) {
      const {lat, lng} = pointAt(at);
      this.boxes.add(lng, lat);
    }
    this.boxes.finish();
  }

  inside(box: Box): number[] {
    return this.boxes.search(...box);
  }

  /** Nearest first, by straight-line miles. */
  within(point: Point, miles: number): Neighbour[] {
    return this.inside(boxAround(point, miles))
      .map(at => ({at, miles: straightMiles(point, this.pointAt(at))}))
      .filter(neighbour => neighbour.miles <= miles)
      .sort((a, b) => a.miles - b.miles || a.at - b.at);
  }

  /** The list must not be empty. When all is beyond `careMiles`, a rough answer is given quickly. */
  nearest(point: Point, careMiles = Infinity): Neighbour {
    // Nearest in degrees is not always nearest in miles, but it bounds the search.
    const guess = this.boxes.neighbors(point.lng, point.lat, 1)[0]!;
    const miles = straightMiles(point, this.pointAt(guess));
    return this.within(point, Math.min(miles, careMiles))[0] ?? {at: guess, miles};
  }
}
