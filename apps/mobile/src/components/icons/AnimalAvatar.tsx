import type { AnimalRead, MediaRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useMediaFile } from "@/stores/media";
import { useRecord } from "@/stores/records";

import { SpeciesTile } from "./SpeciesArtwork";
import { Photo } from "../ui/Photo";

interface AnimalAvatarProps {
  animal: Pick<AnimalRead, "species" | "profileMediaId"> | undefined;
  size?: number;
}

interface ProfilePhotoProps {
  media: MediaRead;
  size: number;
  fallback: ReactNode;
}

function ProfilePhoto({ media, size, fallback }: ProfilePhotoProps): ReactNode {
  const { uri } = useMediaFile(media, "thumbnail");
  if (!uri) return fallback;
  return (
    <View
      aria-hidden
      className="overflow-hidden bg-accentSoft"
      style={{ width: size, height: size, borderRadius: size * 0.28 }}
    >
      <Photo uri={uri} />
    </View>
  );
}

/** Shows the species' artwork unless the device has the animal's profile photo. */
export function AnimalAvatar({ animal, size = 44 }: AnimalAvatarProps): ReactNode {
  const media = useRecord("media", animal?.profileMediaId);
  const artwork = <SpeciesTile species={animal?.species ?? "other"} size={size} />;
  return media && !media.deletedAt ? (
    <ProfilePhoto media={media} size={size} fallback={artwork} />
  ) : (
    artwork
  );
}
