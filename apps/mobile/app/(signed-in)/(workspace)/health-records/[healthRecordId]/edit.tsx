import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { HealthRecordEditorScreen } from "@/features/health/HealthRecordEditorScreen";
import { ReportLineGate } from "@/features/health/ReportLineGate";

export default function EditHealthRecordRoute(): ReactNode {
  const { healthRecordId } = useLocalSearchParams<{ healthRecordId: string }>();
  return (
    <RequireAccess requirements={["calendar"]}>
      <ReportLineGate collection="healthRecords" recordId={healthRecordId}>
        <HealthRecordEditorScreen healthRecordId={healthRecordId} />
      </ReportLineGate>
    </RequireAccess>
  );
}
