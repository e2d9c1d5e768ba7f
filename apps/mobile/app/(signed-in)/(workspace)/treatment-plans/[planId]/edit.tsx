import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { PlanEditorScreen } from "@/features/clinical/plans/PlanEditorScreen";

export default function EditPlanRoute(): ReactNode {
  const { planId } = useLocalSearchParams<{ planId: string }>();
  return (
    <RequireAccess requirements={["clinical"]}>
      <PlanEditorScreen planId={planId} />
    </RequireAccess>
  );
}
