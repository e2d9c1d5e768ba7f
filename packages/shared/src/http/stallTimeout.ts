import { debounce } from "es-toolkit";

import { REQUEST_TIMEOUT_MS } from "./httpClient";

export interface StallTimeout {
  signal: AbortSignal;
  reportProgress: () => void;
  clearTimer: () => void;
}

/** For file transfers of any length: aborts only after REQUEST_TIMEOUT_MS without progress. */
export function createStallTimeout(): StallTimeout {
  const controller = new AbortController();
  const scheduleAbort = debounce(() => controller.abort(), REQUEST_TIMEOUT_MS);
  scheduleAbort();
  return {
    signal: controller.signal,
    reportProgress: scheduleAbort,
    clearTimer: scheduleAbort.cancel,
  };
}
