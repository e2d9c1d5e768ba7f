import type { ReactNode } from "react";
import { View } from "react-native";

import { MAX_HEADER_FONT_SCALE } from "@/theme/fontScale";

import type { ButtonProps } from "./Button";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface CompactButtonProps extends Pick<
  ButtonProps,
  "label" | "onPress" | "accessibilityLabel" | "isDisabled"
> {
  variant?: "primary" | "secondary";
}

/** The action of a CompactRow: 36 points tall inside a 44-point touch target. */
export function CompactButton({
  label,
  onPress,
  variant = "secondary",
  accessibilityLabel = label,
  isDisabled,
}: CompactButtonProps): ReactNode {
  const isPrimary = variant === "primary";
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      className="min-h-11 min-w-11 justify-center rounded-tile"
      onPress={() => onPress()}
    >
      <View
        className={`min-h-9 items-center justify-center rounded-tile px-3 ${isPrimary ? "bg-primary" : "bg-surfaceMuted"}`}
      >
        <Text
          variant="smallTitle"
          color={isPrimary ? "onPrimary" : "heading"}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
