import type { KeyValueStore } from "@faunaday/shared/offline/storage/platform";
import { Platform } from "react-native";
import { createMMKV } from "react-native-mmkv";

/** Android pauses timers in the background. On iOS, consecutive idle callbacks block timers. */
function waitForNextTask(): Promise<unknown> {
  return new Promise((resolve) =>
    Platform.OS === "ios" ? setTimeout(resolve) : requestIdleCallback(resolve),
  );
}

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
      await waitForNextTask();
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
