import { mapValues } from "es-toolkit";
import { vars } from "nativewind";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { createCssVariables, palettes } from "./tokens";
import { useActiveColorScheme } from "./useColors";

const variablesByScheme = mapValues(palettes, (palette) => vars(createCssVariables(palette)));

/** Sets the CSS variables that the colour classes read. */
export function ThemeVariables({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="flex-1" style={variablesByScheme[useActiveColorScheme()]}>
      {children}
    </View>
  );
}
