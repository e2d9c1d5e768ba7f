import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { MergeAnimalScreen } from "@/features/merging/MergeAnimalScreen";

export default function MergeAnimalRoute(): ReactNode {
  const { animalId, intoId } = useLocalSearchParams<{ animalId: string; intoId?: string }>();
  return (
    <RequireAccess requirements={["calendar", "manager"]}>
      <MergeAnimalScreen animalId={animalId} intoId={intoId} />
    </RequireAccess>
  );
}
