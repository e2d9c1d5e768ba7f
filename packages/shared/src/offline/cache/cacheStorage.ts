/**
 * The stored cache is a log of batches: JSON objects that list records by collection, each under a
 * unique key. The highest syncVersion of a record wins, so their order is irrelevant and two browser
 * tabs cannot overwrite each other's records.
 */
import { chunk, groupBy, mapValues, sortBy } from "es-toolkit";

import { listCacheEntries, type CacheEntry } from "./RecordCache";
import type { ChangeFeedPage, Changes } from "../../types/api";
import { generateId } from "../storage/ids";
import type { KeyValueStore, StorageEntry } from "../storage/platform";

/** Raise it when a record gains a field: devices then rebuild their cache from the server. */
const CACHE_FORMAT_VERSION = 3;
const POSITION_KEY = `position.v${CACHE_FORMAT_VERSION}`;
const CACHE_ID_KEY = "cacheId";
const BATCH_KEY_PREFIX = "batch:";
const HISTORY_KEY_PREFIX = "history:";
/** Limits how long the parsing of one batch blocks the screen. */
const MAX_BATCH_RECORD_COUNT = 2000;

export interface FeedPosition extends Pick<
  ChangeFeedPage,
  "cursor" | "syncVersion" | "latestSyncVersion" | "historyCutoffDate" | "publicUrl" | "serverTime"
> {
  isFirstSyncComplete: boolean;
}

export interface Batch {
  key: string;
  /** The highest one among the records that were written together with the batch. */
  syncVersion: number;
  recordCount: number;
}

/** What a store holds, without its records. */
export interface CacheManifest {
  /** Written once, with the first batch, so it changes whenever the store is cleared. */
  cacheId: string;
  position: FeedPosition;
  /** History routes that have been fetched whole. Each is stored as a key. */
  historyPaths: readonly string[];
  batches: readonly Batch[];
}

export interface CacheUpdate extends Partial<Omit<CacheManifest, "batches">> {
  entries: readonly CacheEntry[];
}

export function groupByCollection(entries: readonly CacheEntry[]): Partial<Changes> {
  return mapValues(
    groupBy(entries, ({ collection }) => collection),
    (collectionEntries) => collectionEntries.map(({ record }) => record),
  ) as Partial<Changes>;
}

export function buildBatchWrites(entries: readonly CacheEntry[]): StorageEntry[] {
  const syncVersion = entries.reduce((max, { record }) => Math.max(max, record.syncVersion), 0);
  return chunk(entries, MAX_BATCH_RECORD_COUNT).map((batchEntries) => [
    `${BATCH_KEY_PREFIX}${syncVersion}:${batchEntries.length}:${generateId()}`,
    JSON.stringify(groupByCollection(batchEntries)),
  ]);
}

function parseBatchKey(key: string): Batch {
  const [, syncVersion, recordCount] = key.split(":");
  return { key, syncVersion: Number(syncVersion), recordCount: Number(recordCount) };
}

/** Rejects if a value is missing or damaged. */
export async function readJsonValues<Value>(
  store: KeyValueStore,
  keys: readonly string[],
): Promise<Value[]> {
  return (await store.readValues(keys)).map((json) => JSON.parse(json ?? "") as Value);
}

export async function readCacheId(store: KeyValueStore): Promise<string | undefined> {
  const [json] = await store.readValues([CACHE_ID_KEY]);
  return json && (JSON.parse(json) as string);
}

/** Rejects if the cache is empty, half written or of another format. */
export async function readManifest(store: KeyValueStore): Promise<CacheManifest> {
  // The position is read first, so the batches cover it even while another tab writes.
  const [cacheId, position] = (await readJsonValues(store, [CACHE_ID_KEY, POSITION_KEY])) as [
    string,
    FeedPosition,
  ];
  const keys = await store.listKeys();
  return {
    cacheId,
    position,
    historyPaths: keys
      .filter((key) => key.startsWith(HISTORY_KEY_PREFIX))
      .map((key) => key.slice(HISTORY_KEY_PREFIX.length)),
    batches: keys.filter((key) => key.startsWith(BATCH_KEY_PREFIX)).map(parseBatchKey),
  };
}

/** Packs batches, oldest first, into groups that hold no more records than one batch may. */
export function groupBatches(batches: readonly Batch[]): Batch[][] {
  const groups: Batch[][] = [];
  let groupRecordCount = Infinity;
  for (const batch of sortBy(batches, ["syncVersion"])) {
    if (groupRecordCount + batch.recordCount > MAX_BATCH_RECORD_COUNT) {
      groups.push([]);
      groupRecordCount = 0;
    }
    groups.at(-1)?.push(batch);
    groupRecordCount += batch.recordCount;
  }
  return groups;
}

export async function readBatches(
  store: KeyValueStore,
  batches: readonly Batch[],
): Promise<CacheEntry[]> {
  const keys = batches.map(({ key }) => key);
  return (await readJsonValues<Partial<Changes>>(store, keys)).flatMap(listCacheEntries);
}

/** The position is written last, so it never claims records that were not stored. */
export function writeCacheUpdate(
  store: KeyValueStore,
  { entries, cacheId, position, historyPaths = [] }: CacheUpdate,
): Promise<void> {
  const storageEntries = buildBatchWrites(entries);
  for (const path of historyPaths) storageEntries.push([HISTORY_KEY_PREFIX + path, "true"]);
  if (cacheId) storageEntries.push([CACHE_ID_KEY, JSON.stringify(cacheId)]);
  if (position) storageEntries.push([POSITION_KEY, JSON.stringify(position)]);
  return store.writeEntries(storageEntries);
}
