import { addDays, countDaysBetween, getMonthStart } from "../../../time/time";
import type { HealthRecordRead } from "../../../types/api";

const AVERAGE_MONTH_DAYS = 365.25 / 12;
const MAX_DUE_NOTICE_DAYS = 30;

/** Limits the notice period, because a fixed one would cover a monthly dose's whole interval. */
const DUE_NOTICE_SHARE_OF_INTERVAL = 0.25;

export type DueStatus = "overdue" | "dueSoon" | "upToDate";

/** The kinds of health record that are not doses, and are never due. */
export type BreedingKind = "heat" | "health_test";

export function isBreedingKind(kind: string | undefined): kind is BreedingKind {
  return kind === "heat" || kind === "health_test";
}

export interface DoseInterval {
  count: number;
  unit: "weeks" | "months" | "years";
}

/** Records with the same normalised name are doses of the same vaccination or treatment. */
export function normaliseHealthRecordName(name: string): string {
  return name.trim().toLowerCase().replace(/\s+/g, " ");
}

export function haveSameName(record: { name: string }, otherRecord: { name: string }): boolean {
  return normaliseHealthRecordName(record.name) === normaliseHealthRecordName(otherRecord.name);
}

/** A record without a next due date stays up to date. */
export function getDueStatus(
  { givenOn, nextDueOn }: Pick<HealthRecordRead, "givenOn" | "nextDueOn">,
  today: string,
): DueStatus {
  if (nextDueOn === null) return "upToDate";
  if (nextDueOn < today) return "overdue";
  const noticeDays = Math.min(
    MAX_DUE_NOTICE_DAYS,
    countDaysBetween(givenOn, nextDueOn) * DUE_NOTICE_SHARE_OF_INTERVAL,
  );
  return countDaysBetween(today, nextDueOn) <= noticeDays ? "dueSoon" : "upToDate";
}

/** A day that the resulting month lacks becomes that month's last day. */
export function addDoseInterval(date: string, { count, unit }: DoseInterval): string {
  if (unit === "weeks") return addDays(date, count * 7);
  const monthCount = unit === "years" ? count * 12 : count;
  const sameDay = addDays(getMonthStart(date, monthCount), Number(date.slice(8)) - 1);
  const lastDay = addDays(getMonthStart(date, monthCount + 1), -1);
  return sameDay < lastDay ? sameDay : lastDay;
}

/** The next due date of a dose that repeats an earlier dose's interval. */
export function calculateRenewalDueDate(
  { givenOn, nextDueOn }: Pick<HealthRecordRead, "givenOn" | "nextDueOn">,
  renewedOn: string,
): string | null {
  if (nextDueOn === null) return null;
  const dayCount = countDaysBetween(givenOn, nextDueOn);
  const monthInterval: DoseInterval = {
    count: Math.round(dayCount / AVERAGE_MONTH_DAYS),
    unit: "months",
  };
  return addDoseInterval(givenOn, monthInterval) === nextDueOn
    ? addDoseInterval(renewedOn, monthInterval)
    : addDays(renewedOn, dayCount);
}
