import { createContext, use } from "react";

import { palettes, type Palette } from "./tokens";

export type ColorScheme = keyof typeof palettes;

export const ColorSchemeContext = createContext<ColorScheme>("light");

export function useActiveColorScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function useColors(): Palette {
  return palettes[useActiveColorScheme()];
}
