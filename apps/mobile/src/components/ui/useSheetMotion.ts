import { useEffect } from "react";
import { useWindowDimensions, type ViewStyle } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type AnimatedStyle,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

// Reanimated skips the animation when the system's reduced motion setting is on.
export const SLIDE_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };
const ACTIVATION_DISTANCE = 8;
const MAX_HORIZONTAL_DISTANCE = 24;
const DISMISS_DISTANCE = 120;
/** The release position is extrapolated by this duration, so that a short flick dismisses. */
const PROJECTION_SECONDS = 0.15;
const RETURN_DELAY_MS = 150;

interface SheetMotion {
  scrimStyle: AnimatedStyle<ViewStyle>;
  panelStyle: AnimatedStyle<ViewStyle>;
  /** Each GestureDetector requires its own gesture instance. */
  createDragGesture: () => PanGesture;
}

/** The slide and drag of a sheet. Both run on the UI thread. */
export function useSheetMotion(isOpen: boolean, onClose: () => void): SheetMotion {
  const { height: windowHeight } = useWindowDimensions();
  const offsetY = useSharedValue(windowHeight);

  useEffect(() => {
    offsetY.set(withTiming(isOpen ? 0 : windowHeight, SLIDE_TIMING));
  }, [isOpen, offsetY, windowHeight]);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offsetY.get() / windowHeight }));
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  function createDragGesture(): PanGesture {
    return Gesture.Pan()
      .activeOffsetY(ACTIVATION_DISTANCE)
      .failOffsetY(-ACTIVATION_DISTANCE)
      .failOffsetX([-MAX_HORIZONTAL_DISTANCE, MAX_HORIZONTAL_DISTANCE])
      .onUpdate(({ translationY }) => {
        "worklet";
        offsetY.set(Math.max(0, translationY));
      })
      .onEnd(({ translationY, velocityY }, isCompleted) => {
        "worklet";
        const isDismissed =
          isCompleted && translationY + velocityY * PROJECTION_SECONDS > DISMISS_DISTANCE;
        // onClose may ask for confirmation, so the panel returns unless isOpen changes first.
        offsetY.set(withDelay(isDismissed ? RETURN_DELAY_MS : 0, withTiming(0, SLIDE_TIMING)));
        if (isDismissed) scheduleOnRN(onClose);
      });
  }

  return { scrimStyle, panelStyle, createDragGesture };
}
