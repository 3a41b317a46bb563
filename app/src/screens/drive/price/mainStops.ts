import type {RouteStop} from '@carpool/core';

const PARTS = 4;

const weightOf = ({isVia, population = 0}: RouteStop) => (isVia ? Infinity : population);

/** The best-known stop in each quarter of a drive, in driving order. */
export function mainStops(stops: RouteStop[]): RouteStop[] {
  const best = new Map<number, RouteStop>();
  for (const stop of stops.slice(1, -1)) {
    const part = Math.floor((stop.miles / stops.at(-1)!.miles) * PARTS);
    const rival = best.get(part);
    if (!rival || weightOf(stop) > weightOf(rival)) best.set(part, stop);
  }
  return [...best.values()];
}
