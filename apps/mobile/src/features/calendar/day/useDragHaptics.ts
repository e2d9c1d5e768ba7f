import { useEffect, useRef } from "react";

import { useRuntime } from "@/stores/runtime";

/** slotKey identifies the slot that the dragged block has snapped to. Undefined outside a drag. */
export function useDragHaptics(slotKey: string | undefined): void {
  const { playHaptic } = useRuntime().services;
  const wasDraggingRef = useRef(false);

  useEffect(() => {
    const isDragging = slotKey !== undefined;
    if (isDragging) playHaptic(wasDraggingRef.current ? "selection" : "dragStart");
    wasDraggingRef.current = isDragging;
  }, [slotKey, playHaptic]);
}
