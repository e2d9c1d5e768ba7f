import { router } from "expo-router";

import { useIsInDetailPane } from "@/components/layout/SplitView";

/** A client or an animal. These are also the route parameters of the Clients tab. */
export type RecordSelection = { clientId?: string; animalId?: string };

export function pushRecordScreen({ clientId, animalId }: RecordSelection): void {
  router.push(animalId ? `/animals/${animalId}` : `/clients/${clientId}`);
}

/** An empty selection closes the pane. */
export function showRecordInPane({ clientId, animalId }: RecordSelection): void {
  router.setParams({ clientId, animalId });
}

/** Links between a client and their animals stay inside the detail pane when they start there. */
export function useOpenRecord(): (selection: RecordSelection) => void {
  return useIsInDetailPane() ? showRecordInPane : pushRecordScreen;
}
