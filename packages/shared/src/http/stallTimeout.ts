import { REQUEST_TIMEOUT_MS } from "./httpClient";

/** The server renders a whole document before it sends the first byte. */
const FIRST_PROGRESS_TIMEOUT_MS = 120_000;

export interface StallTimeout {
  signal: AbortSignal;
  reportProgress: () => void;
  /** For a completed upload: restarts the first timeout, while the server processes the file. */
  waitForResponse: () => void;
  clearTimer: () => void;
}

/** For file transfers of any length: once started, aborts after REQUEST_TIMEOUT_MS without progress. */
export function createStallTimeout(firstTimeoutMs = FIRST_PROGRESS_TIMEOUT_MS): StallTimeout {
  const controller = new AbortController();
  let timer = setTimeout(() => controller.abort(), firstTimeoutMs);

  function restartTimer(timeoutMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), timeoutMs);
  }

  return {
    signal: controller.signal,
    reportProgress: () => restartTimer(REQUEST_TIMEOUT_MS),
    waitForResponse: () => restartTimer(firstTimeoutMs),
    clearTimer: () => clearTimeout(timer),
  };
}
