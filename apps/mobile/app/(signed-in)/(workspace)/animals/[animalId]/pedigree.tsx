import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { PedigreeScreen } from "@/features/breeding/pedigree/PedigreeScreen";

export default function PedigreeRoute(): ReactNode {
  const { animalId } = useLocalSearchParams<{ animalId: string }>();
  return (
    <RequireAccess requirements={["calendar", "breeding"]}>
      <PedigreeScreen animalId={animalId} />
    </RequireAccess>
  );
}
