import {
  createPosition,
  POSITION_KEY,
  serialiseCacheUpdate,
  type FeedPosition,
} from "./cacheStorage";
import { upgradeEntries } from "./missingFields";
import { listCacheEntries, type CacheEntry, type RecordCache } from "./RecordCache";
import { fetchChanges } from "../../api/sync";
import type { HttpClient } from "../../http/httpClient";
import type { CollectionName } from "../../types/records";
import type { KeyValueStore, StorageEntry } from "../storage/platform";
import { parseStoredJson } from "../storage/storedEntries";

const SUMMARY_KEY = "summary";
/** What the organisation switcher reads. */
const SUMMARY_COLLECTIONS: readonly CollectionName[] = [
  "organisations",
  "locations",
  "memberships",
];

interface StoredSummary {
  /** The summary is valid only while the stored position has this cursor. */
  cursor: string;
  entries: CacheEntry[];
}

/** The records of an inactive organisation that stay in memory. The rest are only in the store. */
export class CacheSummary {
  constructor(
    private readonly cache: RecordCache,
    private readonly store: KeyValueStore,
    private readonly http: HttpClient,
  ) {}

  /** Removes every other record from the cache, which must be complete up to cursor. */
  async reduceCache(cursor: string): Promise<void> {
    this.cache.replaceServerRecords(this.listEntries());
    await this.store.writeEntries([this.serialiseSummary(cursor)]);
  }

  /** Resolves to the stored position, or to undefined if there is no valid summary. */
  async loadFromStorage(): Promise<FeedPosition | undefined> {
    const [summaryJson = "null", positionJson = "null"] = await Promise.all([
      this.store.readValue(SUMMARY_KEY),
      this.store.readValue(POSITION_KEY),
    ]);
    const summary = parseStoredJson(summaryJson) as StoredSummary | null;
    const position = parseStoredJson(positionJson) as FeedPosition | null;
    if (!position || summary?.cursor !== position.cursor) return undefined;
    upgradeEntries(summary.entries, position.schemaHash, this.cache);
    this.cache.mergeServerRecords(summary.entries);
    return position;
  }

  /**
   * Appends the feed's new pages to the store without reading its batches. Resolves to false if the
   * whole cache is required: there is no valid summary, or stored records must be removed.
   */
  async pullChanges(): Promise<boolean> {
    let position = await this.loadFromStorage();
    while (position) {
      const page = await fetchChanges(this.http, position.cursor);
      const hasErasure = page.changes.clients?.some(({ erasedAt }) => erasedAt);
      if (page.resetRequired || hasErasure) return false;
      if (page.cursor === position.cursor) return true;

      const entries = listCacheEntries(page.changes);
      upgradeEntries(entries, page.schemaHash, this.cache);
      this.cache.mergeServerRecords(
        entries.filter(({ collection }) => SUMMARY_COLLECTIONS.includes(collection)),
      );
      position = createPosition(page, position);
      await this.store.writeEntries([
        ...serialiseCacheUpdate({ entries, position }),
        this.serialiseSummary(position.cursor),
      ]);
      if (!page.hasMore) return true;
    }
    return false;
  }

  private listEntries(): CacheEntry[] {
    return SUMMARY_COLLECTIONS.flatMap((collection) =>
      this.cache.listRecords(collection).map((record) => ({ collection, record })),
    );
  }

  private serialiseSummary(cursor: string): StorageEntry {
    const summary: StoredSummary = { cursor, entries: this.listEntries() };
    return [SUMMARY_KEY, JSON.stringify(summary)];
  }
}
