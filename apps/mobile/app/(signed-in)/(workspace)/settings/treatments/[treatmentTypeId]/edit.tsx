import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { TreatmentTypeEditorScreen } from "@/features/settings/treatments/TreatmentTypeEditorScreen";

export default function EditTreatmentTypeRoute(): ReactNode {
  const { treatmentTypeId } = useLocalSearchParams<{ treatmentTypeId: string }>();
  return (
    <RequireAccess requirements={["manager"]}>
      <TreatmentTypeEditorScreen treatmentTypeId={treatmentTypeId} />
    </RequireAccess>
  );
}
