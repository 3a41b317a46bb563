import {SECOND} from '@carpool/core';
import {useEffect, useReducer} from 'react';
import {today} from '../format/time';

// A timer set for midnight would be late on a phone that slept, or whose time zone changed.
const CHECK_EVERY = 2 * SECOND;

const redraws = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function watchTheDate() {
  let day = today();
  return setInterval(() => {
    if (day === today()) return;
    day = today();
    for (const redraw of redraws) redraw();
  }, CHECK_EVERY);
}

/** For whatever shows "Today" or "Tomorrow", which is wrong once the date changes. */
export function useRedrawAtMidnight(): void {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (redraws.size === 0) timer = watchTheDate();
    redraws.add(redraw);
    return () => {
      redraws.delete(redraw);
      if (redraws.size === 0) clearInterval(timer);
    };
  }, []);
}
