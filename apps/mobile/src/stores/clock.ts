import { MINUTE_MS, toLocalDate } from "@faunaday/shared/time/time";
import { useSyncExternalStore } from "react";

import { useActiveLocation } from "./workspace";

const POLL_INTERVAL_MS = 1000;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

/** Polls instead of waiting for the next minute, because timers pause while the app is suspended. */
function subscribeToClock(listener: () => void): () => void {
  if (listeners.size === 0)
    timer = setInterval(
      () => listeners.forEach((notifyListener) => notifyListener()),
      POLL_INTERVAL_MS,
    );
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** The current time, rounded down to the minute. */
export function useNowMs(): number {
  return useSyncExternalStore(
    subscribeToClock,
    () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS,
  );
}

/** The date at the active location. It rolls over at that location's midnight. */
export function useToday(): string {
  const { timezone } = useActiveLocation();
  return useSyncExternalStore(subscribeToClock, () => toLocalDate(Date.now(), timezone));
}
