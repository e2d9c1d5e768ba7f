import type { Coat } from "@faunaday/shared/domains/records/rules/coats";
import type { Species } from "@faunaday/shared/types/api";
import { createEnumLookup } from "@faunaday/shared/types/enums";
import { Image } from "expo-image";
import type { PropsWithChildren, ReactNode } from "react";
import { View, type ImageRequireSource } from "react-native";

import { COAT_BITMAPS } from "./coatBitmaps";

/** `npm run generate:artwork` renders these from scripts/speciesSvg.ts. */
const getSpeciesBitmap = createEnumLookup<Species, ImageRequireSource>(
  {
    dog: require("../../../assets/species/dog.png"),
    cat: require("../../../assets/species/cat.png"),
    rabbit: require("../../../assets/species/rabbit.png"),
    bird: require("../../../assets/species/bird.png"),
    horse: require("../../../assets/species/horse.png"),
    other: require("../../../assets/species/other.png"),
  },
  require("../../../assets/species/other.png"),
);

export const TILE_RADIUS_RATIO = 0.28;

interface ArtworkProps {
  species: Species;
  coat?: Coat;
  size: number;
}

/**
 * One image, because a drawing would add a dozen views to every list row. The artwork of "other" is
 * the paw, which is also the app's mark.
 */
export function SpeciesArtwork({ species, coat, size }: ArtworkProps): ReactNode {
  const coatBitmap = coat && COAT_BITMAPS[species]?.[coat];
  return (
    <Image
      accessible={false}
      accessibilityLabel=""
      draggable={false}
      cachePolicy="memory"
      source={coatBitmap ?? getSpeciesBitmap(species)}
      style={{ width: size, height: size }}
    />
  );
}

export function SpeciesTile({
  species,
  coat,
  size,
  children,
}: PropsWithChildren<ArtworkProps>): ReactNode {
  return (
    <View
      className="items-center justify-center bg-accentSoft"
      style={{ width: size, height: size, borderRadius: size * TILE_RADIUS_RATIO }}
    >
      <SpeciesArtwork species={species} coat={coat} size={size * 0.84} />
      {children}
    </View>
  );
}
