import { isBreedingKind } from "@faunaday/shared/domains/records/rules/health";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { BreedingRecordEditorScreen } from "@/features/breeding/health/BreedingRecordEditorScreen";
import { HealthRecordEditorScreen } from "@/features/health/HealthRecordEditorScreen";
import { ReportLineGate } from "@/features/health/ReportLineGate";
import { useRecordEditor } from "@/stores/useRecordEditor";

export default function EditHealthRecordRoute(): ReactNode {
  const { healthRecordId } = useLocalSearchParams<{ healthRecordId: string }>();
  const kind = useRecordEditor("healthRecords", healthRecordId).initialRecord?.kind;
  return (
    <RequireAccess requirements={["calendar"]}>
      {isBreedingKind(kind) ? (
        <BreedingRecordEditorScreen kind={kind} healthRecordId={healthRecordId} />
      ) : (
        <ReportLineGate collection="healthRecords" recordId={healthRecordId}>
          <HealthRecordEditorScreen healthRecordId={healthRecordId} />
        </ReportLineGate>
      )}
    </RequireAccess>
  );
}
