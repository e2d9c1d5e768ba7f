import { create } from "zustand";

export const useIsPendingChangesOpen = create<boolean>(() => false);

export function openPendingChanges(): void {
  useIsPendingChangesOpen.setState(true);
}

export function closePendingChanges(): void {
  useIsPendingChangesOpen.setState(false);
}
