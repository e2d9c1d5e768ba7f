import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { WeightEntryEditorScreen } from "@/features/health/WeightEntryEditorScreen";

export default function NewWeightEntryRoute(): ReactNode {
  const { animalId } = useLocalSearchParams<{ animalId?: string }>();
  return (
    <RequireAccess requirements={["calendar"]}>
      <WeightEntryEditorScreen animalId={animalId} />
    </RequireAccess>
  );
}
