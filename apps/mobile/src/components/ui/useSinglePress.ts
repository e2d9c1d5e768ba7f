import { useEffect, useRef, useState } from "react";
import type { GestureResponderEvent } from "react-native";

import { acceptPress, DOUBLE_TAP_TIMEOUT_MS, isPointerPress } from "./doubleTap";

interface SinglePress {
  handlePress: (event?: GestureResponderEvent) => void;
  /** "none" just after a tap, when the button may already stand for the next action. */
  pointerEvents?: "none";
}

/** Runs action once for a double tap, and never again while the promise that it returned is pending. */
export function useSinglePress(action: () => unknown): SinglePress {
  const isRunningRef = useRef(false);
  const [wasJustTapped, setWasJustTapped] = useState(false);

  useEffect(() => {
    if (!wasJustTapped) return;
    const timer = setTimeout(() => setWasJustTapped(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [wasJustTapped]);

  function handlePress(event?: GestureResponderEvent): void {
    if (isRunningRef.current || !acceptPress(event)) return;
    setWasJustTapped(isPointerPress(event));
    const result = action();
    if (!(result instanceof Promise)) return;
    isRunningRef.current = true;
    void result.finally(() => {
      isRunningRef.current = false;
    });
  }

  return { handlePress, pointerEvents: wasJustTapped ? "none" : undefined };
}
