import { sortBy } from "es-toolkit";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { LocationRead, TreatmentTypeRead } from "../../../types/api";

/** Sorted by creation time. */
export function listLocations(cache: RecordCache): LocationRead[] {
  return sortBy(cache.listRecords("locations"), ["createdAt"]);
}

export function listActiveTreatmentTypes(cache: RecordCache): TreatmentTypeRead[] {
  return sortBy(cache.listByField("treatmentTypes", "active", true), ["createdAt", "name"]);
}
