/**
 * The second tap of a double tap is ignored. The first may have replaced the button or opened another
 * screen, so the previous tap is shared by all controls.
 */
import type { GestureResponderEvent } from "react-native";

export const DOUBLE_TAP_TIMEOUT_MS = 400;
const DOUBLE_TAP_RADIUS = 24;

/** A browser's click adds its pointer type and its click count. */
type PressEvent = GestureResponderEvent & {
  nativeEvent: { pointerType?: string; detail?: number };
};

interface Tap {
  x: number;
  y: number;
  timeMs: number;
}

let previousTap: Tap | undefined;

/** False for a press by keyboard or screen reader, which has no position. */
export function isPointerPress(event: PressEvent | undefined): event is PressEvent {
  return Boolean(event?.nativeEvent.pageX);
}

function isSecondTap(tap: Tap, firstTap: Tap): boolean {
  return (
    tap.timeMs - firstTap.timeMs < DOUBLE_TAP_TIMEOUT_MS &&
    Math.hypot(tap.x - firstTap.x, tap.y - firstTap.y) < DOUBLE_TAP_RADIUS
  );
}

/** Returns whether to handle the press. A repeatable press never starts a double tap. */
export function acceptPress(event: PressEvent | undefined, { isRepeatable = false } = {}): boolean {
  if (!isPointerPress(event)) return true;
  const { pageX, pageY, timestamp, pointerType, detail } = event.nativeEvent;
  // The event's own time, because rendering the first tap's result delays the second tap's handler.
  const tap = { x: pageX, y: pageY, timeMs: timestamp || event.timeStamp };
  const isSingleClick = pointerType === "mouse" && detail === 1;
  if (previousTap && !isSingleClick && isSecondTap(tap, previousTap)) return false;
  previousTap = isRepeatable ? undefined : tap;
  return true;
}
