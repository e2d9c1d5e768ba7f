import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { HealthRecordEditorScreen } from "@/features/health/HealthRecordEditorScreen";

export default function NewHealthRecordRoute(): ReactNode {
  const { animalId, previousDoseId, name } = useLocalSearchParams<{
    animalId?: string;
    previousDoseId?: string;
    name?: string;
  }>();
  return (
    <RequireAccess requirements={["calendar"]}>
      <HealthRecordEditorScreen animalId={animalId} previousDoseId={previousDoseId} name={name} />
    </RequireAccess>
  );
}
