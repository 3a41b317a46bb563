import type {Point} from './distance';
import {decodePolyline} from './polyline';
import {SegmentIndex} from './segments';

/** Encoded polylines. */
export interface WatersFile {
  shores: string[];
  rivers: string[];
}

/** Coasts, lakes and large rivers: what only a mapped road can cross. */
export class Waters {
  private readonly shores: SegmentIndex;
  private readonly rivers: SegmentIndex;

  constructor(file: WatersFile) {
    this.shores = new SegmentIndex(file.shores.map(decodePolyline));
    this.rivers = new SegmentIndex(file.rivers.map(decodePolyline));
  }

  separate(a: Point, b: Point): boolean {
    // One shore is not a crossing: the map is coarse enough to put a seaside town in the sea.
    // A river crossed twice is a bend, with both points on the same bank.
    return this.shores.crossings(a, b).length > 1 || this.rivers.crossings(a, b).length % 2 === 1;
  }
}
