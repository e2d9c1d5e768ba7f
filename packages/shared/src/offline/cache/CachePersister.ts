import {
  CACHE_ID_KEY,
  MAX_BATCH_RECORD_COUNT,
  parseStoredCache,
  serialiseCacheUpdate,
  type Batch,
  type CacheMetadata,
  type CacheUpdate,
  type StoredCache,
} from "./cacheStorage";
import { upgradeEntries } from "./missingFields";
import type { CacheEntry, RecordCache } from "./RecordCache";
import { logError } from "../../logging/logger";
import { generateId } from "../storage/ids";
import type { KeyValueStore, StorageEntry } from "../storage/platform";

/** The batch count from which a load compacts the store. */
export const COMPACTION_THRESHOLD = 200;

/** Moves the server's records between a RecordCache and its store. */
export class CachePersister {
  private cacheId?: string;
  private isWritable = true;

  constructor(
    private readonly cache: RecordCache,
    private readonly store: KeyValueStore,
  ) {}

  /** Clears a stored cache that is unusable, so that the next pull rebuilds it. */
  async loadRecords(): Promise<CacheMetadata | undefined> {
    const storedCache = await this.readStoredCache();
    if (!storedCache) {
      await this.clearStore();
      return undefined;
    }
    const { batches, ...metadata } = storedCache;
    this.cacheId = metadata.cacheId;
    const entries = batches.flatMap((batch) => batch.entries);
    upgradeEntries(entries, metadata.position.schemaHash, this.cache);
    this.cache.replaceServerRecords(entries);
    await this.compactBatches(batches);
    return metadata;
  }

  /**
   * After a failed write, sync continues in memory only. The stored position does not advance, so
   * the next launch fetches the missing records again.
   */
  async saveUpdate(update: CacheUpdate, obsoleteKeys: readonly string[] = []): Promise<void> {
    if (!this.isWritable) return;
    try {
      const storedCacheId = await this.store.readValue(CACHE_ID_KEY);
      if (this.cacheId && this.cacheId !== storedCacheId) {
        // Another browser tab has cleared the store, possibly to remove forbidden records.
        this.isWritable = false;
        return;
      }
      this.cacheId = storedCacheId ?? generateId();
      // The deletions come last, so an interrupted write leaves duplicates and never a gap.
      await this.store.writeEntries([
        ...serialiseCacheUpdate(storedCacheId ? update : { ...update, cacheId: this.cacheId }),
        ...obsoleteKeys.map((key): StorageEntry => [key, null]),
      ]);
    } catch (error) {
      this.isWritable = false;
      logError(`Writing recordCount=${update.entries.length} to the cache store failed`, error);
    }
  }

  async clearStore(): Promise<void> {
    await this.store.clearEntries();
    this.cacheId = undefined;
    this.isWritable = true;
  }

  private async readStoredCache(): Promise<StoredCache | undefined> {
    try {
      return parseStoredCache(await this.store.readEntries());
    } catch (error) {
      logError(`Reading the cache store of orgId=${this.cache.orgId} failed`, error);
      return undefined;
    }
  }

  /**
   * Merges the batches that are less than half full of current records. The cache must hold exactly
   * the record objects of batches.
   */
  private async compactBatches(batches: readonly Batch[]): Promise<void> {
    if (batches.length < COMPACTION_THRESHOLD) return;
    const isCurrent = ({ collection, record }: CacheEntry): boolean =>
      this.cache.getServerRecord(collection, record.id) === record;
    const sparseBatches = batches
      .map(({ key, entries }) => ({ key, entries: entries.filter(isCurrent) }))
      .filter(({ entries }) => entries.length < MAX_BATCH_RECORD_COUNT / 2);
    await this.saveUpdate(
      { entries: sparseBatches.flatMap(({ entries }) => entries) },
      sparseBatches.map(({ key }) => key),
    );
  }
}
