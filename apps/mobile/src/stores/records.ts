import { getTargetPatch, isWaiting } from "@faunaday/shared/offline/mutation";
import type { RecordCache } from "@faunaday/shared/offline/RecordCache";
import type { CollectionName, RecordOf } from "@faunaday/shared/types/records";
import { isEqual } from "es-toolkit";
import { NavigationContext } from "expo-router/react-navigation";
import { use, useCallback, useSyncExternalStore } from "react";
import { useSyncExternalStoreWithSelector } from "use-sync-external-store/with-selector";
import { useStore } from "zustand";

import { useWorkspace } from "./workspace";

/** Like cache.subscribe, except that a screen out of view is notified only when it regains focus. */
function useFocusedSubscription(cache: RecordCache): RecordCache["subscribe"] {
  const navigation = use(NavigationContext);
  return useCallback(
    (listener) => {
      if (!navigation) return cache.subscribe(listener);
      const removeFocusListener = navigation.addListener("focus", listener);
      const removeCacheListener = cache.subscribe(() => {
        if (navigation.isFocused()) listener();
      });
      return () => {
        removeFocusListener();
        removeCacheListener();
      };
    },
    [cache, navigation],
  );
}

export function useSelectionFromCache<Selection>(
  cache: RecordCache,
  selector: (cache: RecordCache) => Selection,
): Selection {
  return useSyncExternalStoreWithSelector(
    useFocusedSubscription(cache),
    cache.getRevision,
    null,
    () => selector(cache),
    isEqual,
  );
}

/** Re-renders only when the selection changes. selector runs on every render, so it uses indexes. */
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
    mutations.some((mutation) => isWaiting(mutation) && getTargetPatch(mutation).id === recordId),
  );
}
