import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { AnimalMediaScreen } from "@/features/media/AnimalMediaScreen";

export default function AnimalMediaRoute(): ReactNode {
  const { animalId } = useLocalSearchParams<{ animalId: string }>();
  return (
    <RequireAccess requirements={["calendar"]}>
      <AnimalMediaScreen animalId={animalId} />
    </RequireAccess>
  );
}
