import type { CacheSummary } from "./CacheSummary";
import type { ChangeFeed } from "./ChangeFeed";
import { logError, logLocalError } from "../../logging/logger";

interface CacheLoaderOptions {
  feed: ChangeFeed;
  summary: CacheSummary;
  hasQueuedChanges: () => boolean;
}

/** Keeps all of a cache in memory only while it is retained or has queued changes. */
export class CacheLoader {
  /** When false, the records are released at the end of a sync cycle. */
  isRetained = true;
  private fullLoad?: Promise<void>;
  private isExpiryChecked = false;

  constructor(private readonly options: CacheLoaderOptions) {}

  /** Every caller shares one load. After a failure, the next call repeats it. */
  loadRecords(): Promise<void> {
    this.fullLoad ??= this.options.feed.loadFromStorage().catch((error: unknown) => {
      this.fullLoad = undefined;
      throw error;
    });
    return this.fullLoad;
  }

  /** Runs fullCycle with the records loaded, unless a pull into the store is sufficient. */
  async runSyncCycle(fullCycle: () => Promise<void>): Promise<void> {
    const isSummarySufficient = !this.fullLoad && !this.isCacheRequired();
    if (isSummarySufficient && (await this.options.summary.pullChanges())) return;

    await this.loadRecords();
    try {
      await fullCycle();
      await this.evictOldHistory();
    } finally {
      if (!this.isCacheRequired()) await this.releaseRecords();
    }
  }

  private isCacheRequired(): boolean {
    return this.isRetained || this.options.hasQueuedChanges();
  }

  /** Once per launch, so that a download that keeps failing cannot delay every cycle. */
  private async evictOldHistory(): Promise<void> {
    if (this.isExpiryChecked || this.options.hasQueuedChanges()) return;
    this.isExpiryChecked = true;
    await this.options.feed
      .rebuildIfExpired()
      .catch((error: unknown) => logLocalError("Rebuilding an expired cache failed", error));
  }

  private async releaseRecords(): Promise<void> {
    const { feed, summary } = this.options;
    const { position } = feed.state.getState();
    if (!position) return;
    this.fullLoad = undefined;
    await summary
      .reduceCache(position.cursor)
      .catch((error: unknown) => logError("Writing the cache summary failed", error));
  }
}
