import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { TreatmentTypesScreen } from "@/features/settings/treatments/TreatmentTypesScreen";

export default function TreatmentTypesRoute(): ReactNode {
  return (
    <RequireAccess requirements={["manager"]}>
      <TreatmentTypesScreen />
    </RequireAccess>
  );
}
