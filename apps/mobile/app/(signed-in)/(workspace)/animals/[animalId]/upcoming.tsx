import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { AnimalUpcomingScreen } from "@/features/animal-record/AnimalUpcoming";

export default function AnimalUpcomingRoute(): ReactNode {
  const { animalId } = useLocalSearchParams<{ animalId: string }>();
  return (
    <RequireAccess requirements={["calendar"]}>
      <AnimalUpcomingScreen animalId={animalId} />
    </RequireAccess>
  );
}
