import { range } from "es-toolkit";
import { z } from "zod";

import type { HoursRule } from "../../../types/api";
import { findHoursError } from "../rules/hours";

export function hasHoursError(dayRules: readonly HoursRule[]): boolean {
  return dayRules.some((rule) => findHoursError(dayRules, rule) !== null);
}

/** days is indexed by weekday. A day without rules is closed. */
export const hoursSchema = z.object({
  days: z.custom<HoursRule[][]>().refine((days) => !days.some(hasHoursError)),
});

export type HoursValues = z.output<typeof hoursSchema>;

export function getHoursInput(rules: readonly HoursRule[]): HoursValues {
  return { days: range(7).map((weekday) => rules.filter((rule) => rule.weekday === weekday)) };
}
