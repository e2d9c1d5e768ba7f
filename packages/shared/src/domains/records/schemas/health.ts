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

export const HEALTH_RECORD_KINDS = ["vaccination", "parasite_treatment"] as const;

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

export function createHealthRecordSchema(today: string): typeof healthRecordFields {
  return healthRecordFields
    .refine(({ givenOn }) => givenOn <= today, {
      path: ["givenOn"],
      message: t("animals.validation.futureDate"),
    })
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

export function createWeightEntrySchema(today: string): typeof weightEntryFields {
  return weightEntryFields.refine(({ measuredOn }) => measuredOn <= today, {
    path: ["measuredOn"],
    message: t("animals.validation.futureDate"),
  });
}

export function getWeightEntryInput(today: string, entry?: WeightEntryRead): WeightEntryInput {
  return {
    weightKg: entry ? formatDecimal(entry.weightKg) : "",
    measuredOn: entry?.measuredOn ?? today,
  };
}
