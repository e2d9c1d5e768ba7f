/** @jsxImportSource react */
import { mapValues } from "es-toolkit";
import { cssInterop } from "nativewind";
import type { ReactNode } from "react";
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { createThemedStyles } from "@/theme/createThemedStyles";
import { MAX_FONT_SCALE, useScaledTextStyle } from "@/theme/fontScale";
import type { ColorName } from "@/theme/tokens";
import { TEXT_VARIANTS, type TextVariant } from "@/theme/typography";

// react-native-web compiles a style sheet once, and an inline style on every render.
const VARIANT_STYLES = StyleSheet.create(mapValues(TEXT_VARIANTS, ({ style }) => style));
const useColorStyles = createThemedStyles((colors) => mapValues(colors, (color) => ({ color })));

/** Most text has no className, and is rendered without this wrapper. */
const TextWithClasses = cssInterop(NativeText, { className: "style" });

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = "body", color, style, ...props }: TextProps): ReactNode {
  const definition = TEXT_VARIANTS[variant];
  const colorStyle = useColorStyles()[color ?? definition.color];
  const maxScale =
    props.allowFontScaling === false ? 1 : (props.maxFontSizeMultiplier ?? MAX_FONT_SCALE);
  const scaledStyle = useScaledTextStyle(definition.style, maxScale);
  const Component = props.className === undefined ? NativeText : TextWithClasses;
  return (
    <Component
      maxFontSizeMultiplier={maxScale}
      style={[VARIANT_STYLES[variant], scaledStyle, colorStyle, style]}
      {...props}
    />
  );
}
