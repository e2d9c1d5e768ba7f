import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { SessionScreen } from "@/features/clinical/plans/session/SessionScreen";

export default function NewSessionRoute(): ReactNode {
  const { planId } = useLocalSearchParams<{ planId?: string }>();
  return (
    <RequireAccess requirements={["clinical"]}>
      <SessionScreen planId={planId} />
    </RequireAccess>
  );
}
