import { pull } from "es-toolkit";

import type { HistoryTraversal, Unsubscribe } from "../PlatformServices";

/** The parts of the Navigation API that are used here. TypeScript's DOM types lack it. */
interface NavigateEvent extends Event {
  navigationType: string;
  userInitiated: boolean;
  destination: { key: string };
}

interface BrowserNavigation {
  addEventListener(type: "navigate", listener: (event: NavigateEvent) => void): void;
  traverseTo(key: string): void;
}

const browserNavigation = (globalThis as { navigation?: BrowserNavigation }).navigation;
const listeners: ((traversal: HistoryTraversal) => void)[] = [];

browserNavigation?.addEventListener("navigate", (event) => {
  if (event.navigationType !== "traverse" || !event.userInitiated) return;
  listeners.at(-1)?.({
    isCancellable: event.cancelable,
    cancelTraversal: () => event.preventDefault(),
    resumeTraversal: () => browserNavigation.traverseTo(event.destination.key),
  });
});

export function addHistoryListener(listener: (traversal: HistoryTraversal) => void): Unsubscribe {
  listeners.push(listener);
  return () => void pull(listeners, [listener]);
}
