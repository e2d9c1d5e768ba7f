import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { HandOverSummaryScreen } from "@/features/breeding/hand-over/HandOverSummaryScreen";

export default function HandOverSummaryRoute(): ReactNode {
  const { animalId } = useLocalSearchParams<{ animalId: string }>();
  return (
    <RequireAccess requirements={["calendar", "breeding"]}>
      <HandOverSummaryScreen animalId={animalId} />
    </RequireAccess>
  );
}
