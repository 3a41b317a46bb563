import {nanoid} from 'nanoid';
import {useCallback, useState} from 'react';

/**
 * One key for one intended action. Keep it across retries after a time-out, so that the action
 * happens once, and renew it after a success or a definite refusal.
 */
export function useIdempotencyKey() {
  const [key, setKey] = useState(() => nanoid());
  const renew = useCallback(() => setKey(nanoid()), []);
  return {key, renew};
}
