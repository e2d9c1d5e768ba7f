import { mapValues } from "es-toolkit";
import { StyleSheet } from "react-native";

import { palettes, type Palette } from "./tokens";
import { useActiveColorScheme } from "./useColors";

/**
 * Returns a hook for a style sheet in the active theme's colours. It is for the small parts that a
 * screen repeats dozens of times: a style sheet is processed once, and a className on every render.
 */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Palette) => Styles,
): () => Styles {
  const stylesByScheme = mapValues(palettes, (colors) => StyleSheet.create(defineStyles(colors)));
  return function useThemedStyles(): Styles {
    return stylesByScheme[useActiveColorScheme()];
  };
}
