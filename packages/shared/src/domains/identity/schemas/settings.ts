import { z } from "zod";

import { businessTypesField } from "./onboarding";
import { nameField, optionalLineField } from "../../../forms/fields";
import type { LocationCreate, OrganisationUpdate, TreatmentTypeCreate } from "../../../types/api";

export const TREATMENT_MINUTES_LIMITS = { minimum: 5, maximum: 600 };

export const businessSchema = z.object({
  name: nameField,
  countryCode: z.string().nullable(),
  businessTypes: businessTypesField,
}) satisfies z.ZodType<OrganisationUpdate>;

export type BusinessValues = z.output<typeof businessSchema>;

export const treatmentTypeSchema = z.object({
  name: nameField,
  colorHex: z.string(),
  defaultMinutes: z
    .int()
    .min(TREATMENT_MINUTES_LIMITS.minimum)
    .max(TREATMENT_MINUTES_LIMITS.maximum),
  active: z.boolean(),
  isBookableOnline: z.boolean(),
}) satisfies z.ZodType<TreatmentTypeCreate>;

export type TreatmentTypeValues = z.output<typeof treatmentTypeSchema>;

export const locationSchema = z.object({
  name: nameField,
  address: optionalLineField,
  timezone: nameField,
}) satisfies z.ZodType<LocationCreate>;

export type LocationValues = z.output<typeof locationSchema>;
