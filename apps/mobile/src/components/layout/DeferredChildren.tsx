/** These keep content that is outside the viewport from delaying a frame, or the next input. */
import { Children, useDeferredValue, type PropsWithChildren, type ReactNode } from "react";

/** Returns the first initialCount items on mount, and all of them after a background render. */
export function useDeferredItems<Item>(
  items: readonly Item[],
  initialCount: number,
): readonly Item[] {
  const isComplete = useDeferredValue(true, items.length <= initialCount);
  return isComplete ? items : items.slice(0, initialCount);
}

/** Applies useDeferredItems to a screen's sections. */
export function DeferredChildren({
  initialCount,
  children,
}: PropsWithChildren<{ initialCount: number }>): ReactNode {
  return useDeferredItems(Children.toArray(children), initialCount);
}

/** While isDeferred, children mount and update in a background render. */
export function DeferredUpdates({
  isDeferred,
  children,
}: PropsWithChildren<{ isDeferred: boolean }>): ReactNode {
  const deferredChildren = useDeferredValue(children, null);
  return isDeferred ? deferredChildren : children;
}
