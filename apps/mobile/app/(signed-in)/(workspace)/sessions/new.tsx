import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { SessionEditorScreen } from "@/features/clinical/plans/SessionEditorScreen";

export default function NewSessionRoute(): ReactNode {
  const { planId } = useLocalSearchParams<{ planId?: string }>();
  return (
    <RequireAccess requirements={["clinical"]}>
      <SessionEditorScreen planId={planId} />
    </RequireAccess>
  );
}
