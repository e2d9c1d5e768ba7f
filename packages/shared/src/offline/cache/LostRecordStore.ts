import { uniqBy } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import type { CacheEntry } from "./RecordCache";
import { generateId } from "../storage/ids";
import type { KeyValueStore, StorageEntry } from "../storage/platform";
import { parseStoredJson } from "../storage/storedEntries";

/** A record that this device had synced, in a version that a restored backup lacks. */
export interface LostRecord extends CacheEntry {
  backupTime: string;
}

/** Keeps lost records until the user dismisses them. Nothing sends them to the server. */
export class LostRecordStore {
  readonly state = createStore<{ lostRecords: readonly LostRecord[] }>(() => ({ lostRecords: [] }));

  constructor(private readonly store: KeyValueStore) {}

  async loadFromStorage(): Promise<void> {
    // Keys sort by time, so the version from the latest restore comes first and is kept.
    const batches = [...(await this.store.readEntries())].sort().reverse();
    const lostRecords = batches.flatMap(
      ([, json]) => (parseStoredJson(json) ?? []) as LostRecord[],
    );
    this.state.setState({ lostRecords: uniqBy(lostRecords, ({ record }) => record.id) });
  }

  async addRecords(entries: readonly CacheEntry[], backupTime: string): Promise<void> {
    if (entries.length === 0) return;
    const lostRecords = entries.map((entry): LostRecord => ({ ...entry, backupTime }));
    await this.store.writeEntries([[generateId(), JSON.stringify(lostRecords)]]);
    await this.loadFromStorage();
  }

  /** One write, so that no earlier version of a record stays in the store. */
  async replaceRecords(lostRecords: readonly LostRecord[]): Promise<void> {
    const keys = [...(await this.store.readEntries()).keys()];
    await this.store.writeEntries([
      ...keys.map((key): StorageEntry => [key, null]),
      [generateId(), JSON.stringify(lostRecords)],
    ]);
    this.state.setState({ lostRecords });
  }

  async dismissRecords(): Promise<void> {
    await this.store.clearEntries();
    this.state.setState({ lostRecords: [] });
  }
}
