import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { NewPlanScreen } from "@/features/clinical/plans/NewPlanScreen";

export default function NewPlanRoute(): ReactNode {
  const { animalId } = useLocalSearchParams<{ animalId?: string }>();
  return (
    <RequireAccess requirements={["clinical"]}>
      <NewPlanScreen animalId={animalId} />
    </RequireAccess>
  );
}
