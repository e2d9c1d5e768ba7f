import { range } from "es-toolkit";

import { addDays, getWeekday } from "../../../time/time";
import type { PlanStatus, TreatmentPlanRead } from "../../../types/api";

export interface SessionRecurrence {
  firstDate: string;
  /** 0 is Monday. */
  weekdays: readonly number[];
  intervalWeeks: number;
  sessionCount: number;
}

/** A stopped plan stays stopped until a member resumes it. */
export function calculatePlanStatus(
  { status, plannedSessions }: Pick<TreatmentPlanRead, "status" | "plannedSessions">,
  doneCount: number,
): PlanStatus {
  if (status === "stopped") return "stopped";
  return doneCount >= plannedSessions ? "completed" : "active";
}

/** Weeks are counted from firstDate, which has a session only if it falls on one of weekdays. */
export function listSessionDates({
  firstDate,
  weekdays,
  intervalWeeks,
  sessionCount,
}: SessionRecurrence): string[] {
  const firstWeekDates = range(7)
    .map((dayIndex) => addDays(firstDate, dayIndex))
    .filter((date) => weekdays.includes(getWeekday(date)));
  return range(sessionCount)
    .flatMap((repeatIndex) =>
      firstWeekDates.map((date) => addDays(date, repeatIndex * intervalWeeks * 7)),
    )
    .slice(0, sessionCount);
}
