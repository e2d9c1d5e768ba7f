import type { Theme } from "@faunaday/shared/types/api";
import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type PropsWithChildren, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";

import { useRuntime } from "@/stores/runtime";

import { paperThemes } from "./paperTheme";
import { ThemeVariables } from "./ThemeVariables";
import { palettes } from "./tokens";
import { ColorSchemeContext } from "./useColors";

const navigationThemes = {
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: palettes.light.background },
  },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: palettes.dark.background } },
};

export function AppThemeProvider({
  theme,
  children,
}: PropsWithChildren<{ theme: Theme }>): ReactNode {
  const { services } = useRuntime();
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = theme === "system" ? systemScheme : theme;

  useEffect(() => services.setSystemTheme?.(theme), [services, theme]);

  useEffect(() => {
    void setBackgroundColorAsync(palettes[scheme].background);
  }, [scheme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <ThemeVariables>
        <ThemeProvider value={navigationThemes[scheme]}>
          <PaperProvider theme={paperThemes[scheme]}>{children}</PaperProvider>
        </ThemeProvider>
      </ThemeVariables>
    </ColorSchemeContext>
  );
}
