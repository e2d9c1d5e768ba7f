/**
 * The stored cache is a log of batches: JSON arrays of one collection's records, each under a unique
 * key. The highest syncVersion of a record wins, so their order is irrelevant and two browser tabs
 * cannot overwrite each other's records.
 */
import { chunk, groupBy } from "es-toolkit";

import { generateId } from "./ids";
import type { KeyValueStore, StorageEntry } from "./platform";
import type { CacheEntry } from "./RecordCache";
import type { ChangeFeedPage } from "../types/api";
import type { AnyRecord, CollectionName } from "../types/records";

/** Raise it when a record gains a field: devices then rebuild their cache from the server. */
const CACHE_FORMAT_VERSION = 2;
const POSITION_KEY = `position.v${CACHE_FORMAT_VERSION}`;
const BATCH_KEY_PREFIX = "batch:";
const MAX_BATCH_RECORD_COUNT = 1000;
/** The batch count at which a collection is rewritten. */
export const COMPACTION_THRESHOLD = 500;

export interface FeedPosition extends Pick<
  ChangeFeedPage,
  "cursor" | "syncVersion" | "latestSyncVersion" | "historyCutoffDate" | "publicUrl" | "serverTime"
> {
  isFirstSyncComplete: boolean;
}

export interface StoredCache {
  entries: readonly CacheEntry[];
  position?: FeedPosition;
  /** History routes that have been fetched whole. Each is stored as a key. */
  historyPaths?: readonly string[];
}

type Batch = [key: string, json: string];

function parseBatchCollection(key: string): CollectionName {
  return key.split(":")[1] as CollectionName;
}

function buildBatches(entries: readonly CacheEntry[]): StorageEntry[] {
  return Object.entries(groupBy(entries, (entry) => entry.collection)).flatMap(
    ([collection, collectionEntries]) =>
      chunk(collectionEntries, MAX_BATCH_RECORD_COUNT).map((batch): StorageEntry => [
        `${BATCH_KEY_PREFIX}${collection}:${generateId()}`,
        JSON.stringify(batch.map((entry) => entry.record)),
      ]),
  );
}

function listBatches(values: Map<string, string>): Batch[] {
  return [...values].filter(([key]) => key.startsWith(BATCH_KEY_PREFIX));
}

function parseBatches(batches: readonly Batch[]): CacheEntry[] {
  const entries: CacheEntry[] = [];
  for (const [key, value] of batches) {
    const collection = parseBatchCollection(key);
    (JSON.parse(value) as AnyRecord[]).forEach((record) => entries.push({ collection, record }));
  }
  return entries;
}

/** Returns the writes that replace batches with the latest version of each of their records. */
function buildCompaction(batches: readonly Batch[]): StorageEntry[] {
  const latestEntriesById = new Map<string, CacheEntry>();
  for (const entry of parseBatches(batches)) {
    const { id, syncVersion } = entry.record;
    if (syncVersion > (latestEntriesById.get(id)?.record.syncVersion ?? 0))
      latestEntriesById.set(id, entry);
  }
  // The deletions come last, so an interrupted write leaves duplicates and never a gap.
  return [
    ...buildBatches([...latestEntriesById.values()]),
    ...batches.map(([key]): StorageEntry => [key, null]),
  ];
}

/** The batches of each collection that has reached COMPACTION_THRESHOLD. */
function listFragmentedCollections(batches: readonly Batch[]): Batch[][] {
  return Object.values(groupBy(batches, ([key]) => parseBatchCollection(key))).filter(
    (collectionBatches) => collectionBatches.length >= COMPACTION_THRESHOLD,
  );
}

/** The cache is disposable: one that is damaged, half written or of another format is cleared. */
export async function readStoredCache(
  store: KeyValueStore,
): Promise<StoredCache & { needsCompaction?: boolean }> {
  try {
    const values = await store.readEntries();
    const batches = listBatches(values);
    return {
      position: JSON.parse(values.get(POSITION_KEY) ?? "") as FeedPosition,
      historyPaths: [...values.keys()].filter((key) => key.startsWith("/")),
      entries: parseBatches(batches),
      needsCompaction: listFragmentedCollections(batches).length > 0,
    };
  } catch {
    await store.clearEntries();
    return { entries: [] };
  }
}

/** The position is written last, so it never claims records that were not stored. */
export function writeStoredCache(
  store: KeyValueStore,
  { entries, position, historyPaths = [] }: StoredCache,
): Promise<void> {
  const storageEntries = buildBatches(entries);
  for (const path of historyPaths) storageEntries.push([path, "true"]);
  if (position) storageEntries.push([POSITION_KEY, JSON.stringify(position)]);
  return store.writeEntries(storageEntries);
}

/** The caller must hold the sync lock, or this could restore records that another tab cleared. */
export async function compactStoredCache(store: KeyValueStore): Promise<void> {
  for (const batches of listFragmentedCollections(listBatches(await store.readEntries())))
    await store.writeEntries(buildCompaction(batches));
}
