import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { BeforeAfterScreen } from "@/features/media/pairs/BeforeAfterScreen";

export default function BeforeAfterRoute(): ReactNode {
  const { animalId } = useLocalSearchParams<{ animalId: string }>();
  return (
    <RequireAccess requirements={["calendar", "grooming"]}>
      <BeforeAfterScreen animalId={animalId} />
    </RequireAccess>
  );
}
