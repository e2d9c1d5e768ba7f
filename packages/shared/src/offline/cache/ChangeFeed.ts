import { clamp } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import { CachePersister } from "./CachePersister";
import { createPosition, type FeedPosition } from "./cacheStorage";
import { upgradeEntries } from "./missingFields";
import { listCacheEntries, type CacheEntry, type RecordCache } from "./RecordCache";
import { fetchChanges, fetchHistoryPage } from "../../api/sync";
import type { HttpClient } from "../../http/httpClient";
import { DAY_MS } from "../../time/time";
import type { ChangeFeedPage, Changes, RestoredBackup } from "../../types/api";
import type { KeyValueStore } from "../storage/platform";

export const CACHE_LIFETIME_MS = 90 * DAY_MS;

interface FeedState {
  position?: FeedPosition;
  /** The history routes whose records are all in the cache. */
  historyPaths: readonly string[];
  resetCount: number;
}

/** Brings the server's records into the cache and its storage. */
export class ChangeFeed {
  readonly state = createStore<FeedState>(() => ({ historyPaths: [], resetCount: 0 }));
  /** The server's time minus the device's time. */
  clockOffsetMs = 0;
  private readonly persister: CachePersister;

  constructor(
    private readonly cache: RecordCache,
    store: KeyValueStore,
    private readonly http: HttpClient,
    /** Called before the cache is rebuilt. If it rejects, the cache stays as it is. */
    private readonly onRestore: (backup: RestoredBackup) => Promise<void>,
  ) {
    this.persister = new CachePersister(cache, store);
  }

  /** It must have finished before anything is fetched. */
  async loadFromStorage(): Promise<void> {
    const { position, historyPaths = [] } = (await this.persister.loadRecords()) ?? {};
    this.state.setState({ position, historyPaths });
  }

  async pullChanges(): Promise<void> {
    let page: ChangeFeedPage;
    do {
      const { position } = this.state.getState();
      page = await this.fetchPage(position?.cursor);
      if (page.resetRequired) return this.rebuildCache(page);
      // The stored batches would keep the erased client's earlier versions.
      if (this.hasNewErasure(page.changes))
        return this.rebuildCache(await this.fetchPage(undefined));
      await this.mergeChanges(page.changes, createPosition(page, position));
    } while (page.hasMore);
  }

  /**
   * Evicts old history by repeating the first sync, which also advances historyCutoffDate. Screens
   * then fetch the evicted records on demand. If the download fails, the cache is unchanged.
   */
  async rebuildIfExpired(): Promise<void> {
    const { position } = this.state.getState();
    if (!position?.startedAt) return;
    if (Date.parse(position.serverTime) - Date.parse(position.startedAt) > CACHE_LIFETIME_MS)
      await this.rebuildCache(await this.fetchPage(undefined));
  }

  /** Fetches a history route into the cache. It runs once per path, as the feed updates the result. */
  async loadHistory(path: string): Promise<void> {
    if (this.state.getState().historyPaths.includes(path)) return;
    const { resetCount, position } = this.state.getState();
    let cursor: string | null = null;
    do {
      const page = await fetchHistoryPage(this.http, path, cursor);
      // The response may hold records that the member can no longer see.
      if (this.state.getState().resetCount !== resetCount) return;
      cursor = page.nextCursor;
      const entries = this.mergeIntoCache(page.changes, position?.schemaHash);
      // One write, so that a restart never loads the last page without its path.
      await this.persister.saveUpdate({ entries, historyPaths: cursor ? [] : [path] });
    } while (cursor);
    if (this.state.getState().resetCount !== resetCount) return;
    this.state.setState(({ historyPaths }) => ({ historyPaths: [...historyPaths, path] }));
  }

  private hasNewErasure({ clients = [] }: Partial<Changes>): boolean {
    return clients.some(
      ({ id, erasedAt }) =>
        erasedAt && this.cache.getServerRecord("clients", id)?.erasedAt === null,
    );
  }

  private async fetchPage(cursor: string | undefined): Promise<ChangeFeedPage> {
    const sentAtMs = Date.now();
    const page = await fetchChanges(this.http, cursor);
    const serverTimeMs = Date.parse(page.serverTime);
    // The smallest correction that puts serverTime between sending and receiving.
    this.clockOffsetMs = clamp(0, serverTimeMs - Date.now(), serverTimeMs - sentAtMs);
    return page;
  }

  /** Returns the entries that were newer than the cached ones. */
  private mergeIntoCache(changes: Changes, schemaHash: string | undefined): CacheEntry[] {
    const entries = listCacheEntries(changes).filter((entry) =>
      this.cache.isNewerThanCached(entry),
    );
    upgradeEntries(entries, schemaHash, this.cache);
    this.cache.mergeServerRecords(entries);
    return entries;
  }

  private async mergeChanges(changes: Changes, position: FeedPosition): Promise<void> {
    const entries = this.mergeIntoCache(changes, position.schemaHash);
    const hasCursorChanged = position.cursor !== this.state.getState().position?.cursor;
    if (!hasCursorChanged && entries.length === 0) return;

    await this.persister.saveUpdate({ entries, position });
    // After the write, so that a first sync ends on screen only once it would survive a restart.
    if (hasCursorChanged) this.state.setState({ position });
  }

  private async rebuildCache(firstPage: ChangeFeedPage): Promise<void> {
    if (firstPage.restoredBackup) await this.onRestore(firstPage.restoredBackup);
    let page = firstPage;
    const entries = listCacheEntries(page.changes);
    while (page.hasMore) {
      page = await this.fetchPage(page.cursor);
      if (page.resetRequired) return this.rebuildCache(page);
      entries.push(...listCacheEntries(page.changes));
    }

    await this.persister.clearStore();
    const position = createPosition(page);
    upgradeEntries(entries, page.schemaHash, this.cache);
    this.cache.replaceServerRecords(entries);
    this.state.setState(({ resetCount }) => ({
      position,
      historyPaths: [],
      resetCount: resetCount + 1,
    }));
    await this.persister.saveUpdate({ entries, position });
  }
}
