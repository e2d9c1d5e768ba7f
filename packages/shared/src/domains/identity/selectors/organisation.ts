import { sortBy } from "es-toolkit";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { LocationRead, TreatmentTypeRead, WeightUnit } from "../../../types/api";
import { resolveWeightUnit } from "../rules/countries";

export function getWeightUnit(cache: RecordCache): WeightUnit {
  const organisation = cache.getRecord("organisations", cache.orgId);
  return organisation ? resolveWeightUnit(organisation) : "kg";
}

/** Sorted by creation time. */
export function listLocations(cache: RecordCache): LocationRead[] {
  return sortBy(cache.listRecords("locations"), ["createdAt"]);
}

export function listActiveTreatmentTypes(cache: RecordCache): TreatmentTypeRead[] {
  return sortBy(cache.listByField("treatmentTypes", "active", true), ["createdAt", "name"]);
}
