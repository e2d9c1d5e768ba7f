import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useEffectEvent, useRef } from "react";

import type { HistoryTraversal } from "@/platform/PlatformServices";
import { useRuntime } from "@/stores/runtime";

/** While isEnabled, the screen closes only if confirmLeave resolves to true. */
export function useLeaveConfirmation(
  isEnabled: boolean,
  confirmLeave: () => Promise<boolean>,
): void {
  const { services } = useRuntime();
  const navigation = useNavigation();
  const isTraversalConfirmedRef = useRef(false);

  usePreventRemove(isEnabled, async ({ data }) => {
    if (isTraversalConfirmedRef.current || (await confirmLeave())) navigation.dispatch(data.action);
  });

  // The router handles a history traversal by resetting its root, which bypasses usePreventRemove.
  const confirmTraversal = useEffectEvent(async (traversal: HistoryTraversal) => {
    if (!traversal.isCancellable || !navigation.isFocused()) return;
    traversal.cancelTraversal();
    isTraversalConfirmedRef.current = await confirmLeave();
    if (isTraversalConfirmedRef.current) traversal.resumeTraversal();
  });
  useEffect(() => {
    if (isEnabled) return services.addHistoryListener?.((traversal) => confirmTraversal(traversal));
  }, [isEnabled, services]);
}
