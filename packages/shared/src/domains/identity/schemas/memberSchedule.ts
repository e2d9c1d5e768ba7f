import { sortBy } from "es-toolkit";
import { z } from "zod";

import { t } from "../../../i18n/translate";
import type { LocationRead, MembershipRead, WeekdayRange } from "../../../types/api";
import { filterByKind } from "../rules/hoursEditing";

export const memberScheduleSchema = z
  .object({
    takesAppointments: z.boolean(),
    hasWorkingHours: z.boolean(),
    rules: z.custom<WeekdayRange[]>(),
  })
  .refine(({ hasWorkingHours, rules }) => !hasWorkingHours || rules.length > 0, {
    path: ["rules"],
    message: t("staff.schedule.dayRequired"),
  })
  .refine(
    ({ hasWorkingHours, rules }) => !hasWorkingHours || rules.every(({ from, to }) => from < to),
    {
      path: ["rules"],
      message: t("settings.hours.needsFixing"),
    },
  )
  .transform(({ takesAppointments, hasWorkingHours, rules }) => ({
    takesAppointments,
    workingHours: hasWorkingHours ? sortBy(rules, ["weekday", "from"]) : [],
  }));

export type MemberScheduleValues = z.output<typeof memberScheduleSchema>;

/** A member without working hours starts from location's bookable hours. */
export function getMemberScheduleInput(
  { takesAppointments, workingHours }: MembershipRead,
  location: LocationRead,
): z.input<typeof memberScheduleSchema> {
  const hasWorkingHours = workingHours.length > 0;
  const rules = hasWorkingHours ? workingHours : filterByKind(location.hoursRules, "bookable");
  return {
    takesAppointments,
    hasWorkingHours,
    rules: rules.map(({ weekday, from, to }) => ({ weekday, from, to })),
  };
}
