import type { KeyValueStore, StorageEntry } from "@faunaday/shared/offline/storage/platform";
import { attempt } from "es-toolkit";

/** The pending writes by key. A null value is a deletion. */
type Journal = Record<string, string | null>;

/**
 * Unloading a page aborts its IndexedDB transactions. localStorage is synchronous, so each write is
 * kept there until store has committed it.
 */
export function addJournal(store: KeyValueStore, name: string): KeyValueStore {
  const storageKey = `faunaday.${name}.journal`;
  const latestEntries = new Map<string, StorageEntry>();
  const readJournal = (): Journal =>
    JSON.parse(localStorage.getItem(storageKey) ?? "{}") as Journal;

  /** If localStorage is full, no journal remains, because an outdated one would undo later writes. */
  function writeJournal(journal: Journal): void {
    localStorage.removeItem(storageKey);
    if (Object.keys(journal).length > 0)
      attempt(() => localStorage.setItem(storageKey, JSON.stringify(journal)));
  }

  async function readEntries(): Promise<Map<string, string>> {
    const entries = await store.readEntries();
    for (const [key, value] of Object.entries(readJournal())) {
      if (value === null) entries.delete(key);
      else entries.set(key, value);
    }
    return entries;
  }

  return {
    readEntries,

    readValue: async (key) => (await readEntries()).get(key),

    async writeEntries(entries) {
      for (const entry of entries) latestEntries.set(entry[0], entry);
      writeJournal({ ...readJournal(), ...Object.fromEntries(entries) });
      await store.writeEntries(entries);

      const journal = readJournal();
      for (const entry of entries)
        if (latestEntries.get(entry[0]) === entry) delete journal[entry[0]];
      writeJournal(journal);
    },

    clearEntries() {
      writeJournal({});
      return store.clearEntries();
    },
  };
}
