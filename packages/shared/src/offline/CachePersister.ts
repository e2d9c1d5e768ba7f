import { noop } from "es-toolkit";

import { compactStoredCache } from "./cacheCompaction";
import {
  groupBatches,
  readBatches,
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
  type SnapshotOrigin,
} from "./homeSnapshot";
import type { KeyValueStore } from "./platform";
import { listCacheEntries, type RecordCache } from "./RecordCache";

/** Moves the server's records between a RecordCache and its store. */
export class CachePersister {
  /** As it was when Home's records were read. Both loads use it, so they see the same cache. */
  private homeManifest?: CacheManifest;
  private snapshotOrigin?: SnapshotOrigin;
  private isWritable = true;
  private hasTriedCompaction = false;

  constructor(
    private readonly cache: RecordCache,
    private readonly store: KeyValueStore,
  ) {}

  /** Resolves to undefined if the store has no usable snapshot. */
  async loadHomeRecords(): Promise<CacheManifest | undefined> {
    try {
      const [manifest, { records, ...origin }] = await Promise.all([
        readManifest(this.store),
        readHomeSnapshot(this.store),
      ]);
      this.homeManifest = manifest;
      this.snapshotOrigin = origin;
      this.cache.storeServerRecords(listCacheEntries(records));
      await this.loadBatches(
        manifest.batches.filter(({ syncVersion }) => syncVersion > origin.syncVersion),
      );
      return manifest;
    } catch {
      return undefined;
    }
  }

  /** The cache is disposable: one that is damaged, half written or of another format is cleared. */
  loadAllRecords(): Promise<CacheManifest | undefined> {
    return (
      this.loadManifest(this.homeManifest)
        // Another browser tab may have compacted the batches while they were being read.
        .catch(() => this.loadManifest())
        .catch(() => this.store.clearEntries().then(() => undefined))
    );
  }

  /**
   * After a failed write, sync continues in memory only. The stored position stays behind the gap,
   * so the next launch fetches the missing records again.
   */
  async saveUpdate(update: CacheUpdate): Promise<void> {
    if (!this.isWritable) return;
    try {
      await writeCacheUpdate(this.store, update);
    } catch {
      this.isWritable = false;
    }
  }

  async clearStore(): Promise<void> {
    await this.store.clearEntries();
    this.isWritable = true;
    this.snapshotOrigin = undefined;
  }

  /** Speeds up the next launch. Call it under the sync lock. A failure here loses no record. */
  async optimiseStore(syncVersion: number): Promise<void> {
    if (!this.isWritable) return;
    if (!this.cache.hasPatches && needsNewSnapshot(this.snapshotOrigin, syncVersion)) {
      this.snapshotOrigin = { syncVersion, takenAtMs: Date.now() };
      await writeHomeSnapshot(this.store, this.cache, this.snapshotOrigin).catch(noop);
    }
    if (!this.hasTriedCompaction) {
      this.hasTriedCompaction = true;
      await compactStoredCache(this.store, this.cache).catch(noop);
    }
  }

  private async loadManifest(knownManifest?: CacheManifest): Promise<CacheManifest> {
    try {
      const manifest = knownManifest ?? (await readManifest(this.store));
      await this.loadBatches(manifest.batches);
      return manifest;
    } catch (error) {
      this.cache.replaceServerRecords([]);
      throw error;
    }
  }

  /** Reads one group at a time, so the screen stays responsive. */
  private async loadBatches(batches: readonly Batch[]): Promise<void> {
    for (const group of groupBatches(batches))
      this.cache.storeServerRecords(await readBatches(this.store, group));
    this.cache.notifyListeners();
  }
}
