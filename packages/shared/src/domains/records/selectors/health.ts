import { sortBy, uniqBy } from "es-toolkit";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { HealthRecordRead, WeightEntryRead } from "../../../types/api";
import type { AnyRecord } from "../../../types/records";
import { isBreedingKind, normaliseHealthRecordName } from "../rules/health";

/** An unsent record sorts last, because the server sets its createdAt only when it arrives. */
export function getCreationTimeMs(record: AnyRecord): number {
  return record.syncVersion === 0 ? Number.MAX_SAFE_INTEGER : Date.parse(record.createdAt);
}

/** Every dose, latest first. */
export function listHealthRecords(cache: RecordCache, animalId: string): HealthRecordRead[] {
  const records = cache
    .listByField("healthRecords", "animalId", animalId)
    .filter(({ kind }) => !isBreedingKind(kind));
  return sortBy(records, ["givenOn", getCreationTimeMs, "id"]).reverse();
}

/** The latest record of each name, latest first. Only these can be due. */
export function listCurrentHealthRecords(cache: RecordCache, animalId: string): HealthRecordRead[] {
  return uniqBy(listHealthRecords(cache, animalId), ({ name }) => normaliseHealthRecordName(name));
}

function getMeasurementTimeMs(entry: WeightEntryRead): number {
  return entry.measuredAt ? Date.parse(entry.measuredAt) : getCreationTimeMs(entry);
}

export type MeasurementTime = Pick<WeightEntryRead, "measuredOn" | "measuredAt">;

/** True if entry sorts before a new entry with this measuredOn and measuredAt. */
export function isMeasuredBy(
  entry: WeightEntryRead,
  { measuredOn, measuredAt }: MeasurementTime,
): boolean {
  if (entry.isBirthWeight) return true;
  if (entry.measuredOn !== measuredOn) return entry.measuredOn < measuredOn;
  return !measuredAt || getMeasurementTimeMs(entry) <= Date.parse(measuredAt);
}

/** Oldest first. */
export function sortWeightEntries(entries: readonly WeightEntryRead[]): WeightEntryRead[] {
  return sortBy(entries, [
    (entry) => !entry.isBirthWeight,
    "measuredOn",
    getMeasurementTimeMs,
    "id",
  ]);
}

/** Oldest first. */
export function listWeightEntries(cache: RecordCache, animalId: string): WeightEntryRead[] {
  return sortWeightEntries(cache.listByField("weightEntries", "animalId", animalId));
}
