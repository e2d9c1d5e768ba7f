import { sortBy, uniqBy } from "es-toolkit";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { HealthRecordRead, WeightEntryRead } from "../../../types/api";
import type { AnyRecord } from "../../../types/records";
import { normaliseHealthRecordName } from "../rules/health";

/** An unsent record sorts last, because the server sets its createdAt only when it arrives. */
export function getCreationTimeMs(record: AnyRecord): number {
  return record.syncVersion === 0 ? Number.MAX_SAFE_INTEGER : Date.parse(record.createdAt);
}

/** Every dose, latest first. */
export function listHealthRecords(cache: RecordCache, animalId: string): HealthRecordRead[] {
  const records = cache.listByField("healthRecords", "animalId", animalId);
  return sortBy(records, ["givenOn", getCreationTimeMs, "id"]).reverse();
}

/** The latest record of each name, latest first. Only these can be due. */
export function listCurrentHealthRecords(cache: RecordCache, animalId: string): HealthRecordRead[] {
  return uniqBy(listHealthRecords(cache, animalId), ({ name }) => normaliseHealthRecordName(name));
}

/** Oldest first. */
export function sortWeightEntries(entries: readonly WeightEntryRead[]): WeightEntryRead[] {
  return sortBy(entries, ["measuredOn", getCreationTimeMs, "id"]);
}

/** Oldest first. */
export function listWeightEntries(cache: RecordCache, animalId: string): WeightEntryRead[] {
  return sortWeightEntries(cache.listByField("weightEntries", "animalId", animalId));
}
