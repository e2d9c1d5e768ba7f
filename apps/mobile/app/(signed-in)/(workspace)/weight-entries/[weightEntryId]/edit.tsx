import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { WeightEntryEditorScreen } from "@/features/health/WeightEntryEditorScreen";

export default function EditWeightEntryRoute(): ReactNode {
  const { weightEntryId } = useLocalSearchParams<{ weightEntryId: string }>();
  return (
    <RequireAccess requirements={["calendar"]}>
      <WeightEntryEditorScreen weightEntryId={weightEntryId} />
    </RequireAccess>
  );
}
