import {DAY, HOUR} from '@carpool/core';
import {withRoom} from './lists';
import {bitOf, blockOf, type RouteChoice} from './route-numbers';

export interface Period {
  from: number;
  until: number;
}

const SLOT = 12 * HOUR;
/** Nearly every route runs at some time in a longer one. */
const LONGEST_USEFUL_PERIOD = 40 * DAY;
const slotOf = (instant: number) => Math.floor(instant / SLOT);

/** The half day that an instant lies in. */
export const slotAround = (instant: number): Period => ({
  from: slotOf(instant) * SLOT,
  until: (slotOf(instant) + 1) * SLOT,
});

/** Which routes have a departure in each half day, so that a search need not read the idle ones. */
export class RoutesByTime {
  /** A word for each block of routes. */
  private readonly slots = new Map<number, {words: Int32Array; routeCount: number}>();

  set(routeNo: number, instant: number, isRunning: boolean): void {
    const [block, bit] = [blockOf(routeNo), bitOf(routeNo)];
    const slot = this.slots.get(slotOf(instant)) ?? {words: new Int32Array(0), routeCount: 0};
    slot.words = withRoom(slot.words, block);
    if (((slot.words[block]! & bit) !== 0) === isRunning) return;
    slot.words[block]! ^= bit;
    slot.routeCount += isRunning ? 1 : -1;
    if (slot.routeCount > 0) this.slots.set(slotOf(instant), slot);
    else this.slots.delete(slotOf(instant));
  }

  /** Chooses every route that has a departure in the period, and few others. */
  during({from, until}: Period): RouteChoice {
    if (until - from > LONGEST_USEFUL_PERIOD) return () => -1;
    const slots: Int32Array[] = [];
    for (let no = slotOf(from); no <= slotOf(until - 1); no++) {
      const slot = this.slots.get(no);
      if (slot) slots.push(slot.words);
    }
    return block => {
      let routes = 0;
      for (let at = 0; at < slots.length; at++) routes |= slots[at]![block] ?? 0;
      return routes;
    };
  }
}
