import Flatbush from 'flatbush';
import type {Box, Point} from './distance';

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

const boxOf = (a: Point, b: Point): Box => [
  Math.min(a.lng, b.lng),
  Math.min(a.lat, b.lat),
  Math.max(a.lng, b.lng),
  Math.max(a.lat, b.lat),
];

const NUMBERS_PER_SEGMENT = 6;

/** Takes its lines one at a time and keeps only numbers, so that it costs little heap. */
export class SegmentIndex {
  private readonly numbers: Float64Array;
  private readonly boxes: Flatbush;

  constructor(lineCount: number, lineAt: (line: number) => Point[]) {
    const numbers: number[] = [];
    for (let line = 0; line < lineCount; line++) {
      lineAt(line).forEach((from, step, points) => {
        const to = points[step + 1];
        if (to) numbers.push(line, step, from.lat, from.lng, to.lat, to.lng);
      });
    }
    this.numbers = new Float64Array(numbers);
    this.boxes = new Flatbush(numbers.length / NUMBERS_PER_SEGMENT);
    for (const {from, to} of this) this.boxes.add(...boxOf(from, to));
    this.boxes.finish();
  }

  *[Symbol.iterator](): Generator<Segment> {
    for (let at = 0; at < this.boxes.numItems; at++) yield this.segmentAt(at);
  }

  private segmentAt(at: number): Segment {
    const {numbers} = this;
    const first = at * NUMBERS_PER_SEGMENT;
    return {
      line: numbers[first]!,
      step: numbers[first + 1]!,
      from: {lat: numbers[first + 2]!, lng: numbers[first + 3]!},
      to: {lat: numbers[first + 4]!, lng: numbers[first + 5]!},
    };
  }

  inBox(box: Box): Segment[] {
    return this.boxes.search(...box).map(at => this.segmentAt(at));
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
