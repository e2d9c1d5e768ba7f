import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { MedicineEditorScreen } from "@/features/health/MedicineEditorScreen";

export default function NewMedicineRoute(): ReactNode {
  const { name } = useLocalSearchParams<{ name?: string }>();
  return (
    <RequireAccess requirements={["clinical"]}>
      <MedicineEditorScreen name={name} />
    </RequireAccess>
  );
}
