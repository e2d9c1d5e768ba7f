import { sortBy } from "es-toolkit";

import { isBookable } from "./animals";
import { listCurrentHealthRecords } from "./health";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { HealthRecordRead } from "../../../types/api";
import { getDueStatus, type DueStatus } from "../rules/health";

/** The animal's current records that are overdue or due soon, earliest due date first. */
export function listAnimalDueRecords(
  cache: RecordCache,
  animalId: string,
  today: string,
): HealthRecordRead[] {
  const records = listCurrentHealthRecords(cache, animalId).filter(
    (record) => getDueStatus(record, today) !== "upToDate",
  );
  return sortBy(records, ["nextDueOn"]);
}

function getDueDateKeys({ nextDueOn }: HealthRecordRead): number[] {
  return nextDueOn ? [Date.parse(nextDueOn)] : [];
}

function isDue(cache: RecordCache, record: HealthRecordRead, today: string): boolean {
  if (getDueStatus(record, today) === "upToDate") return false;
  const animal = cache.getRecord("animals", record.animalId);
  return (
    animal !== undefined &&
    isBookable(animal) &&
    // The buyer is responsible for repeating a dose that was given before the hand-over.
    !(animal.handedOverOn && record.givenOn <= animal.handedOverOn) &&
    listCurrentHealthRecords(cache, animal.id).includes(record)
  );
}

/**
 * Every bookable animal's overdue and soon due records, sorted by the distance of nextDueOn from
 * today, so that long overdue records do not exhaust limit.
 */
export function listDueHealthRecords(
  cache: RecordCache,
  today: string,
  { limit = Infinity, status }: { limit?: number; status?: DueStatus } = {},
): HealthRecordRead[] {
  const todayMs = Date.parse(today);
  const dueTimesMs = cache
    .listKeys("healthRecords", getDueDateKeys)
    .sort(
      (timeMs, otherMs) =>
        Math.abs(timeMs - todayMs) - Math.abs(otherMs - todayMs) || timeMs - otherMs,
    );
  const records: HealthRecordRead[] = [];
  for (const dueTimeMs of dueTimesMs) {
    if (records.length >= limit) break;
    const dateRecords = cache.listByKey("healthRecords", getDueDateKeys, dueTimeMs);
    records.push(
      ...sortBy(
        dateRecords.filter(
          (record) =>
            (!status || getDueStatus(record, today) === status) && isDue(cache, record, today),
        ),
        ["id"],
      ),
    );
  }
  return records.slice(0, limit);
}
