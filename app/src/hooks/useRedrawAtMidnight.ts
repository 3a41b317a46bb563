import {SECOND} from '@carpool/core';
import {useSyncExternalStore} from 'react';
import {onClockCorrected} from '../api/serverClock';
import {today} from '../format/time';

// A timer set for midnight would be late on a phone that slept, or whose time zone changed.
const CHECK_EVERY = 2 * SECOND;

function watchTheDate(check: () => void) {
  const timer = setInterval(check, CHECK_EVERY);
  const stopListening = onClockCorrected(check);
  return () => {
    clearInterval(timer);
    stopListening();
  };
}

const readDate = () => today();

/** For whatever shows "Today" or "Tomorrow", which is wrong once the date changes or the server corrects it. */
export function useRedrawAtMidnight(): void {
  useSyncExternalStore(watchTheDate, readDate);
}
