import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { AnimalRecordScreen } from "@/features/animal-record/AnimalRecordScreen";

export default function AnimalRoute(): ReactNode {
  const { animalId } = useLocalSearchParams<{ animalId: string }>();
  return (
    <RequireAccess requirements={["calendar"]}>
      <AnimalRecordScreen animalId={animalId} />
    </RequireAccess>
  );
}
