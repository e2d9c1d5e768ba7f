import {
  Children,
  startTransition,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";

const STEP_ITEM_COUNT = 10;

/**
 * Returns the first initialCount items on mount, and the others over a series of short background
 * renders, so that content outside the viewport delays neither the first frame nor the next input.
 */
export function useDeferredItems<Item>(
  items: readonly Item[],
  initialCount: number,
): readonly Item[] {
  const [count, setCount] = useState(items.length > initialCount ? initialCount : Infinity);
  const itemCount = items.length;
  useEffect(() => {
    if (count === Infinity) return;
    const nextCount = count + STEP_ITEM_COUNT;
    startTransition(() => setCount(nextCount < itemCount ? nextCount : Infinity));
  }, [count, itemCount]);
  return count < itemCount ? items.slice(0, count) : items;
}

/** Applies useDeferredItems to a screen's sections. */
export function DeferredChildren({
  initialCount,
  children,
}: PropsWithChildren<{ initialCount: number }>): ReactNode {
  return useDeferredItems(Children.toArray(children), initialCount);
}
