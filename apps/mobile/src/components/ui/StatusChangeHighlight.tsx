import { useEffect, useState, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { useColors } from "@/theme/useColors";

// With the system's reduced motion setting, Reanimated skips both and the opacity stays 0.
const FADE_IN_TIMING = { duration: 120 };
const FADE_OUT_TIMING = { duration: 800 };

export interface StatusRecord {
  id: string;
  status: string;
}

function FadingBackground(): ReactNode {
  const backgroundColor = useColors().accentSoft;
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withSequence(withTiming(1, FADE_IN_TIMING), withTiming(0, FADE_OUT_TIMING))),
    [opacity],
  );

  return (
    <Animated.View
      testID="status-highlight"
      style={[StyleSheet.absoluteFill, { backgroundColor }, fadeStyle]}
    />
  );
}

/** Briefly tints the background of children whenever record.status changes. */
export function StatusChangeHighlight({
  record: { id, status },
  children,
}: PropsWithChildren<{ record: StatusRecord }>): ReactNode {
  const [previous, setPrevious] = useState({ id, status, hasChanged: false });
  // A different id means that a list has recycled the row for another record.
  if (id !== previous.id || status !== previous.status)
    setPrevious({ id, status, hasChanged: id === previous.id });

  return (
    <View>
      {previous.hasChanged && <FadingBackground key={status} />}
      {children}
    </View>
  );
}
