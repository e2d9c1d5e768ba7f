const MAX_CLICK_DISTANCE = 24;

export function suspendTouchScroll(): () => void {
  const preventScroll = (event: TouchEvent): void => event.preventDefault();
  document.addEventListener("touchmove", preventScroll, { passive: false });
  return () => document.removeEventListener("touchmove", preventScroll);
}

/** A gesture captures the pointer, so a mouse drag of a sheet would click the row it started on. */
export function suppressClicksAfterDrag(): void {
  let startY = 0;
  document.addEventListener("pointerdown", ({ clientY }) => (startY = clientY), { capture: true });
  document.addEventListener(
    "click",
    (event) => {
      const isDrag =
        event.detail > 0 &&
        event.pointerType === "mouse" &&
        event.clientY - startY > MAX_CLICK_DISTANCE;
      if (isDrag) event.stopPropagation();
    },
    { capture: true },
  );
}
