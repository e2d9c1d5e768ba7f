import { AxiosError } from "axios";

import { createMemoryPlatform } from "./memoryPlatform";
import { groupByCollection } from "../../src/offline/cache/cacheStorage";
import { listCacheEntries } from "../../src/offline/cache/RecordCache";
import { Workspace } from "../../src/offline/session/Workspace";
import { RECORD_SCHEMA_HASH } from "../../src/types/api";

const getToken = async () => "token";

/** A device on memory storage, with a fake server that offers only the change feed. */
export class FeedDevice {
  serverEntries = [];
  needsReset = false;
  /** A first sync skips the first omittedEntryCount entries. */
  historyCutoff = { date: null, omittedEntryCount: 0 };
  restoredBackup;
  schemaHash = RECORD_SCHEMA_HASH;
  platform = createMemoryPlatform({ httpAdapter: (request) => this.answerRequest(request) });
  cacheStore = this.platform.openStore("user-1.org-1.cache");
  workspace = this.createWorkspace();

  /** Saves changes on the server, and pulls them. */
  async receiveChanges(changes) {
    for (const { collection, record } of listCacheEntries(changes)) {
      const syncVersion = this.serverEntries.length + 1;
      this.serverEntries.push({ collection, record: { ...record, syncVersion } });
    }
    await this.workspace.syncRecords();
  }

  /** Returns a new workspace that is loaded from the same storage. */
  async restartApp() {
    this.workspace.stopSync();
    this.workspace = this.createWorkspace();
    await this.workspace.loadFromStorage();
    return this.workspace;
  }

  createWorkspace() {
    return new Workspace({
      platform: this.platform,
      tokens: { getAccessToken: getToken, getFreshAccessToken: getToken },
      userId: "user-1",
      orgId: "org-1",
    });
  }

  async answerRequest(config) {
    if (config.url !== "/sync/changes") throw new AxiosError("Network Error");
    const { cursor } = config.params;
    const resetRequired = this.needsReset || Number(cursor) > this.serverEntries.length;
    this.needsReset = false;
    const firstIndex = resetRequired ? 0 : Number(cursor ?? this.historyCutoff.omittedEntryCount);
    const data = {
      changes: groupByCollection(this.serverEntries.slice(firstIndex)),
      cursor: String(this.serverEntries.length),
      syncVersion: this.serverEntries.length,
      historyCutoffDate: cursor ? null : this.historyCutoff.date,
      hasMore: false,
      resetRequired,
      restoredBackup: resetRequired ? this.restoredBackup : null,
      schemaHash: this.schemaHash,
      serverTime: new Date().toISOString(),
    };
    return { status: 200, data, config };
  }
}
