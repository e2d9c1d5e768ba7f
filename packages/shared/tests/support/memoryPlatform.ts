import { AxiosError } from "axios";

import { MemoryFileSystem } from "./memoryFileSystem";
import type { KeyValueStore, SyncPlatform } from "../../src/offline/storage/platform";

export class MemoryStore implements KeyValueStore {
  values = new Map<string, string>();
  isFull = false;

  async readEntries() {
    return new Map(this.values);
  }

  async readValue(key: string) {
    return this.values.get(key);
  }

  async writeEntries(entries: Parameters<KeyValueStore["writeEntries"]>[0]) {
    if (this.isFull) throw new Error("No space left on device");
    for (const [key, value] of entries) {
      if (value === null) this.values.delete(key);
      else this.values.set(key, value);
    }
  }

  async clearEntries() {
    this.values.clear();
  }
}

/** A device's storage, in memory. Unless httpAdapter is overridden, it has no connection. */
export function createMemoryPlatform(overrides: Partial<SyncPlatform> = {}) {
  const stores = new Map<string, MemoryStore>();
  const fileSystem = new MemoryFileSystem();
  let storedCredentials: Awaited<ReturnType<SyncPlatform["credentialStore"]["readCredentials"]>> =
    null;

  const platform: SyncPlatform = {
    apiUrl: "http://localhost",
    httpAdapter: () => Promise.reject(new AxiosError("Network Error")),
    credentialStore: {
      readCredentials: async () => storedCredentials,
      writeCredentials: async (credentials) => void (storedCredentials = credentials),
    },
    openStore(name) {
      const store = stores.get(name) ?? new MemoryStore();
      stores.set(name, store);
      return store;
    },
    openFileStore: fileSystem.openFileStore,
    openSocket: () => ({ addEventListener() {}, send() {}, close() {} }),
    runExclusive: (_lockName, task) => task(),
    ...overrides,
  };
  return { ...platform, stores, fileSystem, addPickedFile: fileSystem.addPickedFile };
}
