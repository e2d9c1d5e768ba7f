import type { AnimalRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";

export function AnimalBreedingSection(_props: { animal: AnimalRead }): ReactNode {
  return null;
}
