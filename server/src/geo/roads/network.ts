import {bucketsOf, type Buckets} from './buckets';
import {isInside, type Box, type Point} from './distance';
import {decodePolyline} from './polyline';

export interface RoadsFile {
  /** Each node's position. */
  lats: number[];
  lngs: number[];
  /** Edge `e` joins nodes `ends[2e]` and `ends[2e + 1]`, and can be driven both ways. */
  ends: number[];
  miles: number[];
  minutes: number[];
  /** Each edge's road as a position in `roadNames`, where 0 is an unnamed road. */
  roads: number[];
  roadNames: string[];
  /** Each edge's bends between its ends, as an encoded polyline followed by a space. */
  bends: string;
}

/** A mile counts as this many minutes, since drivers won't go far round to save a little time. */
const MINUTES_PER_MILE = 0.3;

/** In thousandths of a minute. Whole numbers add up exactly, whichever way they are summed. */
export const driveCost = (miles: number, minutes: number) =>
  Math.round((minutes + miles * MINUTES_PER_MILE) * 1000);

/**
 * The highway graph. An arc is an edge driven one way: arc `a` runs along edge `a >> 1`
 * from node `ends[a]` to node `ends[a ^ 1]`.
 */
export class RoadNetwork {
  readonly nodeCount: number;
  readonly ends: Uint32Array;
  readonly arcsFrom: Buckets;
  /** The node that each arc of `arcsFrom` leads to, in the same order. */
  readonly heads: Uint32Array;
  readonly miles: Float32Array;
  readonly minutes: Float32Array;
  readonly costs: Int32Array;
  private readonly lats: Float32Array;
  private readonly lngs: Float32Array;
  private readonly roads: Uint16Array;
  private readonly roadNames: string[];
  private readonly bends: string;
  private readonly bendStarts: Uint32Array;

  constructor(file: RoadsFile) {
    this.nodeCount = file.lats.length;
    this.lats = new Float32Array(file.lats);
    this.lngs = new Float32Array(file.lngs);
    this.ends = new Uint32Array(file.ends);
    this.arcsFrom = bucketsOf(this.ends, this.nodeCount);
    this.heads = this.arcsFrom.items.map(arc => this.ends[arc ^ 1]!);
    this.miles = new Float32Array(file.miles);
    this.minutes = new Float32Array(file.minutes);
    this.costs = new Int32Array(this.miles.length).map((_, edge) =>
      driveCost(this.miles[edge]!, this.minutes[edge]!),
    );
    this.roads = new Uint16Array(file.roads);
    this.roadNames = file.roadNames;
    this.bends = file.bends;
    this.bendStarts = new Uint32Array(file.miles.length + 1);
    for (let edge = 0; edge < file.miles.length; edge++) {
      this.bendStarts[edge + 1] = file.bends.indexOf(' ', this.bendStarts[edge]) + 1;
    }
  }

  readonly nodeAt = (node: number): Point => ({lat: this.lats[node]!, lng: this.lngs[node]!});

  isInside(node: number, box: Box): boolean {
    return isInside(box, this.lats[node]!, this.lngs[node]!);
  }

  /** Empty for an unnamed road. */
  roadName(arc: number): string {
    return this.roadNames[this.roads[arc >> 1]!]!;
  }

  bendsOf(arc: number): Point[] {
    const edge = arc >> 1;
    const points = decodePolyline(
      this.bends.slice(this.bendStarts[edge], this.bendStarts[edge + 1]! - 1),
    );
    return arc & 1 ? points.reverse() : points;
  }
}
