import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { ReportLineGate } from "@/features/health/ReportLineGate";
import { WeightEntryEditorScreen } from "@/features/health/WeightEntryEditorScreen";

export default function EditWeightEntryRoute(): ReactNode {
  const { weightEntryId } = useLocalSearchParams<{ weightEntryId: string }>();
  return (
    <RequireAccess requirements={["calendar"]}>
      <ReportLineGate collection="weightEntries" recordId={weightEntryId}>
        <WeightEntryEditorScreen weightEntryId={weightEntryId} />
      </ReportLineGate>
    </RequireAccess>
  );
}
