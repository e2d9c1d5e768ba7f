import type { ColorName } from "./tokens";

/** Pairs of a tinted background and the text colour that is readable on it. */
export const TONES = {
  neutral: { background: "surfaceMuted", foreground: "text" },
  accent: { background: "accentSoft", foreground: "accentText" },
  success: { background: "successSoft", foreground: "successText" },
  warning: { background: "warningSoft", foreground: "warningText" },
  danger: { background: "dangerSoft", foreground: "dangerText" },
  boarding: { background: "boardingSoft", foreground: "boardingText" },
  daycare: { background: "daycareSoft", foreground: "daycareText" },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONES;
