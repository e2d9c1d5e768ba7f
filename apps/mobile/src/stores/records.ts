import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import { getTargetPatch, isPending } from "@faunaday/shared/offline/queue/mutation";
import type { Workspace } from "@faunaday/shared/offline/session/Workspace";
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
  return useSyncExternalStoreWithSelector(
    useFocusedSubscription(cache.subscribe),
    cache.getRevision,
    null,
    () => selector(cache),
    isEqual,
  );
}

/**
 * Re-renders only when the selection changes. selector runs after every change to the cache, and must
 * read no other mutable state.
 */
export function useCacheSelector<Selection>(
  selector: (cache: RecordCache) => Selection,
): Selection {
  return useSelectionFromCache(useWorkspace().cache, selector);
}

/** Like useCacheSelector, for a selector that also reads the queues or the drafts. */
export function useWorkspaceSelector<Selection>(
  selector: (workspace: Workspace) => Selection,
): Selection {
  const workspace = useWorkspace();
  return useSyncExternalStoreWithSelector(
    useFocusedSubscription(workspace.state.subscribe),
    workspace.state.getState,
    null,
    () => selector(workspace),
    isEqual,
  );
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
