import { compact, uniq } from "es-toolkit";
import { z } from "zod";

import { optionalGramsField } from "./litterWeights";
import {
  clockTimeField,
  dateField,
  nameField,
  optionalShortTextField,
} from "../../../forms/fields";
import { t } from "../../../i18n/translate";
import { toClockTime, toLocalDate } from "../../../time/time";
import type { LitterRead, Species } from "../../../types/api";
import { SEXES } from "../../records/schemas/animal";
import { formatYoungName } from "../formatters/litters";
import { COLLAR_COLORS, findUnusedCollarColor } from "../rules/collars";
import type { LitterSummary } from "../selectors/litters";

export const MAX_NEW_YOUNG_COUNT = 24;

const newbornFields = z.object({
  sex: z.enum(SEXES),
  collarColor: z.enum(COLLAR_COLORS).nullable().default(null),
  grams: optionalGramsField,
});

const birthFields = newbornFields.extend({
  bornOn: dateField,
  birthTime: clockTimeField,
  isStillborn: z.boolean(),
});

const youngFields = z.object({
  bornOn: dateField,
  breed: optionalShortTextField,
  young: z
    .array(newbornFields.extend({ name: nameField, coatColor: optionalShortTextField }))
    .min(1)
    .max(MAX_NEW_YOUNG_COUNT),
});

export type BirthValues = z.output<typeof birthFields>;
export type YoungInput = z.input<typeof youngFields>;
export type YoungValues = z.output<typeof youngFields>;
export type YoungRowInput = YoungInput["young"][number];

function createBirthDateCheck({ matedOn }: LitterRead, today: string) {
  return ({ bornOn }: { bornOn: string }, context: z.RefinementCtx): void => {
    const addIssue = (message: string): void =>
      context.addIssue({ code: "custom", path: ["bornOn"], message });
    if (matedOn && bornOn < matedOn) addIssue(t("breeding.litter.beforeMating"));
    if (bornOn > today) addIssue(t("animals.validation.futureDate"));
  };
}

export function createYoungSchema(litter: LitterRead, today: string): typeof youngFields {
  return youngFields.superRefine(createBirthDateCheck(litter, today));
}

export function createBirthSchema(litter: LitterRead, today: string): typeof birthFields {
  return birthFields.superRefine(createBirthDateCheck(litter, today));
}

/** Names the row "Puppy 3" after two siblings, or with a higher number if that name is in use. */
export function getYoungRowInput(
  species: Species,
  siblings: readonly { name: string }[],
): YoungRowInput {
  const usedNames = new Set(siblings.map(({ name }) => name));
  let number = siblings.length + 1;
  while (usedNames.has(formatYoungName(species, number))) number += 1;
  return {
    name: formatYoungName(species, number),
    sex: "unknown",
    collarColor: null,
    coatColor: "",
    grams: "",
  };
}

export function getLitterBreed({ dam, sire, young }: LitterSummary): string {
  return young[0]?.breed ?? uniq(compact([dam?.breed, sire?.breed])).join(" × ");
}

export function getYoungInput(summary: LitterSummary, today: string): YoungInput {
  return {
    bornOn: summary.litter.bornOn ?? today,
    breed: getLitterBreed(summary),
    young: [getYoungRowInput(summary.species, summary.young)],
  };
}

export function getBirthInput(
  { young }: LitterSummary,
  nowMs: number,
  timezone: string,
): z.input<typeof birthFields> {
  return {
    sex: "unknown",
    collarColor: findUnusedCollarColor(young) ?? null,
    grams: "",
    bornOn: toLocalDate(nowMs, timezone),
    birthTime: toClockTime(nowMs, timezone),
    isStillborn: false,
  };
}
