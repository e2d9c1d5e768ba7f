import { createStore } from "zustand/vanilla";

import { discardErasedInput } from "./erasedInput";
import { saveLostRecords } from "./lostRecords";
import { subscribeToNotifications } from "./notifications";
import {
  cancelDeletedUploads,
  isMediaObsolete,
  listUnsentUploads,
  reconcileUploads,
} from "./uploadLifecycle";
import { WorkspaceStorage } from "./WorkspaceStorage";
import type { ApiError } from "../../http/errors";
import { createHttpClient, type AccessTokenSource, type HttpClient } from "../../http/httpClient";
import { logError } from "../../logging/logger";
import { CacheLoader } from "../cache/CacheLoader";
import { CacheSummary } from "../cache/CacheSummary";
import { ChangeFeed } from "../cache/ChangeFeed";
import { LostRecordStore } from "../cache/LostRecordStore";
import { RecordCache } from "../cache/RecordCache";
import { DraftStore } from "../drafts/DraftStore";
import { isUnacknowledged, type Mutation } from "../queue/mutation";
import { MutationQueue } from "../queue/MutationQueue";
import { MutationSender } from "../queue/MutationSender";
import { SyncCoordinator } from "../queue/SyncCoordinator";
import type { AuthorisedRequest } from "../storage/FileStore";
import { JsonStore } from "../storage/JsonStore";
import type { SyncPlatform } from "../storage/platform";
import { MediaFiles } from "../uploads/MediaFiles";
import { UploadQueue } from "../uploads/UploadQueue";
import { UploadSender } from "../uploads/UploadSender";

interface WorkspaceOptions {
  platform: SyncPlatform;
  tokens: AccessTokenSource;
  userId: string;
  orgId: string;
  onAccessDenied: (error: ApiError) => Promise<void>;
  /** Receives the ids of all of the user's organisations with each live update. */
  onOrgIds?: (orgIds: readonly string[]) => void;
}

/** The cache, queues and drafts of one user in one organisation. */
export class Workspace {
  /** revision increases whenever the cache, either queue or the drafts change. */
  readonly state = createStore(() => ({ revision: 0 }));
  readonly userId: string;
  readonly orgId: string;
  readonly http: HttpClient;
  readonly cache: RecordCache;
  readonly feed: ChangeFeed;
  readonly summary: CacheSummary;
  readonly lostRecordStore: LostRecordStore;
  readonly queue: MutationQueue;
  readonly coordinator: SyncCoordinator;
  readonly uploadQueue: UploadQueue;
  readonly uploadSender: UploadSender;
  readonly mediaFiles: MediaFiles;
  readonly drafts: DraftStore;
  /** Device-local settings, such as a dismissed hint. */
  readonly preferences: JsonStore;
  private readonly storage: WorkspaceStorage;
  private readonly cacheLoader: CacheLoader;
  private localStateLoad?: Promise<unknown>;
  private fileMove?: Promise<void>;
  private fileCleanup?: Promise<void>;

  constructor(private readonly options: WorkspaceOptions) {
    const { platform, tokens, userId, orgId, onAccessDenied } = options;
    this.userId = userId;
    this.orgId = orgId;
    this.http = createHttpClient(platform, { tokens, orgId });
    this.storage = new WorkspaceStorage(platform, `${userId}.${orgId}`);
    this.cache = new RecordCache(orgId);
    const cacheStore = this.storage.openStore("cache");
    this.feed = new ChangeFeed(this.cache, cacheStore, this.http, (backup) =>
      saveLostRecords(this, backup),
    );
    this.lostRecordStore = new LostRecordStore(this.storage.openStore("lostRecords"));
    this.summary = new CacheSummary(this.cache, cacheStore, this.http);
    this.cacheLoader = new CacheLoader({
      feed: this.feed,
      summary: this.summary,
      hasQueuedChanges: () => this.hasQueuedChanges(),
    });
    this.queue = new MutationQueue({
      store: this.storage.openStore("queue"),
      getSyncVersion: () => this.feed.state.getState().position?.syncVersion,
      getLastPullTimeMs: () => {
        const serverTime = this.feed.state.getState().position?.serverTime;
        return serverTime ? Date.parse(serverTime) : 0;
      },
      runExclusive: (task) => platform.runExclusive(`${this.storage.namespace}.queue`, task),
    });
    this.drafts = new DraftStore(this.storage.openStore("drafts"));
    this.preferences = new JsonStore(this.storage.openStore("preferences"));
    this.coordinator = new SyncCoordinator({
      feed: this.feed,
      queue: this.queue,
      sender: new MutationSender(this.queue, this.http, () =>
        listUnsentUploads(this).map(({ upload }) => upload.id),
      ),
      runExclusive: async (task) => {
        await this.loadLocalState();
        await platform.runExclusive(this.storage.namespace, () =>
          this.cacheLoader.runSyncCycle(task),
        );
      },
      onAccessDenied,
    });

    const addedFiles = this.storage.openFileStore("durable");
    this.uploadQueue = new UploadQueue(this.storage.openStore("uploads"), addedFiles);
    this.uploadSender = new UploadSender({
      uploadQueue: this.uploadQueue,
      files: addedFiles,
      cache: this.cache,
      coordinator: this.coordinator,
      authoriseRequest: (path) => this.authoriseRequest(path),
      runExclusive: (task) => platform.runExclusive(`${this.storage.namespace}.uploads`, task),
    });
    this.mediaFiles = new MediaFiles({
      addedFiles,
      downloadedFiles: this.storage.openFileStore("purgeable"),
      authoriseRequest: (path) => this.authoriseRequest(path),
    });

    // The coordinator publishes its state at the end of every cycle.
    this.coordinator.state.subscribe(({ hasFailed }) => {
      if (!hasFailed)
        this.processFiles().catch((error: unknown) =>
          logError(`File cleanup for orgId=${orgId} failed`, error),
        );
    });
    this.feed.state.subscribe(({ resetCount }, previousState) => {
      if (resetCount !== previousState.resetCount)
        discardErasedInput(this).catch((error: unknown) =>
          logError(`Discarding input for erased clients of orgId=${orgId} failed`, error),
        );
    });
    this.queue.state.subscribe(({ mutations }) => {
      this.cache.setPatches(
        mutations.flatMap((mutation) => (mutation.rejection ? [] : mutation.recordPatches)),
      );
    });
    for (const source of [this.cache, this.queue.state, this.uploadQueue.state, this.drafts.state])
      source.subscribe(() => this.state.setState(({ revision }) => ({ revision: revision + 1 })));
  }

  /** Loads everything, and keeps the records in memory until releaseRecords is called. */
  async loadFromStorage(): Promise<void> {
    this.cacheLoader.isRetained = true;
    await Promise.all([this.cacheLoader.loadRecords(), this.loadLocalState()]);
  }

  /** Loads every store except the cache, once. After a failure, the next call repeats it. */
  async loadLocalState(): Promise<void> {
    const stores = [
      this.queue,
      this.uploadQueue,
      this.drafts,
      this.preferences,
      this.lostRecordStore,
    ];
    this.localStateLoad ??= Promise.all(stores.map((store) => store.loadFromStorage()));
    await this.localStateLoad.catch((error: unknown) => {
      this.localStateLoad = undefined;
      throw error;
    });
  }

  /** From the next sync cycle that leaves the queues empty, the cache holds only its summary. */
  releaseRecords(): void {
    this.cacheLoader.isRetained = false;
  }

  /** Includes the changes that another browser tab has made to either queue. */
  async reloadQueues(): Promise<void> {
    await this.loadLocalState();
    await Promise.all([this.queue.loadFromStorage(), this.uploadQueue.loadFromStorage()]);
    if (this.hasQueuedChanges()) await this.cacheLoader.loadRecords();
  }

  hasQueuedChanges(): boolean {
    return (
      this.queue.mutations.some(({ rejection }) => !rejection) ||
      this.uploadQueue.uploads.length > 0
    );
  }

  /** The one write path for records. Resolves once they are stored, without waiting for the network. */
  async saveMutations(...mutations: (Mutation | undefined)[]): Promise<void> {
    await this.queue.enqueueMutations(mutations);
    void this.coordinator.requestSync();
    // The mutations are stored, so this failure must not be reported as a failed save.
    await cancelDeletedUploads(this).catch((error: unknown) =>
      logError("Cancelling the uploads of deleted media failed", error),
    );
  }

  async retryUpload(mediaId: string): Promise<void> {
    await this.uploadQueue.recordOutcome(mediaId, { failureCount: 0, rejectionCode: undefined });
    await this.syncWorkspace();
  }

  /** Sends and fetches everything that is due: first records, then files. */
  async syncWorkspace(): Promise<void> {
    await this.syncRecords();
    await this.sendUploads();
  }

  syncRecords(): Promise<void> {
    return this.coordinator.requestSync();
  }

  /** Includes the uploads that are waiting to be retried. A video can take minutes. */
  async sendUploads(): Promise<void> {
    this.uploadSender.clearRetryDelays();
    await this.uploadSender.requestUploads();
  }

  countUnsentChanges(): number {
    return (
      this.queue.mutations.filter(isUnacknowledged).length +
      this.queue.state.getState().unreadableCount +
      listUnsentUploads(this).length +
      this.drafts.listAutosavedRecordIds().length
    );
  }

  /** Syncs as soon as another device writes, until the returned function is called. */
  startLiveUpdates(): () => void {
    return subscribeToNotifications({
      ...this.options,
      onNotification: ({ syncVersion, orgIds }) => {
        if (orgIds) this.options.onOrgIds?.(orgIds);
        if (syncVersion !== this.feed.state.getState().position?.syncVersion)
          void this.coordinator.requestSync();
      },
      // The sync finds the cause: no connection, an expired token or a revoked membership.
      onDisconnect: () => void this.coordinator.requestSync(),
    });
  }

  /** For file transfers, which bypass the HTTP client and so cannot react to a 401. */
  async authoriseRequest(path: string): Promise<AuthorisedRequest> {
    const accessToken = await this.options.tokens.getFreshAccessToken();
    return {
      url: `${this.options.platform.apiUrl}${path}`,
      headers: { Authorization: `Bearer ${accessToken}`, "X-Organisation-Id": this.orgId },
    };
  }

  stopSync(): void {
    this.coordinator.stopSync();
    this.uploadSender.stopUploads();
  }

  async eraseData(): Promise<void> {
    this.stopSync();
    await this.storage.eraseStores();
  }

  private async processFiles(): Promise<void> {
    void this.uploadSender.requestUploads();
    await reconcileUploads(this);
    this.fileMove ??= this.mediaFiles
      .moveUploadedFiles((id) => this.uploadQueue.hasStoredUpload(id))
      .finally(() => (this.fileMove = undefined));
    await this.fileMove;
    // It lists every stored file, so it runs once per launch.
    this.fileCleanup ??= this.mediaFiles.removeUnusedFiles((id) => isMediaObsolete(this, id));
    await this.fileCleanup;
  }
}
