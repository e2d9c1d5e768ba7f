import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { BreedingScreen } from "@/features/breeding/BreedingScreen";

export default function BreedingRoute(): ReactNode {
  return (
    <RequireAccess requirements={["calendar", "breeding"]}>
      <BreedingScreen />
    </RequireAccess>
  );
}
