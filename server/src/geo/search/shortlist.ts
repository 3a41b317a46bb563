import type {FoundPlace} from '@carpool/core';
import type {PlaceList} from '../places/place-list';
import {straightMiles, type Point} from '../roads/distance';

export const MAX_RESULTS = 8;

const NEARNESS = 1.5;
/** The distance at which nearness counts half. */
const NEARNESS_MILES = 170;
/** Smaller towns gain less from being near, so a village doesn't displace its famous namesake. */
const FULL_NEARNESS_SIZE = 20_000;

interface Row {
  list: PlaceList;
  at: number;
  score: number;
}

/** The best few of the places offered, by their fit, their size and their nearness to a point. */
export class Shortlist {
  /** Best first. */
  private readonly rows: Row[] = [];
  private lowest = -Infinity;

  constructor(private readonly near: Point | undefined) {}

  get length(): number {
    return this.rows.length;
  }

  /** The size of the best place so far. */
  get leadingSize(): number {
    const [first] = this.rows;
    return first ? first.list.table.sizes[first.at]! : 0;
  }

  offer(list: PlaceList, at: number, fit: number): void {
    const {rows, near} = this;
    const size = list.table.sizes[at]!;
    let score = fit + Math.log10(size);
    if (score + (near ? NEARNESS : 0) <= this.lowest) return;
    if (near) {
      const nearness =
        1 / (1 + (straightMiles(list.table.pointAt(at), near) / NEARNESS_MILES) ** 2);
      score += NEARNESS * nearness * Math.min(1, Math.sqrt(size / FULL_NEARNESS_SIZE));
    }
    if (score <= this.lowest) return;
    const listed = rows.find(row => row.at === at && row.list === list);
    if (listed) listed.score = Math.max(listed.score, score);
    else rows.push({list, at, score});
    rows.sort((a, b) => b.score - a.score).splice(MAX_RESULTS);
    this.lowest = rows[MAX_RESULTS - 1]?.score ?? -Infinity;
  }

  places(): FoundPlace[] {
    return this.rows.map(({list, at}) => {
      const county = list.table.countyAt(at);
      return {...list.placeAt(at), ...(county && {county})};
    });
  }
}
