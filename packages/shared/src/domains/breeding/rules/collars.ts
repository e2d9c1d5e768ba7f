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

/** A colour that two siblings wear. Undefined in a litter that has used up the colours. */
export function findDuplicateCollarColor(siblings: readonly AnimalRead[]): CollarColor | undefined {
  if (!findUnusedCollarColor(siblings)) return undefined;
  return COLLAR_COLORS.find(
    (color) => siblings.filter(({ collarColor }) => collarColor === color).length > 1,
  );
}
