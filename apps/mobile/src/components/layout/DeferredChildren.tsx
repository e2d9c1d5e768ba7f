import { Children, useDeferredValue, type PropsWithChildren, type ReactNode } from "react";

/**
 * Returns the first initialCount items on mount, and all of them in a background render after it,
 * so that content outside the viewport does not delay a screen's first frame.
 */
export function useDeferredItems<Item>(
  items: readonly Item[],
  initialCount: number,
): readonly Item[] {
  const isFirstRender = useDeferredValue(false, true);
  return isFirstRender ? items.slice(0, initialCount) : items;
}

/** Applies useDeferredItems to a screen's sections. */
export function DeferredChildren({
  initialCount,
  children,
}: PropsWithChildren<{ initialCount: number }>): ReactNode {
  return useDeferredItems(Children.toArray(children), initialCount);
}
