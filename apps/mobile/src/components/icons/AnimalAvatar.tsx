import type { AnimalRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";

import { SpeciesTile } from "./SpeciesArtwork";

interface AnimalAvatarProps {
  animal: Pick<AnimalRead, "species" | "profileMediaId"> | undefined;
  size?: number;
}

export function AnimalAvatar({ animal, size = 44 }: AnimalAvatarProps): ReactNode {
  return <SpeciesTile species={animal?.species ?? "other"} size={size} />;
}
