import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import type { ColorName } from "@/theme/tokens";
import { TEXT_VARIANTS, type TextVariant } from "@/theme/typography";
import { useColors } from "@/theme/useColors";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = "body", color, style, ...props }: TextProps): ReactNode {
  const definition = TEXT_VARIANTS[variant];
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[definition.style, { color: colors[color ?? definition.color] }, style]}
      {...props}
    />
  );
}
