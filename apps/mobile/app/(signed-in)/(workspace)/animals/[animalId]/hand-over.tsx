import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { HandOverScreen } from "@/features/breeding/hand-over/HandOverScreen";

export default function HandOverRoute(): ReactNode {
  const { animalId } = useLocalSearchParams<{ animalId: string }>();
  return (
    <RequireAccess requirements={["calendar", "breeding"]}>
      <HandOverScreen animalId={animalId} />
    </RequireAccess>
  );
}
