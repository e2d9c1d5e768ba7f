import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { MAX_BUTTON_FONT_SCALE } from "@/theme/fontScale";
import { radius } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

import { Icon } from "./Icon";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { useSinglePress } from "./useSinglePress";

const VARIANTS = {
  primary: { background: "primary", color: "onPrimary" },
  secondary: { background: "surfaceMuted", color: "heading" },
  destructive: { background: "dangerSoft", color: "dangerText" },
} as const;

const SIZES = {
  regular: { className: "min-h-[52px] px-4", borderRadius: radius.input, textVariant: "title" },
  small: { className: "min-h-11 px-3.5", borderRadius: radius.tile, textVariant: "smallTitle" },
} as const;

export interface ButtonProps {
  label: string;
  /** Further presses are ignored until a returned promise settles. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** For a label that repeats on the screen: "Check in Olive". */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  isLoading,
  isDisabled,
  accessibilityLabel = label,
  className = "",
}: ButtonProps): ReactNode {
  const { background, color } = VARIANTS[variant];
  const { borderRadius, textVariant, className: sizeClassName } = SIZES[size];
  const backgroundColor = useColors()[background];
  const { handlePress, pointerEvents } = useSinglePress(onPress);

  return (
    <View className={className}>
      <TouchableRipple
        borderless
        role="button"
        aria-label={accessibilityLabel}
        aria-busy={isLoading}
        disabled={isDisabled || isLoading}
        style={{ borderRadius, backgroundColor, opacity: isDisabled ? 0.4 : 1, pointerEvents }}
        onPress={handlePress}
      >
        <View className={`flex-row items-center justify-center gap-2 py-2 ${sizeClassName}`}>
          {isLoading ? (
            <Spinner color={color} size={18} />
          ) : (
            icon && <Icon icon={icon} color={color} size={18} />
          )}
          <Text
            variant={textVariant}
            color={color}
            maxFontSizeMultiplier={MAX_BUTTON_FONT_SCALE}
            className="shrink text-center"
          >
            {label}
          </Text>
        </View>
      </TouchableRipple>
    </View>
  );
}
