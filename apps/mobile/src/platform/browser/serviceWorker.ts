/** The worker caches the build for offline starts. The API requires a secure context. */
export function registerServiceWorker(): void {
  if (isSecureContext)
    void navigator.serviceWorker?.register(`${process.env.EXPO_BASE_URL}/service-worker.js`);
}

/** A reload shows the cached build until the new worker has replaced the old one. */
export async function reloadLatestBuild(): Promise<void> {
  const registration = await navigator.serviceWorker?.getRegistration();
  await registration?.update();
  const newWorker = registration?.installing;
  if (!newWorker) return location.reload();
  newWorker.addEventListener("statechange", () => {
    if (newWorker.state === "activated") location.reload();
  });
}
