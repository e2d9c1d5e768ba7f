import { createStore } from "zustand/vanilla";

import type { KeyValueStore } from "./platform";
import { parseStoredJson } from "./storedEntries";

/** A small store of JSON values that is read synchronously once it is loaded. */
export class JsonStore {
  readonly state = createStore(() => ({ revision: 0 }));
  private values = new Map<string, string>();

  constructor(private readonly store: KeyValueStore) {}

  async loadFromStorage(): Promise<void> {
    this.values = await this.store.readEntries();
  }

  /** Returns undefined for a missing or corrupt value. */
  getValue<Value>(key: string): Value | undefined {
    const json = this.values.get(key);
    return json === undefined ? undefined : (parseStoredJson(json) as Value | undefined);
  }

  listKeys(): string[] {
    return [...this.values.keys()];
  }

  setValue(key: string, value: unknown): Promise<void> {
    const json = JSON.stringify(value);
    this.values.set(key, json);
    this.state.setState(({ revision }) => ({ revision: revision + 1 }));
    return this.store.writeEntries([[key, json]]);
  }

  removeValue(key: string): Promise<void> {
    this.values.delete(key);
    this.state.setState(({ revision }) => ({ revision: revision + 1 }));
    return this.store.writeEntries([[key, null]]);
  }
}
