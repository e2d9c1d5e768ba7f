import type { ChangeFeedPage } from "../types/api";
import type { KeyValueStore, StorageEntry } from "./platform";
import type { CacheEntry } from "./RecordCache";

/** Raise it when a record gains a field: devices then rebuild their cache from the server. */
const CACHE_FORMAT_VERSION = 1;
const POSITION_KEY = `position.v${CACHE_FORMAT_VERSION}`;

export interface FeedPosition extends Pick<
  ChangeFeedPage,
  "cursor" | "syncVersion" | "latestSyncVersion" | "historyCutoffDate" | "publicUrl"
> {
  isFirstSyncComplete: boolean;
}

export interface StoredCache {
  entries: readonly CacheEntry[];
  position?: FeedPosition;
  /** History routes that have been fetched whole. Each is stored as a key. */
  historyPaths?: readonly string[];
}

function parseCacheEntry(key: string, value: string): CacheEntry {
  const entry = JSON.parse(value) as CacheEntry;
  if (entry.record.id !== key) throw new Error(`Cache key=${key} holds id=${entry.record.id}`);
  return entry;
}

/** The cache is disposable: one that is damaged, half written or of another format is cleared. */
export async function readStoredCache(store: KeyValueStore): Promise<StoredCache> {
  try {
    const values = await store.readEntries();
    const position = JSON.parse(values.get(POSITION_KEY) ?? "") as FeedPosition;
    const historyPaths = [...values.keys()].filter((key) => key.startsWith("/"));
    for (const key of [POSITION_KEY, ...historyPaths]) values.delete(key);
    return {
      position,
      historyPaths,
      entries: Array.from(values, ([key, value]) => parseCacheEntry(key, value)),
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
  const storageEntries = entries.map((entry): StorageEntry => [
    entry.record.id,
    JSON.stringify(entry),
  ]);
  for (const path of historyPaths) storageEntries.push([path, "true"]);
  if (position) storageEntries.push([POSITION_KEY, JSON.stringify(position)]);
  return store.writeEntries(storageEntries);
}
