import type {Gaps} from '../ride';
import {Lists, withRoom} from './lists';
import {within, type Neighbours} from './neighbours';
import {mergeEntries, type Area} from './route-entries';
import type {RoutesByStop} from './routes-by-stop';

/**
 * Which routes stop in a ring around each place. The stops of a ring share most of their routes, so
 * their entries are merged when first asked for. They may keep routes that have since gone.
 */
export class RoutesAround {
  private readonly entries = new Lists();
  /** By place: how many routes had been added when its list was last known to be whole. */
  private wholeAt: Int32Array = new Int32Array(0);

  constructor(
    private readonly byStop: RoutesByStop,
    private readonly ring: Gaps,
  ) {}

  /** Takes the place's neighbours, at least as far as the ring's edge. */
  of(placeNo: number, stops: Neighbours): Area {
    const {byStop, entries, ring} = this;
    const wholeAt = this.wholeAt[placeNo] ?? 0;
    if (wholeAt !== byStop.addedCount) {
      const placeNos = within(stops, ring.min, ring.max);
      if (byStop.hasAddedSince(wholeAt, placeNos)) {
        entries.replace(placeNo, mergeEntries(byStop.at(placeNos)));
      }
      this.wholeAt = withRoom(this.wholeAt, placeNo);
      this.wholeAt[placeNo] = byStop.addedCount;
    }
    return {entries, lists: [placeNo]};
  }
}
