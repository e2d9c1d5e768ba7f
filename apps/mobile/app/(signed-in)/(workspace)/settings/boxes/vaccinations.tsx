import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { RequiredVaccinationsScreen } from "@/features/boarding/boxes/RequiredVaccinationsScreen";

export default function RequiredVaccinationsRoute(): ReactNode {
  return (
    <RequireAccess requirements={["boarding", "manager"]}>
      <RequiredVaccinationsScreen />
    </RequireAccess>
  );
}
