import { sumBy } from "es-toolkit";

import type { AnimalRead } from "../../../types/api";

export const COATS = ["golden", "cream", "red", "brown", "black", "grey"] as const;
export type Coat = (typeof COATS)[number];

const COLOR_WORDS: Record<Coat, readonly string[]> = {
  golden: ["golden", "gold", "tan", "fawn", "apricot", "sandy", "honey", "palomino", "dun"],
  cream: ["cream", "white", "ivory", "yellow", "blonde", "wheaten", "lemon", "champagne"],
  red: ["red", "ginger", "orange", "chestnut", "ruby", "rust", "sorrel", "blenheim"],
  brown: ["brown", "chocolate", "liver", "bay", "brindle", "sable", "tortoiseshell", "tortie"],
  black: ["black", "tricolour", "tricolor", "tri", "tuxedo", "piebald"],
  grey: ["grey", "gray", "silver", "blue", "merle", "lilac", "smoke", "pepper"],
};

/**
 * The coat of the animal's artwork: the first recognised word of coatColor ("Black and white" is
 * black), or else a coat derived from the id, which is the same on every device.
 */
export function getCoat({ id, coatColor }: Pick<AnimalRead, "id" | "coatColor">): Coat {
  for (const word of (coatColor ?? "").toLowerCase().split(/[^a-z]+/)) {
    const namedCoat = COATS.find((coat) => COLOR_WORDS[coat].includes(word));
    if (namedCoat) return namedCoat;
  }
  const checksum = sumBy(Array.from(id), (character) => character.charCodeAt(0));
  return COATS[checksum % COATS.length] ?? "golden";
}
