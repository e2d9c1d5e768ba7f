import { compact, isEqual, Mutex, sortBy } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import { assignCorrectedTimes } from "./editTimes";
import {
  getRemainingDelayMs,
  isUnacknowledged,
  QUEUE_FORMAT_VERSION,
  type Mutation,
  type QueuedMutation,
} from "./mutation";
import {
  listDeletions,
  planDiscard,
  removeCorrectedFields,
  restoreBaseValues,
  type DiscardPlan,
} from "./mutationDependencies";
import { isStaleSignature, splitStaleSignature } from "./staleSignature";
import { logError } from "../../logging/logger";
import { StorageError } from "../../types/StorageError";
import { generateId } from "../storage/ids";
import { runWithLock } from "../storage/locks";
import type { KeyValueStore, StorageEntry } from "../storage/platform";
import { readVersionedEntries } from "../storage/storedEntries";

type SendOutcome = Partial<
  Pick<QueuedMutation, "isAcknowledged" | "rejection" | "serverErrorCount">
>;

interface QueueState {
  mutations: readonly QueuedMutation[];
  /** Stored entries that are corrupt, or that a newer version of the app wrote. */
  unreadableCount: number;
}

interface MutationQueueOptions {
  store: KeyValueStore;
  getLastPullTimeMs: () => number;
  getSyncVersion: () => number | undefined;
  /** Excludes the other browser tabs, which share store. */
  runExclusive: (task: () => Promise<void>) => Promise<void>;
}

/** One user's changes in one organisation, in order. A change shows only after it is stored. */
export class MutationQueue {
  readonly state = createStore<QueueState>(() => ({ mutations: [], unreadableCount: 0 }));
  private readonly mutex = new Mutex();

  constructor(private readonly options: MutationQueueOptions) {}

  get mutations(): readonly QueuedMutation[] {
    return this.state.getState().mutations;
  }

  get rejectedMutations(): QueuedMutation[] {
    return this.mutations.filter((mutation) => mutation.rejection);
  }

  /** Also loads the changes that another browser tab has made. */
  loadFromStorage(): Promise<void> {
    return this.runOnStoredQueue(() => Promise.resolve());
  }

  /** Undefined entries, which are edits that changed nothing, are skipped. */
  enqueueMutations(mutations: readonly (Mutation | undefined)[]): Promise<void> {
    return this.runOnStoredQueue(() => this.appendMutations(mutations));
  }

  /**
   * Gives correction the rejected mutation's sequence, which unblocks its dependents.
   * If the rejection has been resolved meanwhile, correction is queued like any other edit.
   */
  replaceRejected({ id }: QueuedMutation, correction: Mutation | undefined): Promise<void> {
    return this.runOnStoredQueue(() => {
      const mutation = this.findMutation(id);
      if (!mutation?.rejection) return this.appendMutations([correction]);
      if (!correction) return this.commitChanges([], [mutation]);

      const laterMutations = this.listUnacknowledgedAfter(mutation);
      return this.commitChanges(
        [
          this.createEntry(
            restoreBaseValues(correction, [mutation, ...laterMutations]),
            mutation.sequence,
          ),
          ...removeCorrectedFields(correction, laterMutations),
        ],
        [...listDeletions(correction, laterMutations), mutation],
      );
    });
  }

  /** Removes all of mutations, or none if one may have been sent. Resolves to whether it did. */
  async undoMutations(mutations: readonly Mutation[]): Promise<boolean> {
    let isUndone = false;
    await this.runOnStoredQueue(async () => {
      const unsentEntries = this.mutations.filter(
        (entry) =>
          mutations.some(({ request }) => isEqual(request, entry.request)) &&
          (getRemainingDelayMs(entry) > 0 || entry.correctedTimeMs === undefined),
      );
      isUndone = unsentEntries.length === mutations.length;
      if (isUndone) await this.commitChanges([], unsentEntries);
    });
    return isUndone;
  }

  previewDiscard(rejectedMutation: QueuedMutation): DiscardPlan {
    return planDiscard(rejectedMutation, this.listUnacknowledgedAfter(rejectedMutation));
  }

  discardRejected({ id }: QueuedMutation): Promise<void> {
    return this.runOnStoredQueue(async () => {
      const mutation = this.findMutation(id);
      if (!mutation || !isUnacknowledged(mutation)) return;
      const { dependentMutations, updatedMutations } = this.previewDiscard(mutation);
      await this.commitChanges(updatedMutations, [...dependentMutations, mutation]);
    });
  }

  retryRejected({ id }: QueuedMutation): Promise<void> {
    return this.runOnStoredQueue(async () => {
      const mutation = this.findMutation(id);
      if (!mutation) return;
      // This rejection has told the user of the newer changes, so the retry overrides them.
      const seenVersion =
        mutation.rejection?.code === "record_changed"
          ? this.options.getSyncVersion()
          : mutation.seenVersion;
      await this.commitChanges([
        { ...mutation, seenVersion, rejection: undefined, serverErrorCount: 0 },
      ]);
    });
  }

  correctEditTimes(clockOffsetMs: number): Promise<void> {
    return this.runOnStoredQueue(() =>
      this.saveSendState(assignCorrectedTimes(this.mutations, clockOffsetMs)),
    );
  }

  /** Does nothing if the mutation was discarded while its request was in flight. */
  recordOutcome({ id }: QueuedMutation, outcome: SendOutcome): Promise<void> {
    return runWithLock(this.mutex, async () => {
      const mutation = this.findMutation(id);
      if (!mutation) return;
      const sentMutation = { ...mutation, ...outcome };
      await this.saveSendState(
        isStaleSignature(sentMutation)
          ? splitStaleSignature(
              sentMutation,
              this.mutations.slice(this.mutations.indexOf(mutation) + 1),
            )
          : [sentMutation],
      );
    });
  }

  /** Call it after a pull that began after the last acknowledgement, so the cache has their results. */
  removeAcknowledged(): Promise<void> {
    return runWithLock(this.mutex, () =>
      this.commitChanges(
        [],
        this.mutations.filter((mutation) => !isUnacknowledged(mutation)),
      ),
    );
  }

  private findMutation(id: string): QueuedMutation | undefined {
    return this.mutations.find((mutation) => mutation.id === id);
  }

  private listUnacknowledgedAfter({ sequence }: QueuedMutation): QueuedMutation[] {
    return this.mutations.filter(
      (mutation) => mutation.sequence > sequence && isUnacknowledged(mutation),
    );
  }

  private createEntry(
    {
      request,
      recordPatches,
      otherReferencedIds,
      awaitedRecordIds,
      isDestructive,
      sendDelayMs,
    }: Mutation,
    sequence: number,
  ): QueuedMutation {
    return {
      formatVersion: QUEUE_FORMAT_VERSION,
      id: generateId(),
      sequence,
      editedAtMs: Date.now(),
      lastPullTimeMs: this.options.getLastPullTimeMs(),
      seenVersion: this.options.getSyncVersion(),
      serverErrorCount: 0,
      request,
      recordPatches,
      otherReferencedIds,
      awaitedRecordIds,
      isDestructive,
      sendDelayMs,
    };
  }

  private appendMutations(mutations: readonly (Mutation | undefined)[]): Promise<void> {
    const firstSequence = (this.mutations.at(-1)?.sequence ?? 0) + 1;
    return this.commitChanges(
      compact(mutations).map((mutation, index) =>
        this.createEntry(mutation, firstSequence + index),
      ),
    );
  }

  /**
   * Falls back to memory, so that a full disk does not stop the queue from being sent. If that state
   * is lost, the requests are repeated under the same Idempotency-Key.
   */
  private saveSendState(mutations: readonly QueuedMutation[]): Promise<void> {
    return this.commitChanges(mutations).catch((error: unknown) => {
      logError(`Storing the send state of mutationCount=${mutations.length} failed`, error);
      this.publishChanges(mutations, []);
    });
  }

  private async commitChanges(
    storedMutations: readonly QueuedMutation[],
    removedMutations: readonly QueuedMutation[] = [],
  ): Promise<void> {
    const entries = [
      ...storedMutations.map((mutation): StorageEntry => [mutation.id, JSON.stringify(mutation)]),
      ...removedMutations.map((mutation): StorageEntry => [mutation.id, null]),
    ];
    if (entries.length === 0) return;
    try {
      await this.options.store.writeEntries(entries);
    } catch (error) {
      throw new StorageError(`Writing entryCount=${entries.length} to the queue failed`, {
        cause: error,
      });
    }
    this.publishChanges(storedMutations, removedMutations);
  }

  private publishChanges(
    storedMutations: readonly QueuedMutation[],
    removedMutations: readonly QueuedMutation[],
  ): void {
    const changedIds = new Set([...storedMutations, ...removedMutations].map(({ id }) => id));
    this.publishMutations([
      ...this.mutations.filter(({ id }) => !changedIds.has(id)),
      ...storedMutations,
    ]);
  }

  private publishMutations(unsortedMutations: QueuedMutation[]): void {
    const mutations = sortBy(unsortedMutations, ["sequence", "id"]);
    if (!isEqual(mutations, this.mutations)) this.state.setState({ mutations });
  }

  /** Reloads the queue before task, because another browser tab may have changed it. */
  private runOnStoredQueue(task: () => Promise<void>): Promise<void> {
    const { store, runExclusive } = this.options;
    return runWithLock(this.mutex, () =>
      runExclusive(async () => {
        const { entries, unreadableCount } = await readVersionedEntries<QueuedMutation>(
          store,
          QUEUE_FORMAT_VERSION,
        );
        if (unreadableCount !== this.state.getState().unreadableCount)
          this.state.setState({ unreadableCount });
        this.publishMutations(entries);
        await task();
      }),
    );
  }
}
