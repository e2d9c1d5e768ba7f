import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { BreedingRecordEditorScreen } from "@/features/breeding/health/BreedingRecordEditorScreen";

export default function NewHeatRoute(): ReactNode {
  const { animalId } = useLocalSearchParams<{ animalId: string }>();
  return (
    <RequireAccess requirements={["calendar", "breeding"]}>
      <BreedingRecordEditorScreen kind="heat" animalId={animalId} />
    </RequireAccess>
  );
}
