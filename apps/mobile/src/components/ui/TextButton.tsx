import type { ReactNode } from "react";

import { MAX_BUTTON_FONT_SCALE } from "@/theme/fontScale";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface TextButtonProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  className?: string;
}

/** A link-styled button. Negative margins enlarge its touch target to 44 points. */
export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
  className = "",
}: TextButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      className={`-mx-2 -my-3 min-h-11 min-w-11 items-center justify-center rounded-tile px-2 ${className}`}
      onPress={() => onPress()}
    >
      <Text variant="label" color="accentText" maxFontSizeMultiplier={MAX_BUTTON_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}
