import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { SessionScreen } from "@/features/clinical/plans/session/SessionScreen";

export default function EditSessionRoute(): ReactNode {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return (
    <RequireAccess requirements={["clinical"]}>
      <SessionScreen sessionId={sessionId} />
    </RequireAccess>
  );
}
