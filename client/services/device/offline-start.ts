/** Saves the web build's own files. Browsers allow it over HTTPS and on localhost. */
export function allowOfflineStart(): void {
  if (__DEV__ || !isSecureContext) return;
  // If it is refused, as in some private windows, the app merely needs a network to start.
  navigator.serviceWorker
    ?.register('/service-worker.js')
    .catch(() => undefined);
}
