import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { BreedingRecordEditorScreen } from "@/features/breeding/health/BreedingRecordEditorScreen";

export default function NewHealthTestRoute(): ReactNode {
  const { animalId } = useLocalSearchParams<{ animalId: string }>();
  return (
    <RequireAccess requirements={["calendar", "breeding"]}>
      <BreedingRecordEditorScreen kind="health_test" animalId={animalId} />
    </RequireAccess>
  );
}
