import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { useColors } from "@/theme/useColors";

import { acceptPress } from "./doubleTap";
import { Text } from "./Text";

const THUMB_STYLE = { width: 24, height: 24, borderRadius: 12 };
const THUMB_TRAVEL = 20;

export interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  leading?: ReactNode;
  isDisabled?: boolean;
}

/** The whole row is the switch, which makes it one large target and one accessible element. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  leading,
  isDisabled,
}: SwitchRowProps): ReactNode {
  const colors = useColors();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 140 }) }],
  }));

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      className="min-h-11 flex-row items-center gap-3 active:opacity-70"
      onPress={(event) => {
        if (acceptPress(event, { isRepeatable: true })) onChange(!value);
      }}
    >
      {leading}
      <View className="flex-1">
        <Text variant="title">{label}</Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </View>
      <View
        className={`w-[50px] rounded-badge p-[3px] ${value ? "bg-accent" : "bg-outline"} ${isDisabled ? "opacity-40" : ""}`}
      >
        <Animated.View style={thumbPosition}>
          <View style={[THUMB_STYLE, { backgroundColor: colors.surface }]} />
        </Animated.View>
      </View>
    </Pressable>
  );
}
