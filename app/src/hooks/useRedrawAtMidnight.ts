import {SECOND} from '@carpool/core';
import {useSyncExternalStore} from 'react';
import {onClockCorrected} from '../api/serverClock';
import {today} from '../format/time';

// A timer set for midnight would be late on a phone that slept, or whose time zone changed.
const CHECK_EVERY = 2 * SECOND;

const redraws = new Set<() => void>();
let stopWatching: (() => void) | undefined;

function watchTheDate() {
  let day = today();
  function check() {
    if (day === today()) return;
    day = today();
    for (const redraw of redraws) redraw();
  }
  const timer = setInterval(check, CHECK_EVERY);
  const stopListening = onClockCorrected(check);
  return () => {
    clearInterval(timer);
    stopListening();
  };
}

/** Every card uses the hook, and all share one watch. */
function subscribe(redraw: () => void) {
  if (redraws.size === 0) stopWatching = watchTheDate();
  redraws.add(redraw);
  return () => {
    redraws.delete(redraw);
    if (redraws.size === 0) stopWatching?.();
  };
}

const readDate = () => today();

/** For whatever shows "Today" or "Tomorrow", which is wrong once the date changes or the server corrects it. */
export function useRedrawAtMidnight(): void {
  useSyncExternalStore(subscribe, readDate);
}
