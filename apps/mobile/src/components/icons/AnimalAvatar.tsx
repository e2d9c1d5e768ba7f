import type { AnimalRead, MediaRead } from "@faunaday/shared/types/api";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { useMediaFile } from "@/stores/media";
import { useRecord } from "@/stores/records";
import { useColors } from "@/theme/useColors";

import { SpeciesTile, TILE_RADIUS_RATIO } from "./SpeciesArtwork";
import { Photo } from "../ui/Photo";

interface AnimalAvatarProps {
  animal: Pick<AnimalRead, "species" | "profileMediaId"> | undefined;
  size?: number;
}

/** Covers the artwork once it has loaded, also where the photo is transparent. */
function ProfilePhoto({ media, size }: { media: MediaRead; size: number }): ReactNode {
  const { uri } = useMediaFile(media, "thumbnail");
  const [loadedUri, setLoadedUri] = useState<string>();
  const colors = useColors();
  if (!uri) return null;
  return (
    <View
      aria-hidden
      className="absolute inset-0 overflow-hidden"
      style={{
        borderRadius: size * TILE_RADIUS_RATIO,
        backgroundColor: loadedUri === uri ? colors.accentSoft : undefined,
      }}
    >
      <Photo uri={uri} onLoad={() => setLoadedUri(uri)} />
    </View>
  );
}

/** Shows the species' artwork unless the device has the animal's profile photo. */
export function AnimalAvatar({ animal, size = 44 }: AnimalAvatarProps): ReactNode {
  const media = useRecord("media", animal?.profileMediaId);
  return (
    <SpeciesTile species={animal?.species ?? "other"} size={size}>
      {media && !media.deletedAt && <ProfilePhoto media={media} size={size} />}
    </SpeciesTile>
  );
}
