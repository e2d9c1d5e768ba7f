import type { MediaRead } from "@faunaday/shared/types/api";
import { useEffect, useState, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const PAGE_GAP = 16;
const PAGE_TIMING = { duration: 220 };
// How far ahead a flick's velocity is projected when choosing the page.
const PROJECTION_SECONDS = 0.25;
const OVERSCROLL_PAGES = 0.15;

interface PageProps extends PropsWithChildren {
  index: number;
  isActive: boolean;
  /** The pager's scroll position, in pages. */
  position: SharedValue<number>;
  pageWidth: number;
}

function Page({ index, isActive, position, pageWidth, children }: PageProps): ReactNode {
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * pageWidth }],
  }));
  return (
    <Animated.View aria-hidden={!isActive} style={[StyleSheet.absoluteFill, style]}>
      {children}
    </Animated.View>
  );
}

interface MediaPagerProps {
  mediaList: readonly MediaRead[];
  index: number;
  isSwipeEnabled: boolean;
  onSelectIndex: (index: number) => void;
  renderPage: (media: MediaRead) => ReactNode;
}

/** Mounts only the page at index and its two neighbours. */
export function MediaPager({
  mediaList,
  index,
  isSwipeEnabled,
  onSelectIndex,
  renderPage,
}: MediaPagerProps): ReactNode {
  const [width, setWidth] = useState(useWindowDimensions().width);
  const position = useSharedValue(index);
  const pageWidth = width + PAGE_GAP;
  const firstIndex = Math.max(0, index - 1);
  const lastIndex = Math.min(mediaList.length - 1, index + 1);

  useEffect(() => position.set(withTiming(index, PAGE_TIMING)), [index, position]);

  const swipe = Gesture.Pan()
    .enabled(isSwipeEnabled)
    .maxPointers(1)
    .activeOffsetX([-12, 12])
    .onUpdate(({ translationX }) => {
      position.set(
        clamp(
          index - translationX / pageWidth,
          firstIndex - OVERSCROLL_PAGES,
          lastIndex + OVERSCROLL_PAGES,
        ),
      );
    })
    .onEnd(({ velocityX }, isCompleted) => {
      const projectedPosition = position.get() - (velocityX * PROJECTION_SECONDS) / pageWidth;
      const nextIndex = isCompleted
        ? clamp(Math.round(projectedPosition), firstIndex, lastIndex)
        : index;
      position.set(withTiming(nextIndex, PAGE_TIMING));
      if (nextIndex !== index) scheduleOnRN(onSelectIndex, nextIndex);
    });

  return (
    <GestureDetector gesture={swipe}>
      <View
        collapsable={false}
        className="flex-1 overflow-hidden"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {mediaList.slice(firstIndex, lastIndex + 1).map((media, offset) => (
          <Page
            key={media.id}
            index={firstIndex + offset}
            isActive={firstIndex + offset === index}
            position={position}
            pageWidth={pageWidth}
          >
            {renderPage(media)}
          </Page>
        ))}
      </View>
    </GestureDetector>
  );
}
