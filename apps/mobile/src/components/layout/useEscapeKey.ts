import { useNavigation } from "expo-router";
import { useEffect } from "react";
import { Platform } from "react-native";

/** In a browser, calls onEscape when Escape is pressed on this screen with no overlay open. */
export function useEscapeKey(onEscape: (() => void) | undefined): void {
  const navigation = useNavigation();

  useEffect(() => {
    if (Platform.OS !== "web" || !onEscape) return;
    let isPressed = false;

    function handleKeyDown({ key, isComposing }: KeyboardEvent): void {
      isPressed =
        key === "Escape" &&
        !isComposing &&
        navigation.isFocused() &&
        !document.querySelector("[aria-modal]");
    }

    // An overlay closes on keyup, so one that onEscape opened on keydown would close at once.
    function handleKeyUp(): void {
      if (isPressed) onEscape?.();
      isPressed = false;
    }

    // A text input stops its key events from bubbling.
    const controller = new AbortController();
    const options = { capture: true, signal: controller.signal };
    document.addEventListener("keydown", handleKeyDown, options);
    document.addEventListener("keyup", handleKeyUp, options);
    return () => controller.abort();
  }, [navigation, onEscape]);
}
