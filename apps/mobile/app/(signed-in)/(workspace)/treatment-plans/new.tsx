import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { PlanEditorScreen } from "@/features/clinical/plans/PlanEditorScreen";

export default function NewPlanRoute(): ReactNode {
  const { animalId } = useLocalSearchParams<{ animalId?: string }>();
  return (
    <RequireAccess requirements={["clinical"]}>
      <PlanEditorScreen animalId={animalId} />
    </RequireAccess>
  );
}
