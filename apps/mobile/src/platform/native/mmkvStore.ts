import type { KeyValueStore } from "@faunaday/shared/offline/platform";
import { createMMKV } from "react-native-mmkv";

export function openMmkvStore(name: string): KeyValueStore {
  // By default MMKV discards a whole file whose checksum fails, which would lose a queue.
  const storage = createMMKV({ id: name, recoveryStrategy: "recover-on-error" });

  return {
    async readEntries() {
      return new Map(storage.getAllKeys().map((key) => [key, storage.getString(key) ?? ""]));
    },

    async listKeys() {
      return storage.getAllKeys();
    },

    async readValues(keys) {
      // MMKV is synchronous. Unlike a timer, this also fires while Android has the app in the background.
      await new Promise((resolve) => requestIdleCallback(resolve));
      return keys.map((key) => storage.getString(key));
    },

    async writeEntries(entries) {
      for (const [key, value] of entries) {
        if (value === null) storage.remove(key);
        else storage.set(key, value);
      }
    },

    async clearEntries() {
      storage.clearAll();
    },
  };
}
