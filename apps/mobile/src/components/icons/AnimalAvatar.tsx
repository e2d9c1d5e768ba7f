import { getCollarColor } from "@faunaday/shared/domains/breeding/rules/collars";
import { getCoat } from "@faunaday/shared/domains/records/rules/coats";
import type { AnimalRead, MediaRead } from "@faunaday/shared/types/api";
import Flower2 from "lucide-react-native/icons/flower-2";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { useMediaFile } from "@/stores/media";
import { useRecord } from "@/stores/records";
import { collarColors } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

import { CollarRing } from "./CollarRing";
import { SpeciesTile, TILE_RADIUS_RATIO } from "./SpeciesArtwork";
import { Icon } from "../ui/Icon";
import { Photo } from "../ui/Photo";

interface AnimalAvatarProps {
  animal: AnimalRead | undefined;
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

/** The profile photo if the device has it, else a collar, the species' artwork or a deceased mark. */
export function AnimalAvatar({ animal, size = 44 }: AnimalAvatarProps): ReactNode {
  const media = useRecord("media", animal?.profileMediaId);
  const photo = media && !media.deletedAt && <ProfilePhoto media={media} size={size} />;

  if (animal?.deceasedOn)
    return (
      <View
        className="items-center justify-center bg-surfaceMuted"
        style={{ width: size, height: size, borderRadius: size * TILE_RADIUS_RATIO }}
      >
        <Icon icon={Flower2} color="outline" size={size / 2} />
        {photo}
      </View>
    );
  const collarColor = animal?.litterId && animal.clientId === null && getCollarColor(animal);
  if (collarColor && !photo) return <CollarRing color={collarColor} size={size} />;
  return (
    <SpeciesTile species={animal?.species ?? "other"} coat={animal && getCoat(animal)} size={size}>
      {photo}
      {collarColor ? (
        <View
          className="absolute inset-0 border-[3px]"
          style={{ borderColor: collarColors[collarColor], borderRadius: size * TILE_RADIUS_RATIO }}
        />
      ) : null}
    </SpeciesTile>
  );
}
