import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { AnimalHistoryScreen } from "@/features/animal-record/AnimalHistory";

export default function AnimalHistoryRoute(): ReactNode {
  const { animalId } = useLocalSearchParams<{ animalId: string }>();
  return (
    <RequireAccess requirements={["calendar"]}>
      <AnimalHistoryScreen animalId={animalId} />
    </RequireAccess>
  );
}
