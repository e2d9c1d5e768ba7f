import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { MarkDeceasedScreen } from "@/features/animals/MarkDeceasedScreen";

export default function MarkDeceasedRoute(): ReactNode {
  const { animalId } = useLocalSearchParams<{ animalId: string }>();
  return (
    <RequireAccess requirements={["calendar"]}>
      <MarkDeceasedScreen animalId={animalId} />
    </RequireAccess>
  );
}
