/**
 * Keeps the app's files for opening offline. A new release installs in the background and shows at
 * the next start, so that nobody's form or payment is interrupted by a reload.
 */
export async function keepShellOffline() {
  if (!import.meta.env.PROD || !('serviceWorker' in navigator)) return;
  // A page left open may ask for a screen whose file a new release has replaced.
  window.addEventListener('vite:preloadError', () => navigator.onLine && location.reload());
  const registration = await navigator.serviceWorker.register(`${import.meta.env.BASE_URL}sw.js`);
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden && navigator.onLine) registration.update().catch(console.warn);
  });
}
