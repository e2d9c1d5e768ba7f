import { createStore } from "zustand/vanilla";

import { calculateRetryDelayMs } from "./backoff";
import { isPending } from "./mutation";
import type { MutationQueue } from "./MutationQueue";
import type { MutationSender } from "./MutationSender";
import { ApiError, hasErrorCode, isServerError } from "../../http/errors";
import { logError, logLocalError } from "../../logging/logger";
import type { ChangeFeed } from "../cache/ChangeFeed";

const CLOCK_CHANGE_TOLERANCE_MS = 1_000;

interface SyncCoordinatorOptions {
  feed: ChangeFeed;
  queue: MutationQueue;
  sender: MutationSender;
  runExclusive: (task: () => Promise<void>) => Promise<void>;
  onAccessDenied: (error: ApiError) => Promise<void>;
}

/** The wall-clock time of the monotonic clock's zero. It moves when the device's clock is set. */
function getClockOriginMs(): number {
  return Date.now() - performance.now();
}

/** Runs one organisation's sync cycles, one at a time, and retries failed ones with backoff. */
export class SyncCoordinator {
  /** The outcome of the last cycle. The operating system's connectivity only triggers a cycle. */
  readonly state = createStore(() => ({
    hasFailed: false,
    isUpdateRequired: false,
    hasServerError: false,
  }));
  private runningCycles?: Promise<void>;
  private isCycleRequested = false;
  /** As of the last cycle. Undefined if that cycle failed. */
  private clockOriginMs?: number;
  private isStopped = false;
  private failureCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: SyncCoordinatorOptions) {}

  /** Resolves when a cycle that started after this call has ended. Never rejects. */
  requestSync(): Promise<void> {
    if (this.isStopped) return Promise.resolve();
    this.isCycleRequested = true;
    this.runningCycles ??= this.runRequestedCycles();
    return this.runningCycles;
  }

  stopSync(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async runRequestedCycles(): Promise<void> {
    while (this.isCycleRequested && !this.isStopped) {
      this.isCycleRequested = false;
      clearTimeout(this.retryTimer);
      try {
        await this.options.runExclusive(() => this.runCycle());
        this.failureCount = 0;
        this.state.setState({ hasFailed: false, isUpdateRequired: false, hasServerError: false });
      } catch (error) {
        await this.handleFailure(error).catch((handlerError: unknown) =>
          logError("onAccessDenied failed", handlerError),
        );
      }
    }
    this.runningCycles = undefined;
  }

  private async runCycle(): Promise<void> {
    const { feed, queue, sender } = this.options;
    await queue.loadFromStorage();
    if (queue.mutations.some(isPending)) {
      if (!this.isClockOffsetCurrent()) await feed.pullChanges();
      await sender.sendMutations(feed.clockOffsetMs);
    }
    await feed.pullChanges();
    this.clockOriginMs = getClockOriginMs();
    await queue.removeAcknowledged();
  }

  private isClockOffsetCurrent(): boolean {
    return (
      this.clockOriginMs !== undefined &&
      Math.abs(getClockOriginMs() - this.clockOriginMs) < CLOCK_CHANGE_TOLERANCE_MS
    );
  }

  private async handleFailure(error: unknown): Promise<void> {
    if (this.isStopped) return;
    logLocalError("Sync cycle failed", error);
    this.clockOriginMs = undefined;
    this.failureCount += 1;
    this.state.setState({
      hasFailed: true,
      isUpdateRequired: hasErrorCode(error, "app_update_required"),
      hasServerError: isServerError(error),
    });
    this.retryTimer = setTimeout(
      () => void this.requestSync(),
      calculateRetryDelayMs(this.failureCount),
    );
    if (error instanceof ApiError && error.status === 403) await this.options.onAccessDenied(error);
  }
}
