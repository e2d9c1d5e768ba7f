import { pull } from "es-toolkit";
import { useEffect, useEffectEvent } from "react";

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
const listeners: ((event: NavigateEvent) => void)[] = [];

browserNavigation?.addEventListener("navigate", (event) => {
  if (event.navigationType === "traverse" && event.userInitiated) listeners.at(-1)?.(event);
});

/** Completes a traversal that a listener cancelled. */
export function resumeTraversal(event: NavigateEvent): void {
  browserNavigation?.traverseTo(event.destination.key);
}

/**
 * Calls onBack before the browser's Back or Forward takes effect. As with Android's BackHandler,
 * the newest listener wins. A browser lets a page cancel one traversal per user interaction.
 */
export function useBrowserBack(isEnabled: boolean, onBack: (event: NavigateEvent) => void): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled) return;
    const listener = (event: NavigateEvent): void => handleBack(event);
    listeners.push(listener);
    return () => void pull(listeners, [listener]);
  }, [isEnabled]);
}
