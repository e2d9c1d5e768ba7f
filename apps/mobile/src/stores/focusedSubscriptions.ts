/** Subscriptions that notify a screen out of view only when it regains focus. */
import { NavigationContext } from "expo-router/react-navigation";
import { use, useCallback, useSyncExternalStore } from "react";
import type { StoreApi } from "zustand";

type Subscribe = (listener: () => void) => () => void;

export function useFocusedSubscription(subscribe: Subscribe): Subscribe {
  const navigation = use(NavigationContext);
  return useCallback(
    (listener) => {
      if (!navigation) return subscribe(listener);
      const removeFocusListener = navigation.addListener("focus", listener);
      const removeStoreListener = subscribe(() => {
        if (navigation.isFocused()) listener();
      });
      return () => {
        removeFocusListener();
        removeStoreListener();
      };
    },
    [subscribe, navigation],
  );
}

export function useFocusedStore<State>(store: StoreApi<State>): State {
  return useSyncExternalStore(useFocusedSubscription(store.subscribe), store.getState);
}
