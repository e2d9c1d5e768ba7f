import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { MoveAnimalScreen } from "@/features/animals/MoveAnimalScreen";

export default function MoveAnimalRoute(): ReactNode {
  const { animalId } = useLocalSearchParams<{ animalId: string }>();
  return (
    <RequireAccess requirements={["calendar"]}>
      <MoveAnimalScreen animalId={animalId} />
    </RequireAccess>
  );
}
