import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useEffectEvent, useRef } from "react";

import type { HistoryTraversal } from "@/platform/PlatformServices";
import { useRuntime } from "@/stores/runtime";

const activeConfirmations = new Set<() => Promise<boolean>>();

/** Asks each screen with unsaved input in advance, for an action that will close all of them. */
export async function confirmLeavingScreens(): Promise<boolean> {
  for (const confirmLeave of [...activeConfirmations]) {
    if (!(await confirmLeave())) return false;
  }
  return true;
}

/** While isEnabled, the screen closes only if confirmLeave resolves to true. */
export function useLeaveConfirmation(
  isEnabled: boolean,
  confirmLeave: () => Promise<boolean>,
): void {
  const { services } = useRuntime();
  const navigation = useNavigation();
  const isConfirmedRef = useRef(false);

  usePreventRemove(isEnabled, async ({ data }) => {
    if (isConfirmedRef.current || (await confirmLeave())) navigation.dispatch(data.action);
  });

  const confirmInAdvance = useEffectEvent(async () => {
    isConfirmedRef.current = await confirmLeave();
    return isConfirmedRef.current;
  });
  useEffect(() => {
    if (!isEnabled) return;
    const confirmation = (): Promise<boolean> => confirmInAdvance();
    activeConfirmations.add(confirmation);
    return () => void activeConfirmations.delete(confirmation);
  }, [isEnabled]);

  // The router handles a history traversal by resetting its root, which bypasses usePreventRemove.
  const confirmTraversal = useEffectEvent(async (traversal: HistoryTraversal) => {
    if (!traversal.isCancellable || !navigation.isFocused()) return;
    traversal.cancelTraversal();
    if (await confirmInAdvance()) traversal.resumeTraversal();
  });
  useEffect(() => {
    if (isEnabled) return services.addHistoryListener?.((traversal) => confirmTraversal(traversal));
  }, [isEnabled, services]);
}
