import { z } from "zod";

import { clockTimeField, dateField, longTextField, optionalLineField } from "../../../forms/fields";
import { t } from "../../../i18n/translate";
import { appointmentItemsField } from "../../scheduling/schemas/appointment";

export const MAX_PLANNED_SESSIONS = 100;

const sessionCountField = z.int().min(1).max(MAX_PLANNED_SESSIONS);

export const treatmentPlanSchema = z.object({
  goal: longTextField.min(1, t("validation.required")),
  plannedSessions: sessionCountField,
});

export const planSessionSchema = z.object({
  date: dateField,
  notes: longTextField,
  done: z.boolean(),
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

export type TreatmentPlanValues = z.output<typeof treatmentPlanSchema>;
export type PlanSessionValues = z.output<typeof planSessionSchema>;
export type SessionSeriesInput = z.input<typeof sessionSeriesSchema>;
export type SessionSeriesValues = z.output<typeof sessionSeriesSchema>;
