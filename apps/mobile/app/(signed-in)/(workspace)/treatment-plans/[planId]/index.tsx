import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { PlanScreen } from "@/features/clinical/plans/PlanScreen";

export default function PlanRoute(): ReactNode {
  const { planId } = useLocalSearchParams<{ planId: string }>();
  return (
    <RequireAccess requirements={["clinical"]}>
      <PlanScreen planId={planId} />
    </RequireAccess>
  );
}
