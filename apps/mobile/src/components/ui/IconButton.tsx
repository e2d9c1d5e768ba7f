import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";

import { TONES, type Tone } from "@/theme/tones";
import { useColors } from "@/theme/useColors";

import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** Without a tone the button has no background. */
  tone?: Tone;
  isDisabled?: boolean;
  /** Both taps of a double tap count. */
  isRepeatable?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  isDisabled,
  isRepeatable,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      className={`h-11 w-11 items-center justify-center rounded-tile web:hover:bg-tint ${isDisabled ? "opacity-40" : ""}`}
      style={tone && { backgroundColor: colors[TONES[tone].background] }}
      onPress={() => onPress()}
    >
      <Icon icon={icon} color={tone ? TONES[tone].foreground : "heading"} size={tone ? 20 : 22} />
    </Touchable>
  );
}
