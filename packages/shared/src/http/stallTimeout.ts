import { REQUEST_TIMEOUT_MS } from "./httpClient";

/** The server renders a whole document before it sends the first byte. */
const FIRST_PROGRESS_TIMEOUT_MS = 120_000;
const TICK_INTERVAL_MS = 1000;

export interface StallTimeout {
  signal: AbortSignal;
  reportProgress: () => void;
  /** For a completed upload: restarts the first timeout, while the server processes the file. */
  waitForResponse: () => void;
  clearTimer: () => void;
}

/**
 * For file transfers of any length: once started, aborts after REQUEST_TIMEOUT_MS without progress.
 * It counts ticks, so time during which the app is suspended is excluded. iOS continues an upload
 * then, and on resume fires an overdue timer before it delivers the progress events.
 */
export function createStallTimeout(firstTimeoutMs = FIRST_PROGRESS_TIMEOUT_MS): StallTimeout {
  const controller = new AbortController();
  let remainingMs = firstTimeoutMs;
  const timer = setInterval(() => {
    remainingMs -= TICK_INTERVAL_MS;
    if (remainingMs > 0) return;
    clearInterval(timer);
    controller.abort();
  }, TICK_INTERVAL_MS);

  function restartTimeout(timeoutMs: number): void {
    remainingMs = timeoutMs;
  }

  return {
    signal: controller.signal,
    reportProgress: () => restartTimeout(REQUEST_TIMEOUT_MS),
    waitForResponse: () => restartTimeout(firstTimeoutMs),
    clearTimer: () => clearInterval(timer),
  };
}
