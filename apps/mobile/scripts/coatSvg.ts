import type { Coat } from "@faunaday/shared/domains/records/rules/coats";

import { SPECIES_SVG } from "./speciesSvg";

const COAT_COLORS: Record<Coat, { fur: string; shade: string }> = {
  golden: { fur: "#E3B079", shade: "#A96F40" },
  cream: { fur: "#F0DFC0", shade: "#D2B383" },
  red: { fur: "#D98546", shade: "#A5532A" },
  brown: { fur: "#96643F", shade: "#63402A" },
  black: { fur: "#55535F", shade: "#3A3843" },
  grey: { fur: "#A9B3C2", shade: "#737F93" },
};

/** The colours of each SPECIES_SVG drawing that a coat replaces. */
const COLOR_PATTERNS = {
  dog: { fur: /#E3B079/g, shade: /#96603A/g },
  cat: { fur: /#9EABBE/g, shade: /#8593A8|#6F7E95/g },
  rabbit: { fur: /#E0CDB9/g, shade: /#D3BCA6/g },
  horse: { fur: /#B5784A/g, shade: /#96603A|#4A3328/g },
};

type CoatedSpecies = keyof typeof COLOR_PATTERNS;
export const COATED_SPECIES = Object.keys(COLOR_PATTERNS) as CoatedSpecies[];

const EYE_PATTERN = /<(?:circle|ellipse) [^>]*fill="#2A2530"/g;

export function createCoatSvg(species: CoatedSpecies, coat: Coat): string {
  const svg = SPECIES_SVG[species]
    .replace(COLOR_PATTERNS[species].fur, COAT_COLORS[coat].fur)
    .replace(COLOR_PATTERNS[species].shade, COAT_COLORS[coat].shade);
  // Dark eyes need an outline on black fur.
  return coat === "black" ? svg.replace(EYE_PATTERN, '$& stroke="#D9C08A" stroke-width=".9"') : svg;
}
