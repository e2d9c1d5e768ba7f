import { compact } from "es-toolkit";

import type { QueuedMutation } from "./mutation";
import { listReferencedIds, listRequiredIds } from "./references";
import type { CacheEntry, RecordCache } from "../cache/RecordCache";

/** A client's deletion also deletes their animals, so a referenced record precedes its referrer. */
function findRootDeletion(
  cache: RecordCache,
  recordIds: readonly string[],
  visitedIds: Set<string>,
): CacheEntry | undefined {
  for (const entry of compact(recordIds.map((id) => cache.findServerEntry(id)))) {
    const { collection, record } = entry;
    if (visitedIds.has(record.id)) continue;
    visitedIds.add(record.id);
    const rootDeletion = findRootDeletion(cache, listRequiredIds(collection, record), visitedIds);
    if (rootDeletion) return rootDeletion;
    const isMerged = "mergedIntoId" in record && record.mergedIntoId;
    if (record.deletedAt && !isMerged) return entry;
  }
  return undefined;
}

/** The record whose deletion caused a record_deleted rejection. */
export function findDeletedReference(
  cache: RecordCache,
  mutation: QueuedMutation,
): CacheEntry | undefined {
  if (mutation.rejection?.code !== "record_deleted") return undefined;
  return findRootDeletion(cache, listReferencedIds(mutation), new Set());
}
