import { z } from "zod";

import {
  clockTimeField,
  dateField,
  longTextField,
  nameField,
  optionalDateField,
  optionalLineField,
  shortTextField,
} from "../../../forms/fields";
import { t } from "../../../i18n/translate";
import { appointmentItemsField } from "../../scheduling/schemas/appointment";

export const MAX_PLANNED_SESSIONS = 100;
export const MAX_MEASURE_COUNT = 4;
const UNIT_MAX_LENGTH = 10;
const MAX_MEASURED_VALUE = 99_999;

const sessionCountField = z.int().min(1).max(MAX_PLANNED_SESSIONS);

const measureField = z.object({
  measureId: z.string(),
  name: nameField,
  unit: shortTextField.max(
    UNIT_MAX_LENGTH,
    t("validation.tooLong", { maxLength: UNIT_MAX_LENGTH }),
  ),
});

/** Accepts a decimal comma. A third decimal is rejected, because "1,200" is ambiguous. */
export const measuredValueField = z
  .string()
  .overwrite((text) => text.replace(/[°%]\s*$/, "").trim())
  .regex(/^(-?(\d+([.,]\d{0,2})?|[.,]\d{1,2}))?$/, t("treatmentPlans.measures.invalidValue"))
  .transform((text) => (text === "" ? null : Number(text.replace(",", "."))))
  .refine(
    (value) => Math.abs(value ?? 0) <= MAX_MEASURED_VALUE,
    t("treatmentPlans.measures.valueTooLarge", { maximum: MAX_MEASURED_VALUE }),
  );

export const treatmentPlanSchema = z.object({
  goal: longTextField.min(1, t("validation.required")),
  plannedSessions: sessionCountField,
  referringVet: optionalLineField,
  consentOn: optionalDateField,
  homeExercises: longTextField,
  measures: z
    .array(measureField)
    .max(MAX_MEASURE_COUNT, t("treatmentPlans.measures.tooMany", { maximum: MAX_MEASURE_COUNT })),
});

export const planSessionSchema = z.object({
  date: dateField,
  notes: longTextField,
  measurements: z
    .array(z.object({ measureId: z.string(), value: measuredValueField }))
    .transform((items) =>
      items.flatMap(({ measureId, value }) => (value === null ? [] : { measureId, value })),
    ),
});

export const sessionSeriesSchema = z
  .object({
    items: appointmentItemsField,
    firstDate: dateField,
    clockTime: clockTimeField,
    weekdays: z.array(z.number()).min(1, t("treatmentPlans.series.weekdayRequired")),
    intervalWeeks: z.number(),
    sessionCount: sessionCountField,
    staffUserId: z.string(),
    place: z.enum(["onsite", "home"]),
    address: optionalLineField,
  })
  .refine(({ place, address }) => place === "onsite" || address !== null, {
    path: ["address"],
    message: t("appointments.editor.addressRequired"),
  });

export type TreatmentPlanInput = z.input<typeof treatmentPlanSchema>;
export type TreatmentPlanValues = z.output<typeof treatmentPlanSchema>;
export type PlanSessionInput = z.input<typeof planSessionSchema>;
export type PlanSessionValues = z.output<typeof planSessionSchema>;
export type SessionSeriesInput = z.input<typeof sessionSeriesSchema>;
export type SessionSeriesValues = z.output<typeof sessionSeriesSchema>;
