import { useEffect, useEffectEvent, useId, type ReactNode } from "react";
import { Modal } from "react-native";
import { create } from "zustand";

import { ThemeVariables } from "@/theme/ThemeVariables";

import type { HistoryTraversal, OverlayProps } from "../PlatformServices";
import { addHistoryListener } from "./history";

/** The ids of the mounted overlays, from the lowest to the topmost. */
const useOverlayStack = create<{ ids: string[] }>(() => ({ ids: [] }));

function useIsCovered(): boolean {
  const id = useId();
  useEffect(() => {
    useOverlayStack.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useOverlayStack.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return useOverlayStack(({ ids }) => ids.slice(0, -1).includes(id));
}

/** Modal traps focus and closes on Escape. It renders outside the theme's root. */
export function BrowserOverlay({
  label,
  isOpen = true,
  onDismiss,
  children,
}: OverlayProps): ReactNode {
  const isCovered = useIsCovered();

  const handleTraversal = useEffectEvent((traversal: HistoryTraversal) => {
    traversal.cancelTraversal();
    onDismiss();
  });
  useEffect(() => {
    if (isOpen) return addHistoryListener((traversal) => handleTraversal(traversal));
  }, [isOpen]);

  return (
    <Modal transparent aria-label={label} aria-hidden={isCovered} onRequestClose={onDismiss}>
      <ThemeVariables>{children}</ThemeVariables>
    </Modal>
  );
}
