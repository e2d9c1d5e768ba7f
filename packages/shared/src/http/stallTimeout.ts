import { REQUEST_TIMEOUT_MS } from "./httpClient";

/** The server renders a whole document before it sends the first byte. */
const FIRST_PROGRESS_TIMEOUT_MS = 120_000;

export interface StallTimeout {
  signal: AbortSignal;
  reportProgress: () => void;
  clearTimer: () => void;
}

/** For file transfers of any length: once started, aborts after REQUEST_TIMEOUT_MS without progress. */
export function createStallTimeout(firstTimeoutMs = FIRST_PROGRESS_TIMEOUT_MS): StallTimeout {
  const controller = new AbortController();
  let timer = setTimeout(() => controller.abort(), firstTimeoutMs);
  return {
    signal: controller.signal,
    reportProgress: () => {
      clearTimeout(timer);
      timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    },
    clearTimer: () => clearTimeout(timer),
  };
}
