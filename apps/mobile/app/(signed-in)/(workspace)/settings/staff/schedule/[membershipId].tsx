import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { MemberScheduleScreen } from "@/features/staff/schedule/MemberScheduleScreen";

export default function MemberScheduleRoute(): ReactNode {
  const { membershipId } = useLocalSearchParams<{ membershipId: string }>();
  return (
    <RequireAccess requirements={["manager"]}>
      <MemberScheduleScreen membershipId={membershipId} />
    </RequireAccess>
  );
}
