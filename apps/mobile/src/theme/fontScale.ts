import { useWindowDimensions, type TextStyle } from "react-native";

import { useRuntime } from "@/stores/runtime";

export const MAX_FONT_SCALE = 2;
/** For buttons, which share a row and would otherwise break inside a word. */
export const MAX_BUTTON_FONT_SCALE = 1.5;
/** For pinned headers, whose height reduces the content area. */
export const MAX_HEADER_FONT_SCALE = 1.3;

/** The user's text size setting. */
export function useFontScale(): number {
  const { textScale } = useRuntime().services;
  return Math.min(useWindowDimensions().fontScale * textScale, MAX_FONT_SCALE);
}

/** Applies the platform's textScale to a text style. Undefined if the scale is 1. */
export function useScaledTextStyle(
  { fontSize, lineHeight }: TextStyle,
  maxScale: number = MAX_FONT_SCALE,
): TextStyle | undefined {
  const scale = Math.min(useRuntime().services.textScale, maxScale);
  if (scale === 1) return undefined;
  return { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}
