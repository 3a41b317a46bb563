export function watchOnline(listener: (online: boolean) => void): () => void {
  const report = () => listener(navigator.onLine);
  const watching = new AbortController();
  window.addEventListener('online', report, {signal: watching.signal});
  window.addEventListener('offline', report, {signal: watching.signal});
  report();
  return () => watching.abort();
}
