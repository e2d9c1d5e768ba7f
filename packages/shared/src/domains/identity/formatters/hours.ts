import { range, sortBy } from "es-toolkit";

import { formatClockTime, formatWeekday } from "../../../formatters/dates";
import { getDeviceLocale } from "../../../formatters/locale";
import { t } from "../../../i18n/translate";
import type { HoursRule, MembershipRead, WeekdayRange } from "../../../types/api";

/** The seven weekday numbers, starting with the device's first day of the week. */
export function listDisplayWeekdays(): number[] {
  return range(7).map((offset) => (getDeviceLocale().firstWeekday + offset) % 7);
}

/** "9:00–13:00, 14:00–18:00" */
export function formatHoursRanges(rules: readonly WeekdayRange[]): string {
  return sortBy(rules, ["from"])
    .map(({ from, to }) => `${formatClockTime(from)}–${formatClockTime(to)}`)
    .join(", ");
}

function listDayNames(rules: readonly WeekdayRange[]): string[] {
  return listDisplayWeekdays()
    .filter((weekday) => rules.some((rule) => rule.weekday === weekday))
    .map((weekday) => formatWeekday(weekday, "weekday"));
}

/** "Works Mon, Tue, Thu" */
export function formatMemberSchedule({ takesAppointments, workingHours }: MembershipRead): string {
  if (!takesAppointments) return t("staff.schedule.noAppointments");
  if (workingHours.length === 0) return t("staff.schedule.unrestricted");
  return t("staff.schedule.workingDays", { days: listDayNames(workingHours).join(", ") });
}

/** "Open Mon, Tue, Thu" */
export function formatOpenDays(rules: readonly HoursRule[]): string {
  const dayNames = listDayNames(rules);
  if (dayNames.length === 0) return t("settings.hours.unrestrictedTitle");
  if (dayNames.length === 7) return t("settings.hours.openDaily");
  return t("settings.hours.openDays", { days: dayNames.join(", ") });
}
