import { SEXES, SPECIES } from "@faunaday/shared/domains/records/schemas/animal";
import { t } from "@faunaday/shared/i18n/translate";
import type { AnimalRead } from "@faunaday/shared/types/api";

import { SpeciesArtwork } from "@/components/icons/SpeciesArtwork";

export const SPECIES_OPTIONS = SPECIES.map((species) => ({
  value: species,
  label: t(`animals.species.${species}`),
  leading: <SpeciesArtwork species={species} size={22} />,
}));

export const SEX_OPTIONS = SEXES.map((sex) => ({ value: sex, label: t(`animals.sexes.${sex}`) }));

export const NEUTERED_OPTIONS = [
  { value: true, label: t("animals.neutered.yes") },
  { value: false, label: t("animals.neutered.no") },
  { value: null, label: t("animals.neutered.unknown") },
];

export function formatBreed(animal: Pick<AnimalRead, "breed" | "species">): string {
  return animal.breed ?? t(`animals.species.${animal.species}`);
}
