import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { HealthRecordListScreen } from "@/features/health/HealthRecordListScreen";

export default function AnimalHealthRoute(): ReactNode {
  const { animalId } = useLocalSearchParams<{ animalId: string }>();
  return (
    <RequireAccess requirements={["calendar"]}>
      <HealthRecordListScreen animalId={animalId} />
    </RequireAccess>
  );
}
