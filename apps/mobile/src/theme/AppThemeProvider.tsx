import type { Theme } from "@faunaday/shared/types/api";
import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type PropsWithChildren, type ReactNode } from "react";
import { Appearance, Platform, useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";

import { paperThemes } from "./paperTheme";
import { ThemeVariables } from "./ThemeVariables";
import { palettes } from "./tokens";
import { ColorSchemeContext } from "./useColors";

/** In a browser, a ripple forces a layout on every press. Buttons dim there instead. */
const PAPER_SETTINGS = { rippleEffectEnabled: Platform.OS !== "web" };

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
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = theme === "system" ? systemScheme : theme;

  useEffect(() => {
    // The keyboard and the system's pickers follow this. Android crashes on null.
    if (Platform.OS !== "web")
      Appearance.setColorScheme(theme === "system" ? "unspecified" : theme);
  }, [theme]);

  useEffect(() => {
    void setBackgroundColorAsync(palettes[scheme].background);
  }, [scheme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <ThemeVariables>
        <ThemeProvider value={navigationThemes[scheme]}>
          <PaperProvider theme={paperThemes[scheme]} settings={PAPER_SETTINGS}>
            {children}
          </PaperProvider>
        </ThemeProvider>
      </ThemeVariables>
    </ColorSchemeContext>
  );
}
