import { z } from "zod";

import { dateField, longTextField, nameField, optionalShortTextField } from "../../../forms/fields";
import { t } from "../../../i18n/translate";
import type { AnimalRead, HealthRecordRead } from "../../../types/api";
import type { BreedingKind } from "../../records/rules/health";
import { areDatesOrdered } from "../../records/rules/plausibility";

const breedingRecordFields = z.object({
  name: nameField,
  givenOn: dateField,
  result: optionalShortTextField,
  notes: longTextField,
});

export type BreedingRecordValues = z.output<typeof breedingRecordFields>;

export function createBreedingRecordSchema(
  { birthDate }: AnimalRead,
  today: string,
): typeof breedingRecordFields {
  return breedingRecordFields
    .refine(({ givenOn }) => givenOn <= today, {
      path: ["givenOn"],
      message: t("animals.validation.futureDate"),
    })
    .refine(({ givenOn }) => areDatesOrdered(birthDate, givenOn), {
      path: ["givenOn"],
      message: t("animals.validation.beforeBirth"),
    });
}

export function getBreedingRecordInput(
  kind: BreedingKind,
  today: string,
  record?: HealthRecordRead,
): z.input<typeof breedingRecordFields> {
  return {
    name: record?.name ?? (kind === "heat" ? t("health.kinds.heat") : ""),
    givenOn: record?.givenOn ?? today,
    result: record?.result ?? "",
    notes: record?.notes ?? "",
  };
}
