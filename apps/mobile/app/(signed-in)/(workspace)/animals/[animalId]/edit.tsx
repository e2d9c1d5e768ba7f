import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { AnimalEditorScreen } from "@/features/animals/AnimalEditorScreen";

export default function EditAnimalRoute(): ReactNode {
  const { animalId } = useLocalSearchParams<{ animalId: string }>();
  return (
    <RequireAccess requirements={["calendar"]}>
      <AnimalEditorScreen animalId={animalId} />
    </RequireAccess>
  );
}
