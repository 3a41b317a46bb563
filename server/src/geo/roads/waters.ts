import {straightMiles, type Point} from './distance';
import {isCutOff} from './islands';
import {decodePolyline} from './polyline';
import {SegmentIndex} from './segments';

/** Encoded polylines. */
export interface WatersFile {
  shores: string[];
  rivers: string[];
}

const indexOf = (lines: string[]) =>
  new SegmentIndex(lines.length, line => decodePolyline(lines[line]!));

/** Coasts, lakes and large rivers: what only a mapped road can cross. */
export class Waters {
  private readonly shores: SegmentIndex;
  private readonly rivers: SegmentIndex;

  constructor(file: WatersFile) {
    this.shores = indexOf(file.shores);
    this.rivers = indexOf(file.rivers);
  }

  separate(a: Point, b: Point): boolean {
    if (isCutOff(a) !== isCutOff(b)) return true;
    // One shore is not a crossing: the map is coarse enough to put a seaside town in the sea.
    // A river crossed twice is a bend, with both points on the same bank.
    return this.shores.crossings(a, b).length > 1 || this.rivers.crossings(a, b).length % 2 === 1;
  }

  /** Whether a river meets the line from `a` to `b`, lengthened by `miles` at each end. */
  riverAlong(a: Point, b: Point, miles: number): boolean {
    const share = miles / Math.max(straightMiles(a, b), miles);
    const beyond = (end: Point, other: Point) => ({
      lat: end.lat + (end.lat - other.lat) * share,
      lng: end.lng + (end.lng - other.lng) * share,
    });
    return this.rivers.crossings(beyond(a, b), beyond(b, a)).length > 0;
  }
}
