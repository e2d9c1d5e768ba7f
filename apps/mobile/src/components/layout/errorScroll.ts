/** Scrolls a form to its first error after a failed submission. */
import { createContext, use, useEffect, useRef, useState, type RefObject } from "react";
import type { NativeMethods, ScrollView, Text, View } from "react-native";

/** The space above an error that is scrolled into view, for its field and label. */
const FIELD_CLEARANCE = 160;

/** The mounted errors of the surrounding scroll view. */
export const ErrorViewsContext = createContext<Set<Text> | undefined>(undefined);

const scrollListeners = new Set<() => Promise<void>>();

function measureEdges(view: NativeMethods): Promise<{ top: number; bottom: number }> {
  return new Promise((resolve) =>
    view.measureInWindow((_left, top, _width, height) => resolve({ top, bottom: top + height })),
  );
}

/** Has no effect on a scroll view that has no error, or already has one in its viewport. */
export function scrollToFirstError(): void {
  for (const listener of scrollListeners) void listener();
}

/** Subscribes a scroll view to scrollToFirstError. Returns the value for its ErrorViewsContext. */
export function useErrorScroll(
  scrollViewRef: RefObject<ScrollView | null>,
  contentRef: RefObject<View | null>,
): Set<Text> {
  const [errorViews] = useState(() => new Set<Text>());

  useEffect(() => {
    async function scrollIfNeeded(): Promise<void> {
      const viewportView = scrollViewRef.current?.getNativeScrollRef();
      if (errorViews.size === 0 || !viewportView || !contentRef.current) return;
      const [viewport, content, errors] = await Promise.all([
        measureEdges(viewportView),
        measureEdges(contentRef.current),
        Promise.all([...errorViews].map(measureEdges)),
      ]);
      if (errors.some(({ top, bottom }) => top >= viewport.top && bottom <= viewport.bottom))
        return;
      const errorOffset = Math.min(...errors.map(({ top }) => top)) - content.top;
      const clearance = Math.min(FIELD_CLEARANCE, (viewport.bottom - viewport.top) / 2);
      scrollViewRef.current?.scrollTo({ y: Math.max(errorOffset - clearance, 0) });
    }

    scrollListeners.add(scrollIfNeeded);
    return () => void scrollListeners.delete(scrollIfNeeded);
  }, [errorViews, scrollViewRef, contentRef]);

  return errorViews;
}

/** Returns the ref for an error's text, which is in ErrorViewsContext while it is mounted. */
export function useErrorViewRef(): RefObject<Text | null> {
  const errorViews = use(ErrorViewsContext);
  const viewRef = useRef<Text>(null);

  useEffect(() => {
    const view = viewRef.current;
    if (!view || !errorViews) return;
    errorViews.add(view);
    return () => void errorViews.delete(view);
  }, [errorViews]);

  return viewRef;
}
