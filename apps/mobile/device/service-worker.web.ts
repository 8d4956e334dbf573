import { HOUR_MS } from '@trm/domain/durations';
import { noop } from 'es-toolkit';
import { Workbox } from 'workbox-window';
import { runWhenAllTabsAreIdle, trackTabUse } from './tab-use.web';

function activateNewRelease(workbox: Workbox): void {
  // Activation deletes the old release's files, so every tab must then reload.
  navigator.serviceWorker.addEventListener('controllerchange', () => runWhenAllTabsAreIdle(() => location.reload()));
  runWhenAllTabsAreIdle(() => workbox.messageSkipWaiting());
}

/** Caches the app's files so that it starts offline, and switches to each new release while nobody is using it. */
export async function registerServiceWorker(): Promise<void> {
  if (!('serviceWorker' in navigator)) return;
  trackTabUse();
  const workbox = new Workbox('/service-worker.js');
  workbox.addEventListener('waiting', () => activateNewRelease(workbox));
  // A browser that blocks service workers can still run the app, but not start it offline.
  if (!(await workbox.register().catch(() => undefined))) return;

  const checkForRelease = (): void => void workbox.update().catch(noop);
  setInterval(checkForRelease, HOUR_MS);
  window.addEventListener('online', checkForRelease);
  // Asks the browser not to delete unsent work when the disk fills up.
  await navigator.storage.persist();
}
