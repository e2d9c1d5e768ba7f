import type { KeyValueStore } from "@faunaday/shared/offline/storage/platform";
import { createMMKV } from "react-native-mmkv";

export function openMmkvStore(name: string): KeyValueStore {
  // By default MMKV discards a whole file whose checksum fails, which would lose a queue.
  const storage = createMMKV({ id: name, recoveryStrategy: "recover-on-error" });

  return {
    async readEntries() {
      return new Map(storage.getAllKeys().map((key) => [key, storage.getString(key) ?? ""]));
    },

    async readValue(key) {
      return storage.getString(key);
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
