import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { TONES, type Tone } from "@/theme/tones";
import { useColors } from "@/theme/useColors";

import { Icon } from "./Icon";

interface IconBadgeProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconBadge({ icon, tone = "accent", size = 40 }: IconBadgeProps): ReactNode {
  const backgroundColor = useColors()[TONES[tone].background];
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor }}
    >
      <Icon icon={icon} color={TONES[tone].foreground} size={size / 2} />
    </View>
  );
}
