import {DAY, HOUR} from '@carpool/core';
import {withRoom} from './lists';
import {bitOf, blockOf, type RouteChoice} from './route-numbers';

export interface Period {
  from: number;
  until: number;
}

// A slot is one calendar day from its start in the East to its end in the West, so slots overlap.
const [EASTERN_MIDNIGHT, PACIFIC_MIDNIGHT] = [4 * HOUR, 8 * HOUR];
/** Nearly every route runs at some time in a longer period. */
const MAX_SLOTS = 40;

export const periodOf = (slot: number): Period => ({
  from: slot * DAY + EASTERN_MIDNIGHT,
  until: (slot + 1) * DAY + PACIFIC_MIDNIGHT,
});
export const firstSlotAt = (instant: number) => Math.floor((instant - PACIFIC_MIDNIGHT) / DAY);
export const lastSlotAt = (instant: number) => Math.floor((instant - EASTERN_MIDNIGHT) / DAY);

/** Which routes pick riders up on each day, so that a search need not read the idle ones. */
export class RoutesByTime {
  /** A word for each block of routes. */
  private readonly slots = new Map<number, {words: Int32Array; routeCount: number}>();

  set(routeNo: number, slotNo: number, isRunning: boolean): void {
    const [block, bit] = [blockOf(routeNo), bitOf(routeNo)];
    const slot = this.slots.get(slotNo) ?? {words: new Int32Array(0), routeCount: 0};
    slot.words = withRoom(slot.words, block);
    if (((slot.words[block]! & bit) !== 0) === isRunning) return;
    slot.words[block]! ^= bit;
    slot.routeCount += isRunning ? 1 : -1;
    if (slot.routeCount > 0) this.slots.set(slotNo, slot);
    else this.slots.delete(slotNo);
  }

  /** Chooses every route that has a pickup in a period of several hours or more, and few others. */
  during({from, until}: Period): RouteChoice {
    const [first, last] = [lastSlotAt(from), firstSlotAt(until - 1)];
    if (last - first > MAX_SLOTS) return () => -1;
    const slots: Int32Array[] = [];
    for (let no = first; no <= last; no++) {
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
