import { Platform, useWindowDimensions, type TextStyle } from "react-native";

export const MAX_FONT_SCALE = 2;
/** For buttons, which share a row and would otherwise break inside a word. */
export const MAX_BUTTON_FONT_SCALE = 1.5;
/** For pinned headers, which must leave room for the content. */
export const MAX_HEADER_FONT_SCALE = 1.3;

const DEFAULT_BROWSER_FONT_SIZE = 16;

/** react-native-web always reports a fontScale of 1, whatever the browser's font size setting. */
function measureBrowserFontScale(): number {
  const probe = document.documentElement.appendChild(document.createElement("span"));
  probe.style.fontSize = "medium";
  const preferredSize = parseFloat(getComputedStyle(probe).fontSize);
  probe.remove();
  return preferredSize / DEFAULT_BROWSER_FONT_SIZE;
}

const BROWSER_FONT_SCALE = Platform.OS === "web" ? measureBrowserFontScale() : 1;

/** The user's text size setting, on a phone or in a browser. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale * BROWSER_FONT_SCALE, MAX_FONT_SCALE);
}

/** Scales a text style by the browser's setting. Undefined on a phone, which scales text itself. */
export function scaleBrowserText(
  { fontSize, lineHeight }: TextStyle,
  maxScale: number = MAX_FONT_SCALE,
): TextStyle | undefined {
  const scale = Math.min(BROWSER_FONT_SCALE, maxScale);
  if (scale === 1) return undefined;
  return { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}
