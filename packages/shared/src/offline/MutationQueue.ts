import { compact, isEqual, Mutex, sortBy } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import { generateId } from "./ids";
import { isUnsent, QUEUE_FORMAT_VERSION, type Mutation, type QueuedMutation } from "./mutation";
import { planDiscard, removeCorrectedFields, type DiscardPlan } from "./mutationDependencies";
import { StorageError, type KeyValueStore, type StorageEntry } from "./platform";

type SendOutcome = Partial<
  Pick<QueuedMutation, "isAcknowledged" | "rejection" | "serverErrorCount">
>;

/** One user's changes in one organisation, in order. A change shows only after it is stored. */
export class MutationQueue {
  readonly state = createStore<{ mutations: readonly QueuedMutation[] }>(() => ({ mutations: [] }));
  private readonly mutex = new Mutex();

  constructor(private readonly store: KeyValueStore) {}

  get mutations(): readonly QueuedMutation[] {
    return this.state.getState().mutations;
  }

  get rejectedMutations(): QueuedMutation[] {
    return this.mutations.filter((mutation) => mutation.rejection);
  }

  /** Also picks up what another browser tab has queued or sent. */
  loadFromStorage(): Promise<void> {
    return this.runSerially(async () => {
      const values = await this.store.readEntries();
      this.publishMutations(
        Array.from(values.values(), (value) => JSON.parse(value) as QueuedMutation),
      );
    });
  }

  /** Undefined entries, which are edits that changed nothing, are skipped. */
  enqueueMutations(mutations: readonly (Mutation | undefined)[]): Promise<void> {
    return this.runSerially(() => {
      const firstSequence = (this.mutations.at(-1)?.sequence ?? 0) + 1;
      return this.commitChanges(
        compact(mutations).map((mutation, index) =>
          this.createEntry(mutation, firstSequence + index),
        ),
      );
    });
  }

  /** Puts correction in the rejected mutation's position, which releases those that waited for it. */
  replaceRejected(
    rejectedMutation: QueuedMutation,
    correction: Mutation | undefined,
  ): Promise<void> {
    return this.runSerially(() => {
      const storedMutations = correction
        ? [
            this.createEntry(correction, rejectedMutation.sequence),
            ...removeCorrectedFields(correction, this.listUnsentAfter(rejectedMutation)),
          ]
        : [];
      return this.commitChanges(storedMutations, [rejectedMutation]);
    });
  }

  previewDiscard(rejectedMutation: QueuedMutation): DiscardPlan {
    return planDiscard(rejectedMutation, this.listUnsentAfter(rejectedMutation));
  }

  discardRejected(rejectedMutation: QueuedMutation): Promise<void> {
    return this.runSerially(() => {
      const { dependentMutations, updatedMutations } = this.previewDiscard(rejectedMutation);
      return this.commitChanges(updatedMutations, [...dependentMutations, rejectedMutation]);
    });
  }

  retryRejected(rejectedMutation: QueuedMutation): Promise<void> {
    return this.recordOutcome(rejectedMutation, { rejection: undefined, serverErrorCount: 0 });
  }

  recordOutcome(mutation: QueuedMutation, outcome: SendOutcome): Promise<void> {
    return this.runSerially(() => this.commitChanges([{ ...mutation, ...outcome }]));
  }

  /** Call it after a pull that began after the last acknowledgement, so the cache has their results. */
  removeAcknowledged(): Promise<void> {
    return this.runSerially(() =>
      this.commitChanges(
        [],
        this.mutations.filter((mutation) => !isUnsent(mutation)),
      ),
    );
  }

  private listUnsentAfter({ sequence }: QueuedMutation): QueuedMutation[] {
    return this.mutations.filter((mutation) => mutation.sequence > sequence && isUnsent(mutation));
  }

  private createEntry({ request, recordPatches }: Mutation, sequence: number): QueuedMutation {
    // Edit times never decrease, even if the device's clock is set back.
    const editedAtMs = Math.max(Date.now(), this.mutations.at(-1)?.editedAtMs ?? 0);
    return {
      formatVersion: QUEUE_FORMAT_VERSION,
      id: generateId(),
      sequence,
      editedAtMs,
      serverErrorCount: 0,
      request,
      recordPatches,
    };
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
      await this.store.writeEntries(entries);
    } catch (error) {
      throw new StorageError(`Writing entryCount=${entries.length} to the queue failed`, {
        cause: error,
      });
    }
    const changedIds = new Set(entries.map(([id]) => id));
    this.publishMutations([
      ...this.mutations.filter(({ id }) => !changedIds.has(id)),
      ...storedMutations,
    ]);
  }

  private publishMutations(unsortedMutations: QueuedMutation[]): void {
    const mutations = sortBy(unsortedMutations, ["sequence", "id"]);
    if (!isEqual(mutations, this.mutations)) this.state.setState({ mutations });
  }

  private async runSerially(task: () => Promise<void>): Promise<void> {
    await this.mutex.acquire();
    try {
      await task();
    } finally {
      this.mutex.release();
    }
  }
}
