import { Workbox } from 'workbox-window';

/**
 * Caches the build in a service worker and asks the browser never to evict the database.
 * A new version waits until the user applies it or closes the tab, so it never interrupts an entry.
 */
export function enableOfflineLaunch(onUpdateReady: (applyUpdate: () => void) => void): void {
  const workbox = new Workbox('/app/sw.js');

  workbox.addEventListener('waiting', () =>
    onUpdateReady(() => {
      workbox.addEventListener('controlling', () => window.location.reload());
      workbox.messageSkipWaiting();
    }),
  );

  // Private windows refuse both; the app then works for as long as the tab is open.
  Promise.all([workbox.register(), navigator.storage.persist()]).catch(console.warn);
}
