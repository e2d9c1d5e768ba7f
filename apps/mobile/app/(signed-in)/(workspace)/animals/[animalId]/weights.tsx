import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { WeightLogScreen } from "@/features/health/WeightLogScreen";

export default function AnimalWeightsRoute(): ReactNode {
  const { animalId } = useLocalSearchParams<{ animalId: string }>();
  return (
    <RequireAccess requirements={["calendar"]}>
      <WeightLogScreen animalId={animalId} />
    </RequireAccess>
  );
}
