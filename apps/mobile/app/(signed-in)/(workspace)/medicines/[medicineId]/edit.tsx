import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { MedicineEditorScreen } from "@/features/health/MedicineEditorScreen";
import { ReportLineGate } from "@/features/health/ReportLineGate";

export default function EditMedicineRoute(): ReactNode {
  const { medicineId } = useLocalSearchParams<{ medicineId: string }>();
  return (
    <RequireAccess requirements={["clinical"]}>
      <ReportLineGate collection="medicines" recordId={medicineId}>
        <MedicineEditorScreen medicineId={medicineId} />
      </ReportLineGate>
    </RequireAccess>
  );
}
