import { z } from "zod";

import { businessTypesField } from "./onboarding";
import {
  createEnumField,
  nameField,
  optionalEmailField,
  optionalLineField,
  optionalShortTextField,
} from "../../../forms/fields";
import { t } from "../../../i18n/translate";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type {
  LocationCreate,
  MembershipUpdate,
  OrganisationUpdate,
  TreatmentTypeCreate,
  TreatmentTypeRead,
  WeightUnit,
} from "../../../types/api";

export const TREATMENT_MINUTES_LIMITS = { minimum: 5, maximum: 600 };

export const businessSchema = z.object({
  name: nameField,
  countryCode: z.string().nullable(),
  weightUnit: createEnumField<WeightUnit>().nullable(),
  businessTypes: businessTypesField,
}) satisfies z.ZodType<OrganisationUpdate>;

export type BusinessValues = z.output<typeof businessSchema>;

export const letterheadSchema = z.object({
  phone: optionalShortTextField,
  email: optionalEmailField,
  documentFooter: optionalShortTextField,
}) satisfies z.ZodType<OrganisationUpdate>;

export type LetterheadValues = z.output<typeof letterheadSchema>;

export const credentialsSchema = z.object({
  credentials: optionalShortTextField,
}) satisfies z.ZodType<MembershipUpdate>;

export type CredentialsValues = z.output<typeof credentialsSchema>;

const treatmentTypeFields = z.object({
  name: nameField,
  colorHex: z.string(),
  defaultMinutes: z
    .int()
    .min(TREATMENT_MINUTES_LIMITS.minimum)
    .max(TREATMENT_MINUTES_LIMITS.maximum),
  active: z.boolean(),
  isBookableOnline: z.boolean(),
}) satisfies z.ZodType<TreatmentTypeCreate>;

export type TreatmentTypeValues = z.output<typeof treatmentTypeFields>;

function normaliseName(name: string): string {
  return name.normalize().replace(/\s+/g, " ").toLowerCase();
}

export function createTreatmentTypeSchema(
  cache: RecordCache,
  savedType?: TreatmentTypeRead,
): typeof treatmentTypeFields {
  function isNameTaken(name: string): boolean {
    return cache
      .listRecords("treatmentTypes")
      .some(
        (type) => type.id !== savedType?.id && normaliseName(type.name) === normaliseName(name),
      );
  }

  return treatmentTypeFields.refine(({ name }) => name === savedType?.name || !isNameTaken(name), {
    path: ["name"],
    message: t("validation.treatmentNameTaken"),
  });
}

export const locationSchema = z.object({
  name: nameField,
  address: optionalLineField,
  timezone: nameField,
}) satisfies z.ZodType<LocationCreate>;

export type LocationValues = z.output<typeof locationSchema>;
