const DEFAULT_FONT_SIZE = 16;

/** react-native-web always reports fontScale=1, regardless of the browser's font size setting. */
export function measureTextScale(): number {
  const probe = document.documentElement.appendChild(document.createElement("span"));
  probe.style.fontSize = "medium";
  const preferredSize = parseFloat(getComputedStyle(probe).fontSize);
  probe.remove();
  return preferredSize / DEFAULT_FONT_SIZE;
}
