import Flatbush from 'flatbush';
import type {Point} from './distance';

/** The straight piece of `lines[line]` that starts at its point number `step`. */
export interface Segment {
  line: number;
  step: number;
  from: Point;
  to: Point;
}

/** Where a–b meets a segment, as a share of each one's length. */
export interface Crossing {
  segment: Segment;
  along: number;
  alongSegment: number;
}

const boxOf = (a: Point, b: Point): [number, number, number, number] => [
  Math.min(a.lng, b.lng),
  Math.min(a.lat, b.lat),
  Math.max(a.lng, b.lng),
  Math.max(a.lat, b.lat),
];

export class SegmentIndex {
  readonly segments: Segment[];
  private readonly boxes: Flatbush;

  constructor(lines: Point[][]) {
    this.segments = lines.flatMap((points, line) =>
      points.slice(1).map((to, step) => ({line, step, from: points[step]!, to})),
    );
    this.boxes = new Flatbush(this.segments.length);
    for (const {from, to} of this.segments) this.boxes.add(...boxOf(from, to));
    this.boxes.finish();
  }

  inBox(box: [number, number, number, number]): Segment[] {
    return this.boxes.search(...box).map(at => this.segments[at]!);
  }

  crossings(a: Point, b: Point): Crossing[] {
    const east = b.lng - a.lng;
    const north = b.lat - a.lat;
    return this.inBox(boxOf(a, b)).flatMap(segment => {
      const {from, to} = segment;
      const segmentEast = to.lng - from.lng;
      const segmentNorth = to.lat - from.lat;
      const turn = east * segmentNorth - north * segmentEast;
      const along = ((from.lng - a.lng) * segmentNorth - (from.lat - a.lat) * segmentEast) / turn;
      const alongSegment = ((from.lng - a.lng) * north - (from.lat - a.lat) * east) / turn;
      const meets = along >= 0 && along <= 1 && alongSegment >= 0 && alongSegment <= 1;
      return meets ? [{segment, along, alongSegment}] : [];
    });
  }
}
