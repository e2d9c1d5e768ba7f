import { isPlainObject } from "es-toolkit";

import type { KeyValueStore } from "./platform";
import { logError } from "../../logging/logger";

/** Returns undefined if json is invalid. */
export function parseStoredJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch (error) {
    logError(`Parsing a stored value of length=${json.length} failed`, error);
    return undefined;
  }
}

/**
 * Skips an entry that is corrupt or has another formatVersion, so that it cannot block the others.
 * It stays in the store, because a newer version of the app may have written it.
 */
export async function readVersionedEntries<Entry extends { formatVersion: number }>(
  store: KeyValueStore,
  formatVersion: Entry["formatVersion"],
): Promise<{ entries: Entry[]; unreadableCount: number }> {
  const values = await store.readEntries();
  const entries = Array.from(values.values(), parseStoredJson).filter(
    (value): value is Entry => isPlainObject(value) && value.formatVersion === formatVersion,
  );
  return { entries, unreadableCount: values.size - entries.length };
}
