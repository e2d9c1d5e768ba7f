import { z } from "zod";

import { createEnumField, nameField } from "../../../forms/fields";
import { t } from "../../../i18n/translate";
import type { BusinessType, OrganisationCreate } from "../../../types/api";

export const BUSINESS_TYPES = [
  "grooming",
  "boarding",
  "clinic",
  "freelance_vet",
  "physio",
  "breeder",
] as const;

export const businessTypesField = z
  .array(createEnumField<BusinessType>())
  .min(1, t("onboarding.businessTypeRequired"));

export const onboardingSchema = z.object({
  name: nameField,
  countryCode: z.string().nullable(),
  businessTypes: businessTypesField,
  isBillingEnabled: z.boolean(),
  location: z.object({ name: nameField, timezone: nameField }),
}) satisfies z.ZodType<OrganisationCreate>;

export type OnboardingValues = z.output<typeof onboardingSchema>;
