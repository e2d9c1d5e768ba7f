import { memoize } from "es-toolkit";

import type { CacheEntry } from "./RecordCache";

/** Interning slows a start by about 15%, which is not worth the few megabytes of a smaller cache. */
export const MIN_INTERNED_RECORD_COUNT = 100_000;

/**
 * JSON.parse gives each record its own copy of the few ids that most records hold. Replacing the
 * copies with one string, in place, saves about an eighth of the heap.
 */
export function internSharedIds(entries: readonly CacheEntry[]): void {
  if (entries.length < MIN_INTERNED_RECORD_COUNT) return;
  const internId = memoize((id: string) => id);
  for (const { record } of entries) {
    record.orgId = internId(record.orgId);
    if ("locationId" in record) record.locationId &&= internId(record.locationId);
    if ("staffUserId" in record) record.staffUserId &&= internId(record.staffUserId);
  }
}
