import type { AnimalRead, CollarColor } from "../../../types/api";

/** In the order in which they are suggested. */
export const COLLAR_COLORS = [
  "red",
  "blue",
  "green",
  "yellow",
  "pink",
  "purple",
  "orange",
  "turquoise",
  "brown",
  "grey",
  "black",
  "white",
] as const satisfies readonly CollarColor[];

/** Without a collarColor, a name such as "Red" or "Red collar" gives the colour. */
export function getCollarColor({
  collarColor,
  name,
}: Pick<AnimalRead, "collarColor" | "name">): CollarColor | undefined {
  const candidates = collarColor ? [collarColor] : name.toLowerCase().split(/\s+/);
  return COLLAR_COLORS.find((color) => candidates.includes(color));
}

export function findUnusedCollarColor(siblings: readonly AnimalRead[]): CollarColor | undefined {
  const usedColors = siblings.map(getCollarColor);
  return COLLAR_COLORS.find((color) => !usedColors.includes(color));
}
