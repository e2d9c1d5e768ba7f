import { mapValues } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { MAX_FONT_SCALE, scaleBrowserText } from "@/theme/fontScale";
import { palettes, type ColorName } from "@/theme/tokens";
import { TEXT_VARIANTS, type TextVariant } from "@/theme/typography";
import { useActiveColorScheme } from "@/theme/useColors";

// react-native-web compiles a style sheet once, and an inline style on every render.
const VARIANT_STYLES = StyleSheet.create(mapValues(TEXT_VARIANTS, ({ style }) => style));
const COLOR_STYLES = mapValues(palettes, (palette) =>
  StyleSheet.create(mapValues(palette, (color) => ({ color }))),
);

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = "body", color, style, ...props }: TextProps): ReactNode {
  const definition = TEXT_VARIANTS[variant];
  const colorStyle = COLOR_STYLES[useActiveColorScheme()][color ?? definition.color];
  const maxScale =
    props.allowFontScaling === false ? 1 : (props.maxFontSizeMultiplier ?? MAX_FONT_SCALE);
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[
        VARIANT_STYLES[variant],
        scaleBrowserText(definition.style, maxScale),
        colorStyle,
        style,
      ]}
      {...props}
    />
  );
}
