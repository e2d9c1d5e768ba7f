import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { HealthRecordEditorScreen } from "@/features/health/HealthRecordEditorScreen";

export default function NewHealthRecordRoute(): ReactNode {
  const { animalId, previousDoseId } = useLocalSearchParams<{
    animalId?: string;
    previousDoseId?: string;
  }>();
  return (
    <RequireAccess requirements={["calendar"]}>
      <HealthRecordEditorScreen animalId={animalId} previousDoseId={previousDoseId} />
    </RequireAccess>
  );
}
