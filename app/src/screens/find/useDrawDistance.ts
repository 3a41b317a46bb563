import {useEffect, useState} from 'react';

const DRAW_DISTANCE = 500;

/**
 * How far beyond the screen a list draws: not at all until its first cards are painted. A deferred
 * value won't do, since scrolling holds one back for seconds, and the list would show blanks.
 */
export function useDrawDistance(listKey: string | null): number {
  const [painted, setPainted] = useState<string | null>(null);
  useEffect(() => {
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => setPainted(listKey));
    });
    return () => cancelAnimationFrame(frame);
  }, [listKey]);
  return painted !== null && painted === listKey ? DRAW_DISTANCE : 0;
}
