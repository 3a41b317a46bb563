import {useEffect, useRef} from 'react';
import {announce} from '../device/announce';
import {useScreenInFront} from './useScreenInFront';

/**
 * Speaks each new message on a phone, where `aria-live` and `role="alert"` don't. With
 * `changesOnly`, the first is left for the student to find. A covered screen stays silent.
 */
export function useAnnouncement(message: string | undefined, {changesOnly = false} = {}) {
  const inFront = useScreenInFront();
  const last = useRef(changesOnly ? message : undefined);
  useEffect(() => {
    if (message && message !== last.current && inFront) announce(message);
    last.current = message;
  }, [message, inFront]);
}
