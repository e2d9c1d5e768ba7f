import { useEffect, useState, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const IDENTITY = { scale: 1, x: 0, y: 0 };

type Transform = typeof IDENTITY;

interface Size {
  width: number;
  height: number;
}

/** Clamps the transform so that the content covers the viewport. */
function clampTransform({ scale, x, y }: Transform, size: Size): Transform {
  "worklet";
  const maxX = (size.width * (scale - 1)) / 2;
  const maxY = (size.height * (scale - 1)) / 2;
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Multiplies the scale by factor, with focus as the fixed point. */
function scaleTransform(
  transform: Transform,
  factor: number,
  focus: { x: number; y: number },
  size: Size,
): Transform {
  "worklet";
  const scale = clamp(transform.scale * factor, 1, MAX_SCALE);
  const ratio = scale / transform.scale;
  const x = transform.x * ratio + (focus.x - size.width / 2) * (1 - ratio);
  const y = transform.y * ratio + (focus.y - size.height / 2) * (1 - ratio);
  return clampTransform({ scale, x, y }, size);
}

interface ZoomableViewProps extends PropsWithChildren {
  /** Changing it to false zooms out. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Pinch or double-tap to zoom, then drag to move. */
export function ZoomableView({ isZoomed, onZoomChange, children }: ZoomableViewProps): ReactNode {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const transform = useSharedValue(IDENTITY);

  useEffect(() => {
    if (!isZoomed) transform.set(withTiming(IDENTITY));
  }, [isZoomed, transform]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      transform.set(scaleTransform(transform.get(), scaleChange, { x: focalX, y: focalY }, size));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, transform.get().scale > 1));
  const drag = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampTransform({ scale, x: x + changeX, y: y + changeY }, size));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart((focus) => {
      if (!isZoomed)
        transform.set(withTiming(scaleTransform(IDENTITY, DOUBLE_TAP_SCALE, focus, size)));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const style = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View
        collapsable={false}
        className="flex-1 overflow-hidden"
        onLayout={({ nativeEvent: { layout } }) =>
          setSize({ width: layout.width, height: layout.height })
        }
      >
        <Animated.View style={[StyleSheet.absoluteFill, style]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
