/** A device installs the app's code from its store, so there is nothing to cache. */
export function registerServiceWorker(): Promise<void> {
  return Promise.resolve();
}
