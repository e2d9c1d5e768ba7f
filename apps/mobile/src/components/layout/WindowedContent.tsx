/** Virtualisation for content that shares a ScrollView with other sections, which FlashList cannot. */
import {
  createContext,
  startTransition,
  use,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { ScrollView, useWindowDimensions, View, type ScrollViewProps } from "react-native";

const SCROLL_THROTTLE_MS = 100;

const ViewportListenersContext = createContext(new Set<() => void>());

/** A ScrollView that tells each WindowedContent inside it when its position may have changed. */
export function WindowingScrollView(
  props: Omit<ScrollViewProps, "onScroll" | "onContentSizeChange">,
): ReactNode {
  const [listeners] = useState(() => new Set<() => void>());
  const notifyListeners = (): void => listeners.forEach((listener) => listener());
  return (
    <ViewportListenersContext value={listeners}>
      <ScrollView
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        onScroll={notifyListeners}
        onContentSizeChange={notifyListeners}
        {...props}
      />
    </ViewportListenersContext>
  );
}

interface WindowedContentProps extends PropsWithChildren {
  /** The height of the placeholder until children have been measured. */
  estimatedHeight: number;
  /** When false, children are always mounted. */
  isEnabled: boolean;
}

/** Mounts children only while they are within one window height of the viewport. */
export function WindowedContent({
  estimatedHeight,
  isEnabled,
  children,
}: WindowedContentProps): ReactNode {
  const listeners = use(ViewportListenersContext);
  const windowHeight = useWindowDimensions().height;
  const viewRef = useRef<View>(null);
  const [placeholderHeight, setPlaceholderHeight] = useState(
    isEnabled ? estimatedHeight : undefined,
  );
  const isMounted = placeholderHeight === undefined;
  if (!isEnabled && !isMounted) setPlaceholderHeight(undefined);

  const hasRealHeightRef = useRef(false);
  useEffect(() => {
    if (isMounted) hasRealHeightRef.current = true;
  }, [isMounted]);

  useEffect(() => {
    if (!isEnabled) return;
    function updatePlaceholder(): void {
      viewRef.current?.measureInWindow((_left, top, _width, height) => {
        const isNearViewport = top < 2 * windowHeight && top + height > -windowHeight;
        // An estimate that stayed above the viewport would shift the rows on the way back up.
        const needsMeasuring = top < 0 && !hasRealHeightRef.current;
        startTransition(() =>
          setPlaceholderHeight(isNearViewport || needsMeasuring ? undefined : height),
        );
      });
    }
    updatePlaceholder();
    listeners.add(updatePlaceholder);
    return () => void listeners.delete(updatePlaceholder);
  }, [isEnabled, listeners, windowHeight]);

  return (
    <View ref={viewRef} collapsable={false} style={{ height: placeholderHeight }}>
      {isMounted && children}
    </View>
  );
}
