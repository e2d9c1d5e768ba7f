import { compact, uniq } from "es-toolkit";
import { z } from "zod";

import { optionalGramsField } from "./litterWeights";
import { dateField, nameField, optionalShortTextField } from "../../../forms/fields";
import { t } from "../../../i18n/translate";
import type { LitterRead, Species } from "../../../types/api";
import { SEXES } from "../../records/schemas/animal";
import { formatYoungName } from "../formatters/litters";
import type { LitterSummary } from "../selectors/litters";

export const MAX_NEW_YOUNG_COUNT = 24;

const youngFields = z.object({
  bornOn: dateField,
  breed: optionalShortTextField,
  young: z
    .array(
      z.object({
        name: nameField,
        sex: z.enum(SEXES),
        coatColor: optionalShortTextField,
        grams: optionalGramsField,
      }),
    )
    .min(1)
    .max(MAX_NEW_YOUNG_COUNT),
});

export type YoungInput = z.input<typeof youngFields>;
export type YoungValues = z.output<typeof youngFields>;
export type YoungRowInput = YoungInput["young"][number];

export function createYoungSchema({ matedOn }: LitterRead, today: string): typeof youngFields {
  return youngFields
    .refine(({ bornOn }) => !matedOn || bornOn >= matedOn, {
      path: ["bornOn"],
      message: t("breeding.litter.beforeMating"),
    })
    .refine(({ bornOn }) => bornOn <= today, {
      path: ["bornOn"],
      message: t("animals.validation.futureDate"),
    });
}

/** Names the row "Puppy 3" after two siblings, or with a higher number if that name is in use. */
export function getYoungRowInput(
  species: Species,
  siblings: readonly { name: string }[],
): YoungRowInput {
  const usedNames = new Set(siblings.map(({ name }) => name));
  let number = siblings.length + 1;
  while (usedNames.has(formatYoungName(species, number))) number += 1;
  return { name: formatYoungName(species, number), sex: "unknown", coatColor: "", grams: "" };
}

export function getYoungInput(
  { litter, dam, sire, species, young }: LitterSummary,
  today: string,
): YoungInput {
  return {
    bornOn: litter.bornOn ?? today,
    breed: young[0]?.breed ?? uniq(compact([dam?.breed, sire?.breed])).join(" × "),
    young: [getYoungRowInput(species, young)],
  };
}
