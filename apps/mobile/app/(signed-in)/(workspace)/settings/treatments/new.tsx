import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { TreatmentTypeEditorScreen } from "@/features/settings/treatments/TreatmentTypeEditorScreen";

export default function NewTreatmentTypeRoute(): ReactNode {
  return (
    <RequireAccess requirements={["manager"]}>
      <TreatmentTypeEditorScreen />
    </RequireAccess>
  );
}
