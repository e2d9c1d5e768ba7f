/** The worker caches the build for offline starts. The API requires a secure context. */
export function registerServiceWorker(): void {
  if (isSecureContext)
    void navigator.serviceWorker?.register(`${process.env.EXPO_BASE_URL}/service-worker.js`);
}
