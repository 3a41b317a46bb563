// The Date header counts whole seconds and arrives late, so smaller differences mean nothing.
const TOLERANCE_MS = 5000;

let offsetMs = 0;

/** The server's time, on which every deadline runs. A phone's own clock may be wrong. */
export const serverNow = () => new Date(Date.now() + offsetMs);

export function noteServerTime(dateHeader: unknown) {
  const difference = Date.parse(String(dateHeader)) - Date.now();
  if (!Number.isNaN(difference)) offsetMs = Math.abs(difference) > TOLERANCE_MS ? difference : 0;
}
