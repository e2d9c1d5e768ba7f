import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { ScheduleSessionsScreen } from "@/features/clinical/plans/ScheduleSessionsScreen";

export default function ScheduleSessionsRoute(): ReactNode {
  const { planId } = useLocalSearchParams<{ planId: string }>();
  return (
    <RequireAccess requirements={["clinical", "calendar"]}>
      <ScheduleSessionsScreen planId={planId} />
    </RequireAccess>
  );
}
