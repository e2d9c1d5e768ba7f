import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { useRuntime } from "@/stores/runtime";

/** While isEnabled, calls onEscape when Escape is pressed on this screen with no overlay open. */
export function useEscapeKey(isEnabled: boolean, onEscape: () => void): void {
  const { services } = useRuntime();
  const isActive = useIsFocused() && isEnabled;
  const handleEscape = useEffectEvent(onEscape);

  useEffect(() => {
    if (isActive) return services.addEscapeListener?.(() => handleEscape());
  }, [isActive, services]);
}
