import { clamp, noop } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import {
  compactStoredCache,
  readStoredCache,
  writeStoredCache,
  type FeedPosition,
  type StoredCache,
} from "./cacheStorage";
import type { KeyValueStore } from "./platform";
import type { CacheEntry, RecordCache } from "./RecordCache";
import { fetchChanges, fetchHistoryPage } from "../api/sync";
import type { HttpClient } from "../http/httpClient";
import type { ChangeFeedPage, Changes } from "../types/api";
import type { AnyRecord, CollectionName } from "../types/records";

interface FeedState {
  position?: FeedPosition;
  /** The history routes whose records are all in the cache. */
  historyPaths: readonly string[];
  resetCount: number;
}

export function listCacheEntries(changes: Partial<Changes>): CacheEntry[] {
  return (Object.entries(changes) as [CollectionName, AnyRecord[]][]).flatMap(
    ([collection, records]) => records.map((record) => ({ collection, record })),
  );
}

function createPosition(page: ChangeFeedPage, isFirstSyncComplete: boolean): FeedPosition {
  const { cursor, syncVersion, latestSyncVersion, historyCutoffDate, publicUrl, serverTime } = page;
  return {
    cursor,
    syncVersion,
    latestSyncVersion,
    historyCutoffDate,
    publicUrl,
    serverTime,
    isFirstSyncComplete,
  };
}

/** Brings the server's records into the cache and its storage. */
export class ChangeFeed {
  readonly state = createStore<FeedState>(() => ({ historyPaths: [], resetCount: 0 }));
  /** What to add to the device's clock to get the server's. */
  clockOffsetMs = 0;
  private isStorageWritable = true;
  private needsCompaction = false;

  constructor(
    private readonly cache: RecordCache,
    private readonly store: KeyValueStore,
    private readonly http: HttpClient,
  ) {}

  async loadFromStorage(): Promise<void> {
    const {
      entries,
      position,
      historyPaths = [],
      needsCompaction = false,
    } = await readStoredCache(this.store);
    this.needsCompaction = needsCompaction;
    this.cache.replaceServerRecords(entries);
    this.state.setState({ position, historyPaths });
  }

  async pullChanges(): Promise<void> {
    let page: ChangeFeedPage;
    do {
      const { position } = this.state.getState();
      page = await this.fetchPage(position?.cursor);
      if (page.resetRequired) return this.rebuildCache(page);
      await this.mergeChanges(
        page.changes,
        createPosition(page, position?.isFirstSyncComplete || !page.hasMore),
      );
    } while (page.hasMore);

    if (this.needsCompaction) {
      this.needsCompaction = false;
      // A failed compaction loses no record, and the next launch repeats it.
      await compactStoredCache(this.store).catch(noop);
    }
  }

  /** Fetches a history route into the cache. The feed keeps the result current, so once is enough. */
  async loadHistory(path: string): Promise<void> {
    if (this.state.getState().historyPaths.includes(path)) return;
    const { resetCount } = this.state.getState();
    let cursor: string | null = null;
    do {
      const page = await fetchHistoryPage(this.http, path, cursor);
      // The response may hold records that the member can no longer see.
      if (this.state.getState().resetCount !== resetCount) return;
      await this.mergeChanges(page.changes);
      cursor = page.nextCursor;
    } while (cursor);
    this.state.setState(({ historyPaths }) => ({ historyPaths: [...historyPaths, path] }));
    await this.persistCache({ entries: [], historyPaths: [path] });
  }

  private async fetchPage(cursor: string | undefined): Promise<ChangeFeedPage> {
    const sentAtMs = Date.now();
    const page = await fetchChanges(this.http, cursor);
    const serverTimeMs = Date.parse(page.serverTime);
    // The smallest correction that puts serverTime between sending and receiving.
    this.clockOffsetMs = clamp(0, serverTimeMs - Date.now(), serverTimeMs - sentAtMs);
    return page;
  }

  private async mergeChanges(changes: Changes, position?: FeedPosition): Promise<void> {
    const entries = listCacheEntries(changes).filter((entry) =>
      this.cache.isNewerThanCached(entry),
    );
    this.cache.mergeServerRecords(entries);
    const hasMoved = position && position.cursor !== this.state.getState().position?.cursor;
    if (hasMoved) this.state.setState({ position });
    if (hasMoved || entries.length > 0) await this.persistCache({ entries, position });
  }

  private async rebuildCache(firstPage: ChangeFeedPage): Promise<void> {
    let page = firstPage;
    const entries = listCacheEntries(page.changes);
    while (page.hasMore) {
      page = await this.fetchPage(page.cursor);
      if (page.resetRequired) return this.rebuildCache(page);
      entries.push(...listCacheEntries(page.changes));
    }

    await this.store.clearEntries();
    this.isStorageWritable = true;
    const position = createPosition(page, true);
    this.cache.replaceServerRecords(entries);
    this.state.setState(({ resetCount }) => ({
      position,
      historyPaths: [],
      resetCount: resetCount + 1,
    }));
    await this.persistCache({ entries, position });
  }

  /**
   * After a failed write, sync continues in memory only. The stored position stays behind the gap,
   * so the next launch fetches the missing records again.
   */
  private async persistCache(storedCache: StoredCache): Promise<void> {
    if (!this.isStorageWritable) return;
    try {
      await writeStoredCache(this.store, storedCache);
    } catch {
      this.isStorageWritable = false;
    }
  }
}
