// The Date header counts whole seconds and arrives late, so smaller differences mean nothing.
const TOLERANCE_MS = 5000;

let offsetMs = 0;
const listeners = new Set<() => void>();

/** The server's time, on which every deadline runs. A phone's own clock may be wrong. */
export const serverNow = () => new Date(Date.now() + offsetMs);

export function noteServerTime(dateHeader: unknown) {
  const difference = Date.parse(String(dateHeader)) - Date.now();
  if (Number.isNaN(difference)) return;
  const before = offsetMs;
  offsetMs = Math.abs(difference) > TOLERANCE_MS ? difference : 0;
  if (Math.abs(offsetMs - before) > TOLERANCE_MS) for (const listener of listeners) listener();
}

/** Hears when the time is put right. Gives a function that stops listening. */
export function onClockCorrected(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
