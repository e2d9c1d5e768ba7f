import { z } from "zod";

import { formatDecimal } from "../../../formatters/quantities";
import {
  createEnumField,
  dateField,
  longTextField,
  nameField,
  optionalDateField,
  optionalShortTextField,
  optionalWeightField,
} from "../../../forms/fields";
import { t } from "../../../i18n/translate";
import type { HealthRecordKind, HealthRecordRead, WeightEntryRead } from "../../../types/api";
import { calculateRenewalDueDate } from "../rules/health";
import {
  areDatesOrdered,
  isPastOrSavedDate,
  isPlausibleWeight,
  MIN_WEIGHT_KG,
} from "../rules/plausibility";

export const HEALTH_RECORD_KINDS = ["vaccination", "parasite_treatment"] as const;

interface SchemaOptions<SavedRecord> {
  birthDate?: string | null;
  savedRecord?: SavedRecord;
}

const healthRecordFields = z.object({
  kind: createEnumField<HealthRecordKind>(),
  name: nameField,
  givenOn: dateField,
  nextDueOn: optionalDateField,
  batchNumber: optionalShortTextField,
  notes: longTextField,
});

export type HealthRecordInput = z.input<typeof healthRecordFields>;
export type HealthRecordValues = z.output<typeof healthRecordFields>;

export function createHealthRecordSchema(
  today: string,
  { birthDate, savedRecord }: SchemaOptions<HealthRecordRead> = {},
): typeof healthRecordFields {
  return healthRecordFields
    .refine(({ givenOn }) => isPastOrSavedDate(givenOn, today, savedRecord?.givenOn), {
      path: ["givenOn"],
      message: t("animals.validation.futureDate"),
    })
    .refine(
      ({ givenOn }) => givenOn === savedRecord?.givenOn || areDatesOrdered(birthDate, givenOn),
      { path: ["givenOn"], message: t("animals.validation.beforeBirth") },
    )
    .refine(({ givenOn, nextDueOn }) => nextDueOn === null || nextDueOn > givenOn, {
      path: ["nextDueOn"],
      message: t("health.errors.invalid_next_due_date"),
    });
}

export function getHealthRecordInput(
  today: string,
  record?: Partial<HealthRecordRead>,
): HealthRecordInput {
  return {
    kind: record?.kind ?? "vaccination",
    name: record?.name ?? "",
    givenOn: record?.givenOn ?? today,
    nextDueOn: record?.nextDueOn ?? "",
    batchNumber: record?.batchNumber ?? "",
    notes: record?.notes ?? "",
  };
}

export function getRenewalInput(today: string, previousDose: HealthRecordRead): HealthRecordInput {
  return getHealthRecordInput(today, {
    kind: previousDose.kind,
    name: previousDose.name,
    nextDueOn: calculateRenewalDueDate(previousDose, today),
  });
}

const weightEntryFields = z.object({
  weightKg: optionalWeightField.pipe(z.number(t("validation.required"))),
  measuredOn: dateField,
});

type WeightEntryInput = z.input<typeof weightEntryFields>;
export type WeightEntryValues = z.output<typeof weightEntryFields>;

export function createWeightEntrySchema(
  today: string,
  { birthDate, savedRecord }: SchemaOptions<WeightEntryRead> = {},
): typeof weightEntryFields {
  return weightEntryFields
    .refine(({ weightKg }) => isPlausibleWeight(weightKg, savedRecord?.weightKg), {
      path: ["weightKg"],
      message: t("validation.weightTooLow"),
    })
    .refine(({ measuredOn }) => isPastOrSavedDate(measuredOn, today, savedRecord?.measuredOn), {
      path: ["measuredOn"],
      message: t("animals.validation.futureDate"),
    })
    .refine(
      ({ measuredOn }) =>
        measuredOn === savedRecord?.measuredOn || areDatesOrdered(birthDate, measuredOn),
      { path: ["measuredOn"], message: t("animals.validation.beforeBirth") },
    );
}

/** formatDecimal rounds a weight below MIN_WEIGHT_KG to 0, which the form rejects. */
function formatWeightInput(weightKg: number): string {
  return weightKg < MIN_WEIGHT_KG ? String(weightKg) : formatDecimal(weightKg);
}

export function getWeightEntryInput(today: string, entry?: WeightEntryRead): WeightEntryInput {
  return {
    weightKg: entry ? formatWeightInput(entry.weightKg) : "",
    measuredOn: entry?.measuredOn ?? today,
  };
}
