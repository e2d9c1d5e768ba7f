import { z } from "zod";

import {
  createEnumField,
  dateField,
  longTextField,
  nameField,
  optionalDateField,
  optionalShortTextField,
} from "../../../forms/fields";
import { createWeightField, formatWeightInput } from "../../../forms/weights";
import { t } from "../../../i18n/translate";
import type {
  HealthRecordKind,
  HealthRecordRead,
  WeightEntryRead,
  WeightUnit,
} from "../../../types/api";
import { calculateRenewalDueDate } from "../rules/health";
import { areDatesOrdered, isPastOrSavedDate, isPlausibleWeight } from "../rules/plausibility";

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

export type WeightEntryValues = Pick<WeightEntryRead, "weightKg" | "measuredOn">;
type WeightEntryInput = Record<keyof WeightEntryValues, string>;

export function createWeightEntrySchema(
  today: string,
  { birthDate, savedRecord }: SchemaOptions<WeightEntryRead> = {},
): z.ZodType<WeightEntryValues, WeightEntryInput> {
  return z
    .object({
      weightKg: createWeightField(savedRecord?.weightKg).pipe(z.number(t("validation.required"))),
      measuredOn: dateField,
    })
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

export function getWeightEntryInput(
  today: string,
  entry: WeightEntryRead | undefined,
  weightUnit: WeightUnit,
): WeightEntryInput {
  return {
    weightKg: formatWeightInput(entry?.weightKg, weightUnit),
    measuredOn: entry?.measuredOn ?? today,
  };
}
