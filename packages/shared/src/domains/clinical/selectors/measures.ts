import type { SessionEntry } from "./treatmentPlans";
import type { PlanSessionRead } from "../../../types/api";

export interface MeasureReading {
  ordinal: number;
  date: string;
  value: number;
}

export function findMeasuredValue(
  session: PlanSessionRead | undefined,
  measureId: string,
): number | undefined {
  return session?.measurements.find((measurement) => measurement.measureId === measureId)?.value;
}

/** In the order of entries. A missed session has no reading. */
export function listReadings(
  entries: readonly SessionEntry[],
  measureId: string,
): MeasureReading[] {
  return entries.flatMap(({ session, ordinal, date }) => {
    const value = findMeasuredValue(session, measureId);
    return value === undefined || ordinal === undefined ? [] : { ordinal, date, value };
  });
}

/** The entries before sessionId or, for a session that is not saved yet, those up to date. */
export function listEarlierEntries(
  entries: readonly SessionEntry[],
  sessionId: string,
  date: string,
): SessionEntry[] {
  const index = entries.findIndex(({ session }) => session.id === sessionId);
  return entries
    .filter((entry, entryIndex) => (index >= 0 ? entryIndex < index : entry.date <= date))
    .filter(({ state }) => state !== "missed");
}
