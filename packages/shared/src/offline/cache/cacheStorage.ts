/**
 * The stored cache is a log of batches: JSON objects that list records by collection, each under a
 * unique key. The highest syncVersion of a record wins, so their order is irrelevant and two browser
 * tabs cannot overwrite each other's records.
 */
import { chunk, groupBy, mapValues, omit } from "es-toolkit";

import { listCacheEntries, type CacheEntry } from "./RecordCache";
import type { ChangeFeedPage, Changes } from "../../types/api";
import { generateId } from "../storage/ids";
import type { StorageEntry } from "../storage/platform";

export const CACHE_ID_KEY = "cacheId";
export const MAX_BATCH_RECORD_COUNT = 2000;
export const POSITION_KEY = "position";
/** Where release 0.1.0 stored the position. */
const LEGACY_POSITION_KEY = "position.v3";
const BATCH_KEY_PREFIX = "batch:";
const HISTORY_KEY_PREFIX = "history:";

export interface FeedPosition extends Omit<
  ChangeFeedPage,
  "changes" | "hasMore" | "resetRequired"
> {
  isFirstSyncComplete: boolean;
  /** The server time of the first page in the cache. */
  startedAt?: string;
}

export interface Batch {
  key: string;
  entries: readonly CacheEntry[];
}

export interface CacheMetadata {
  /** Written once, with the first batch, so it changes whenever the store is cleared. */
  cacheId: string;
  position: FeedPosition;
  /** History routes whose pages have all been fetched. Each is stored as a key. */
  historyPaths: readonly string[];
}

export interface StoredCache extends CacheMetadata {
  batches: readonly Batch[];
}

export interface CacheUpdate extends Partial<CacheMetadata> {
  entries: readonly CacheEntry[];
}

/** The position after page. previousPosition is undefined for the first page of a cache. */
export function createPosition(
  page: ChangeFeedPage,
  previousPosition?: FeedPosition,
): FeedPosition {
  return {
    ...omit(page, ["changes", "hasMore", "resetRequired"]),
    isFirstSyncComplete: previousPosition?.isFirstSyncComplete || !page.hasMore,
    startedAt: previousPosition?.startedAt ?? page.serverTime,
  };
}

export function groupByCollection(entries: readonly CacheEntry[]): Partial<Changes> {
  return mapValues(
    groupBy(entries, ({ collection }) => collection),
    (collectionEntries) => collectionEntries.map(({ record }) => record),
  ) as Partial<Changes>;
}

/** The position is the last entry, so an interrupted write never advances it past the records. */
export function serialiseCacheUpdate({
  entries,
  cacheId,
  position,
  historyPaths = [],
}: CacheUpdate): StorageEntry[] {
  const storageEntries = chunk(entries, MAX_BATCH_RECORD_COUNT).map(
    (batchEntries): StorageEntry => [
      BATCH_KEY_PREFIX + generateId(),
      JSON.stringify(groupByCollection(batchEntries)),
    ],
  );
  for (const path of historyPaths) storageEntries.push([HISTORY_KEY_PREFIX + path, "true"]);
  if (cacheId) storageEntries.push([CACHE_ID_KEY, cacheId]);
  if (position) storageEntries.push([POSITION_KEY, JSON.stringify(position)]);
  return storageEntries;
}

/** Returns undefined if the cache is empty or incomplete. Throws on invalid JSON. */
export function parseStoredCache(values: ReadonlyMap<string, string>): StoredCache | undefined {
  const cacheId = values.get(CACHE_ID_KEY);
  const positionJson = values.get(POSITION_KEY) ?? values.get(LEGACY_POSITION_KEY);
  if (!cacheId || !positionJson) return undefined;

  return {
    cacheId,
    position: JSON.parse(positionJson) as FeedPosition,
    historyPaths: [...values.keys()]
      .filter((key) => key.startsWith(HISTORY_KEY_PREFIX))
      .map((key) => key.slice(HISTORY_KEY_PREFIX.length)),
    batches: [...values]
      .filter(([key]) => key.startsWith(BATCH_KEY_PREFIX))
      .map(([key, json]) => ({ key, entries: listCacheEntries(JSON.parse(json) as Changes) })),
  };
}
