import { minBy } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import { MAX_FAILURE_COUNT, type QueuedUpload, type UploadQueue } from "./UploadQueue";
import { transferUpload } from "./uploadTransfer";
import { ApiError } from "../../http/errors";
import { logError } from "../../logging/logger";
import type { MediaRead } from "../../types/api";
import type { RecordCache } from "../cache/RecordCache";
import { calculateRetryDelayMs } from "../queue/backoff";
import { isRejection } from "../queue/MutationSender";
import type { SyncCoordinator } from "../queue/SyncCoordinator";
import type { FileStore, AuthorisedRequest } from "../storage/FileStore";

interface UploadSenderOptions {
  uploadQueue: UploadQueue;
  files: FileStore;
  cache: RecordCache;
  coordinator: SyncCoordinator;
  authoriseRequest: (path: string) => Promise<AuthorisedRequest>;
  runExclusive: (task: () => Promise<void>) => Promise<void>;
}

export interface MediaUpload {
  upload: QueuedUpload;
  media: MediaRead;
}

/** Sends files one at a time, outside the sync cycle, so that a video never delays a mutation. */
export class UploadSender {
  readonly state = createStore<{ activeId?: string; progress: number }>(() => ({ progress: 0 }));
  /** Uploads that wait after a failure. One that has failed repeatedly has no timer. */
  private readonly retryTimers = new Map<string, ReturnType<typeof setTimeout> | undefined>();
  private controller?: AbortController;
  private runningLoop?: Promise<void>;
  private isRunRequested = false;
  private isStopped = false;

  constructor(private readonly options: UploadSenderOptions) {}

  /** Resolves when no upload is due. Never rejects. */
  requestUploads(): Promise<void> {
    if (this.isStopped) return Promise.resolve();
    this.isRunRequested = true;
    this.runningLoop ??= this.runRequestedUploads();
    return this.runningLoop;
  }

  /** Makes every upload due that the server has not rejected. */
  clearRetryDelays(): void {
    this.retryTimers.forEach((timer) => clearTimeout(timer));
    this.retryTimers.clear();
  }

  abortUpload(id: string): void {
    if (this.state.getState().activeId === id) this.controller?.abort();
  }

  stopUploads(): void {
    this.isStopped = true;
    this.clearRetryDelays();
    this.controller?.abort();
  }

  private async runRequestedUploads(): Promise<void> {
    while (this.isRunRequested) {
      this.isRunRequested = false;
      await this.options
        .runExclusive(() => this.sendDueUploads())
        .catch((error: unknown) => logError("Processing the upload queue failed", error));
    }
    this.runningLoop = undefined;
  }

  private async sendDueUploads(): Promise<void> {
    await this.options.uploadQueue.loadFromStorage();
    for (let next = this.findNextDue(); next; next = this.findNextDue()) {
      await this.sendUpload(next);
      // Fetches the uploaded record or, after a failure, updates hasFailed.
      await this.options.coordinator.requestSync();
    }
  }

  /** The smallest file goes first, so photos do not queue behind a video. */
  private findNextDue(): MediaUpload | undefined {
    const { uploadQueue, cache, coordinator } = this.options;
    if (this.isStopped || coordinator.state.getState().hasFailed) return undefined;
    const dueUploads = uploadQueue.uploads.flatMap((upload) => {
      const media = cache.getRecord("media", upload.id);
      const isExpected = media?.syncVersion && !media.deletedAt && media.uploadState !== "uploaded";
      const isDue =
        !upload.isAcknowledged && !upload.rejectionCode && !this.retryTimers.has(upload.id);
      return isExpected && isDue ? { upload, media } : [];
    });
    return minBy(dueUploads, ({ upload }) => upload.sizeBytes);
  }

  private async sendUpload({ upload, media }: MediaUpload): Promise<void> {
    const { uploadQueue, files, authoriseRequest } = this.options;
    this.controller = new AbortController();
    this.state.setState({ activeId: upload.id, progress: 0 });
    try {
      await transferUpload(files, {
        ...(await authoriseRequest("/media")),
        upload,
        animalId: media.animalId,
        controller: this.controller,
        onProgress: (progress) => this.state.setState({ progress }),
      });
      await uploadQueue.recordOutcome(upload.id, { isAcknowledged: true });
    } catch (error) {
      if (!this.isStopped) await this.handleFailure(upload, error);
    } finally {
      this.state.setState({ activeId: undefined });
    }
  }

  private async handleFailure({ id, failureCount }: QueuedUpload, error: unknown): Promise<void> {
    const rejectionCode =
      error instanceof ApiError && isRejection(error) ? error.body.code : undefined;
    const lastErrorCode = error instanceof ApiError ? error.body.code : undefined;
    const outcome = { failureCount: failureCount + 1, rejectionCode, lastErrorCode };
    const isRetried = !rejectionCode && outcome.failureCount < MAX_FAILURE_COUNT;
    this.retryTimers.set(id, isRetried ? this.scheduleRetry(id, outcome.failureCount) : undefined);
    await this.options.uploadQueue.recordOutcome(id, outcome);
  }

  private scheduleRetry(id: string, failureCount: number): ReturnType<typeof setTimeout> {
    return setTimeout(() => {
      this.retryTimers.delete(id);
      void this.requestUploads();
    }, calculateRetryDelayMs(failureCount));
  }
}
