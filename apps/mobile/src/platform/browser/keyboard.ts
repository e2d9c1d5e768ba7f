import type { Unsubscribe } from "../PlatformServices";

const SELECTION_CONTROLS = "[role=checkbox], [role=radio], [role=switch], [role=tab]";

/** Lets Space operate selection controls. react-native-web handles that key for buttons only. */
export function enableSpaceKeyActivation(): void {
  document.addEventListener("keydown", (event) => {
    const { key, repeat, target } = event;
    if (key !== " " || !(target instanceof HTMLElement) || !target.matches(SELECTION_CONTROLS))
      return;
    event.preventDefault();
    if (!repeat) target.click();
  });
}

export function addEscapeListener(listener: () => void): Unsubscribe {
  let isPressed = false;

  function handleKeyDown({ key, isComposing }: KeyboardEvent): void {
    isPressed = key === "Escape" && !isComposing && !document.querySelector("[aria-modal]");
  }

  // An overlay closes on keyup, so one that listener opened on keydown would close immediately.
  function handleKeyUp(): void {
    if (isPressed) listener();
    isPressed = false;
  }

  // A text input stops the propagation of its key events.
  const controller = new AbortController();
  const options = { capture: true, signal: controller.signal };
  document.addEventListener("keydown", handleKeyDown, options);
  document.addEventListener("keyup", handleKeyUp, options);
  return () => controller.abort();
}
