import type {Place} from '@carpool/core';

export const REGION_DEGREES = 3;
/** The bits in a word. */
export const BLOCK = 32;
export const blockOf = (routeNo: number) => routeNo >> 5;
export const bitOf = (routeNo: number) => 1 << (routeNo % BLOCK);

/** Gives a bit for each route of a block that is wanted. */
export type RouteChoice = (block: number) => number;

const regionOf = ({lat, lng}: Place) =>
  `${Math.floor(lat / REGION_DEGREES)},${Math.floor(lng / REGION_DEGREES)}`;

/**
 * Small numbers for routes. Those between the same two regions share blocks of numbers, and
 * most of a block then stops at the same places.
 */
export class RouteNumbers {
  private readonly numbers = new Map<number, number>();
  private readonly freeByCorridor = new Map<string, number[]>();
  private readonly freeByBlock: number[][] = [];

  get blockCount(): number {
    return this.freeByBlock.length;
  }

  find(routeId: number): number | undefined {
    return this.numbers.get(routeId);
  }

  all(): Iterable<number> {
    return this.numbers.values();
  }

  assign(routeId: number, ends: Place[]): number {
    const corridor = ends.map(regionOf).join(' ');
    const free = this.freeByCorridor.get(corridor) ?? [];
    this.freeByCorridor.set(corridor, free);
    if (free.length === 0) {
      const end = BLOCK * this.freeByBlock.push(free);
      free.push(...Array.from({length: BLOCK}, (_, at) => end - 1 - at));
    }
    const number = free.pop()!;
    this.numbers.set(routeId, number);
    return number;
  }

  release(routeId: number): void {
    const number = this.numbers.get(routeId)!;
    this.freeByBlock[blockOf(number)]!.push(number);
    this.numbers.delete(routeId);
  }
}
