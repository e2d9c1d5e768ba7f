import {
  buildBatchWrites,
  groupBatches,
  readBatches,
  readManifest,
  type Batch,
} from "./cacheStorage";
import type { CacheEntry, RecordCache } from "./RecordCache";
import type { KeyValueStore, StorageEntry } from "../storage/platform";

/** The number of batches that a compaction must be able to save. */
export const COMPACTION_THRESHOLD = 500;
/** A single batch is rewritten only when a smaller share of its records is current. */
const MIN_CURRENT_RECORD_SHARE = 0.8;

export function needsCompaction(batches: readonly Batch[]): boolean {
  return batches.length - groupBatches(batches).length >= COMPACTION_THRESHOLD;
}

/**
 * Merges small batches, and drops duplicates and superseded versions. Every record of cache must be
 * in store, and the caller must hold the sync lock, or this could restore what another tab cleared.
 */
export async function compactStoredCache(store: KeyValueStore, cache: RecordCache): Promise<void> {
  const { batches } = await readManifest(store);
  const keptVersionsById = new Map<string, number>();
  for (const group of groupBatches(batches)) {
    const entries = await readBatches(store, group);
    const keptEntries: CacheEntry[] = [];
    for (const entry of entries) {
      const { id, syncVersion } = entry.record;
      const cachedVersion = cache.getServerRecord(entry.collection, id)?.syncVersion ?? 0;
      if (syncVersion < cachedVersion || syncVersion === keptVersionsById.get(id)) continue;
      keptVersionsById.set(id, syncVersion);
      keptEntries.push(entry);
    }
    if (group.length === 1 && keptEntries.length >= entries.length * MIN_CURRENT_RECORD_SHARE)
      continue;

    // The deletions come last, so an interrupted write leaves duplicates and never a gap.
    await store.writeEntries([
      ...buildBatchWrites(keptEntries),
      ...group.map(({ key }): StorageEntry => [key, null]),
    ]);
  }
}
