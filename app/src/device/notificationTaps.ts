type Listener = (path: string) => void;

const listeners = new Set<Listener>();
let waitingPath: string | undefined;

/** A tap that launches the app comes before anything listens, so the latest one is kept. */
export function reportTap(path: string): void {
  if (listeners.size === 0) waitingPath = path;
  listeners.forEach(listener => listener(path));
}

export function listenForTaps(listener: Listener): () => void {
  listeners.add(listener);
  const path = waitingPath;
  waitingPath = undefined;
  if (path !== undefined) listener(path);
  return () => void listeners.delete(listener);
}
