import { memoiseRead } from "@faunaday/shared/offline/cache/memoiseSelector";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import { getTargetPatch, isPending } from "@faunaday/shared/offline/queue/mutation";
import type { CollectionName, RecordOf } from "@faunaday/shared/types/records";
import { isEqual } from "es-toolkit";
import { useSyncExternalStore } from "react";
import { useSyncExternalStoreWithSelector } from "use-sync-external-store/with-selector";
import { useStore } from "zustand";

import { useFocusedSubscription } from "./focusedSubscriptions";
import { useWorkspace } from "./workspace";

export function useSelectionFromCache<Selection>(
  cache: RecordCache,
  selector: (cache: RecordCache) => Selection,
): Selection {
  // selector may read another store that the caller subscribes to, so it runs on every render.
  "use no memo";
  return useSyncExternalStoreWithSelector(
    useFocusedSubscription(cache.subscribe),
    cache.getRevision,
    null,
    memoiseRead(cache, () => selector(cache)),
    isEqual,
  );
}

/**
 * Re-renders only when the selection changes. selector runs when a collection that it read changes,
 * and on every render, so it uses indexes. Any other input needs its own subscription.
 */
export function useCacheSelector<Selection>(
  selector: (cache: RecordCache) => Selection,
): Selection {
  return useSelectionFromCache(useWorkspace().cache, selector);
}

/** Also returns a deleted record. */
export function useRecord<C extends CollectionName>(
  collection: C,
  id: string | null | undefined,
): RecordOf<C> | undefined {
  const { cache } = useWorkspace();
  return useSyncExternalStore(cache.subscribe, () => cache.getRecord(collection, id));
}

export function useRecords<C extends CollectionName>(collection: C): readonly RecordOf<C>[] {
  const { cache } = useWorkspace();
  return useSyncExternalStore(cache.subscribe, () => cache.listRecords(collection));
}

export function useHasUnsentChanges(recordId: string): boolean {
  return useStore(useWorkspace().queue.state, ({ mutations }) =>
    mutations.some((mutation) => isPending(mutation) && getTargetPatch(mutation).id === recordId),
  );
}
