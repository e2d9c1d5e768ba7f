import { sortBy } from "es-toolkit";

import { isBookable } from "./animals";
import { listCurrentHealthRecords } from "./health";
import type { RecordCache } from "../offline/RecordCache";
import { getDueStatus } from "../rules/health";
import { countDaysBetween } from "../rules/time";
import type { HealthRecordRead } from "../types/api";

interface DueEntry {
  record: HealthRecordRead;
  /** Days between today and the next due date, in either direction. */
  dayDistance: number;
}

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

/** The key is an animal's record list, which keeps its identity until one of them changes. */
const entriesByRecords = new WeakMap<object, { today: string; entries: DueEntry[] }>();

function listDueEntries(cache: RecordCache, animalId: string, today: string): DueEntry[] {
  const records = cache.listByField("healthRecords", "animalId", animalId);
  const memoised = entriesByRecords.get(records);
  if (memoised?.today === today) return memoised.entries;

  const entries = listAnimalDueRecords(cache, animalId, today).map((record) => ({
    record,
    dayDistance: Math.abs(countDaysBetween(today, record.nextDueOn ?? today)),
  }));
  entriesByRecords.set(records, { today, entries });
  return entries;
}

const resultsByCache = new WeakMap<
  RecordCache,
  { inputs: unknown[]; records: HealthRecordRead[] }
>();

/**
 * Every living animal's overdue and soon due records, nearest to today first, so that clients who
 * left years ago do not hide this week's. Recomputed only when an input has changed.
 */
export function listDueHealthRecords(cache: RecordCache, today: string): HealthRecordRead[] {
  const animals = cache.listRecords("animals");
  const inputs = [animals, cache.listRecords("healthRecords"), today];
  const memoised = resultsByCache.get(cache);
  if (memoised?.inputs.every((input, index) => input === inputs[index])) return memoised.records;

  const records = animals
    .filter(isBookable)
    .flatMap(({ id }) => listDueEntries(cache, id, today))
    .sort((entry, other) => entry.dayDistance - other.dayDistance)
    .map(({ record }) => record);
  resultsByCache.set(cache, { inputs, records });
  return records;
}
