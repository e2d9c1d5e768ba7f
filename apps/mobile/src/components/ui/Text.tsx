import type { ReactNode, Ref } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { MAX_FONT_SCALE, useScaledTextStyle } from "@/theme/fontScale";
import type { ColorName } from "@/theme/tokens";
import { TEXT_VARIANTS, type TextVariant } from "@/theme/typography";
import { useColors } from "@/theme/useColors";

export interface TextProps extends NativeTextProps {
  ref?: Ref<NativeText>;
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = "body", color, style, ...props }: TextProps): ReactNode {
  const definition = TEXT_VARIANTS[variant];
  const colors = useColors();
  const maxScale =
    props.allowFontScaling === false ? 1 : (props.maxFontSizeMultiplier ?? MAX_FONT_SCALE);
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[
        definition.style,
        useScaledTextStyle(definition.style, maxScale),
        { color: colors[color ?? definition.color] },
        style,
      ]}
      {...props}
    />
  );
}
