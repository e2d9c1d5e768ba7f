import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { MAX_BUTTON_FONT_SCALE } from "@/theme/fontScale";
import { TONES, type Tone } from "@/theme/tones";
import { useColors } from "@/theme/useColors";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface AttentionPillProps {
  label: string;
  icon: LucideIcon;
  tone: Tone;
  onPress: () => void;
}

/** A count that opens the records behind it: 36 points tall inside a 44-point touch target. */
export function AttentionPill({ label, icon, tone, onPress }: AttentionPillProps): ReactNode {
  const { background, foreground } = TONES[tone];
  const backgroundColor = useColors()[background];
  return (
    <Touchable
      aria-label={label}
      className="min-h-11 max-w-full justify-center rounded-badge"
      onPress={() => onPress()}
    >
      <View
        className="min-h-9 flex-row items-center gap-1.5 rounded-badge px-2.5"
        style={{ backgroundColor }}
      >
        <Icon icon={icon} color={foreground} size={15} />
        <Text
          variant="label"
          color={foreground}
          maxFontSizeMultiplier={MAX_BUTTON_FONT_SCALE}
          className="shrink"
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
