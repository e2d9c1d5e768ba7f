import { useEffect } from "react";
import { Platform } from "react-native";

const SELECTION_CONTROLS = "[role=checkbox], [role=radio], [role=switch], [role=tab]";

function handleKeyDown(event: KeyboardEvent): void {
  const { key, repeat, target } = event;
  if (key !== " " || !(target instanceof HTMLElement) || !target.matches(SELECTION_CONTROLS))
    return;
  event.preventDefault();
  if (!repeat) target.click();
}

/** Lets Space operate selection controls. react-native-web handles that key for buttons only. */
export function useSpaceKeyActivation(): void {
  useEffect(() => {
    if (Platform.OS !== "web") return;
    document.addEventListener("keydown", handleKeyDown);
    return () => document.removeEventListener("keydown", handleKeyDown);
  }, []);
}
