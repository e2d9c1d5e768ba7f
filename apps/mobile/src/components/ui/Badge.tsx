import type { LucideIcon } from "lucide-react-native";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { MAX_FONT_SCALE } from "@/theme/fontScale";
import { TONES, type Tone } from "@/theme/tones";
import { useColors } from "@/theme/useColors";

import { Icon } from "./Icon";
import { Text } from "./Text";

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  leading?: ReactNode;
  maxFontScale?: number;
  /** As tall as a line of text, for the title line of a CompactRow. */
  isCompact?: boolean;
}

export function Badge({
  label,
  tone = "neutral",
  icon,
  leading,
  maxFontScale = MAX_FONT_SCALE,
  isCompact,
}: BadgeProps): ReactNode {
  const { background, foreground } = TONES[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1.5 rounded-input ${isCompact ? "px-2 py-0.5" : "px-2.5 py-1"}`}
      style={{ backgroundColor: useColors()[background] }}
    >
      {icon ? <Icon icon={icon} color={foreground} size={13} /> : leading}
      <Text
        variant="badge"
        color={foreground}
        numberOfLines={tone === "danger" ? undefined : 4}
        maxFontSizeMultiplier={maxFontScale}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}

export function BadgeRow({ children }: PropsWithChildren): ReactNode {
  return <View className="mt-1.5 flex-row flex-wrap items-center gap-1.5">{children}</View>;
}
