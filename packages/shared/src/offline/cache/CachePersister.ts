import { compactStoredCache, needsCompaction } from "./cacheCompaction";
import {
  groupBatches,
  readBatches,
  readCacheId,
  readManifest,
  writeCacheUpdate,
  type Batch,
  type CacheManifest,
  type CacheUpdate,
} from "./cacheStorage";
import {
  needsNewSnapshot,
  readHomeSnapshot,
  writeHomeSnapshot,
  type SnapshotMetadata,
} from "./homeSnapshot";
import { listCacheEntries, type RecordCache } from "./RecordCache";
import { generateId } from "../storage/ids";
import type { KeyValueStore } from "../storage/platform";

/** Moves the server's records between a RecordCache and its store. */
export class CachePersister {
  /** The manifest from which the cache was filled. */
  private manifest?: CacheManifest;
  private cacheId?: string;
  private snapshotMetadata?: SnapshotMetadata;
  private isWritable = true;
  private isCompactionDue = false;

  constructor(
    private readonly cache: RecordCache,
    private readonly store: KeyValueStore,
  ) {}

  /** Resolves to undefined if the store has no usable snapshot. */
  async loadHomeRecords(): Promise<CacheManifest | undefined> {
    try {
      const [manifest, { records, ...metadata }] = await Promise.all([
        readManifest(this.store),
        readHomeSnapshot(this.store),
      ]);
      this.manifest = manifest;
      this.snapshotMetadata = metadata;
      this.cache.storeServerRecords(listCacheEntries(records));
      await this.loadBatches(
        manifest.batches.filter(({ syncVersion }) => syncVersion > metadata.syncVersion),
      );
      return manifest;
    } catch {
      return undefined;
    }
  }

  /** The cache is disposable: one that is damaged, half written or of another format is cleared. */
  async loadAllRecords(): Promise<CacheManifest | undefined> {
    try {
      // The first attempt also fails if another browser tab compacts the batches meanwhile.
      return await this.loadCurrentBatches().catch(() => this.loadCurrentBatches());
    } catch {
      this.cache.replaceServerRecords([]);
      await this.clearStore();
      return undefined;
    }
  }

  /**
   * After a failed write, sync continues in memory only. The stored position does not advance, so
   * the next launch fetches the missing records again.
   */
  async saveUpdate(update: CacheUpdate): Promise<void> {
    if (!this.isWritable) return;
    try {
      const storedCacheId = await this.verifyCacheId();
      this.cacheId = storedCacheId ?? generateId();
      await writeCacheUpdate(
        this.store,
        storedCacheId ? update : { ...update, cacheId: this.cacheId },
      );
    } catch {
      this.isWritable = false;
    }
  }

  async clearStore(): Promise<void> {
    await this.store.clearEntries();
    this.cacheId = undefined;
    this.snapshotMetadata = undefined;
    this.isWritable = true;
    this.isCompactionDue = false;
  }

  /** Speeds up the next launch. Call it under the sync lock. A rejection loses no record. */
  async optimiseStore(syncVersion: number): Promise<void> {
    const { isCompactionDue } = this;
    if (!this.isWritable) return;
    // A compaction removes the duplicates on which the previous snapshot relies.
    if (!isCompactionDue && !needsNewSnapshot(this.snapshotMetadata, syncVersion)) return;

    await this.verifyCacheId();
    if (this.cache.hasPatches) return;
    this.isCompactionDue = false;
    this.snapshotMetadata = { syncVersion, createdAtMs: Date.now() };
    await writeHomeSnapshot(this.store, this.cache, this.snapshotMetadata);
    if (isCompactionDue) await compactStoredCache(this.store, this.cache);
  }

  /** Returns the stored id. Rejects if another browser tab has cleared the store. */
  private async verifyCacheId(): Promise<string | undefined> {
    const storedCacheId = await readCacheId(this.store);
    if (this.cacheId && this.cacheId !== storedCacheId)
      throw new Error(`storedCacheId=${storedCacheId} has replaced cacheId=${this.cacheId}`);
    return storedCacheId;
  }

  private async loadCurrentBatches(): Promise<CacheManifest> {
    const manifest = await readManifest(this.store);
    if (this.manifest && this.manifest.cacheId !== manifest.cacheId)
      this.cache.replaceServerRecords([]);
    this.manifest = manifest;
    await this.loadBatches(manifest.batches);
    this.cacheId = manifest.cacheId;
    this.isCompactionDue = needsCompaction(manifest.batches);
    return manifest;
  }

  /** Reads one group at a time, so the screen stays responsive. */
  private async loadBatches(batches: readonly Batch[]): Promise<void> {
    for (const group of groupBatches(batches))
      this.cache.storeServerRecords(await readBatches(this.store, group));
    this.cache.notifyListeners();
  }
}
