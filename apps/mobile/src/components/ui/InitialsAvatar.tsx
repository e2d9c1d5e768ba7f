import { formatInitials } from "@faunaday/shared/formatters/names";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";

const SIZES = {
  small: { className: "h-7 w-7", textVariant: "tab" },
  compact: { className: "h-9 w-9", textVariant: "smallTitle" },
  regular: { className: "h-11 w-11", textVariant: "title" },
  large: { className: "h-[68px] w-[68px]", textVariant: "metric" },
} as const;

export function InitialsAvatar({
  name,
  size = "regular",
}: {
  name: string;
  size?: keyof typeof SIZES;
}): ReactNode {
  const { className, textVariant } = SIZES[size];
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-badge bg-accentSoft ${className}`}
    >
      <Text variant={textVariant} color="accentText" allowFontScaling={false}>
        {formatInitials(name)}
      </Text>
    </View>
  );
}
