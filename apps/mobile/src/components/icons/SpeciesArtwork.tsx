import type { Species } from "@faunaday/shared/types/api";
import { memoize } from "es-toolkit";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { parse, SvgAst } from "react-native-svg";

import { SPECIES_SVG } from "./speciesSvg";

const parseArtwork = memoize((species: Species) => parse(SPECIES_SVG[species]));

interface ArtworkProps {
  species: Species;
  size: number;
}

/** The artwork of "other" is the paw, which is also the app's mark. */
export const SpeciesArtwork = memo(function SpeciesArtwork({
  species,
  size,
}: ArtworkProps): ReactNode {
  return (
    <View aria-hidden>
      <SvgAst ast={parseArtwork(species)} override={{ width: size, height: size }} />
    </View>
  );
});

export function SpeciesTile({ species, size }: ArtworkProps): ReactNode {
  return (
    <View
      className="items-center justify-center bg-accentSoft"
      style={{ width: size, height: size, borderRadius: size * 0.28 }}
    >
      <SpeciesArtwork species={species} size={size * 0.84} />
    </View>
  );
}
