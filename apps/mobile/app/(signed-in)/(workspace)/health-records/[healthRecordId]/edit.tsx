import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { HealthRecordEditorScreen } from "@/features/health/HealthRecordEditorScreen";

export default function EditHealthRecordRoute(): ReactNode {
  const { healthRecordId } = useLocalSearchParams<{ healthRecordId: string }>();
  return (
    <RequireAccess requirements={["calendar"]}>
      <HealthRecordEditorScreen healthRecordId={healthRecordId} />
    </RequireAccess>
  );
}
