import {useEffect, useReducer} from 'react';
import {serverNow} from '../api/serverClock';

const TICK_MS = 5000;

/** The server's time, kept moving so that a screen left open notices a deadline pass. */
export function useServerNow(): Date {
  const [, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return serverNow();
}
