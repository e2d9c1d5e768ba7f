import type { LostRecord } from "@faunaday/shared/offline/cache/LostRecordStore";
import { useStore } from "zustand";

import { useWorkspace } from "@/stores/workspace";

export function useLostRecords(): readonly LostRecord[] {
  return useStore(useWorkspace().lostRecordStore.state, (state) => state.lostRecords);
}
