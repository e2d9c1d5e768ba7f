import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { SessionEditorScreen } from "@/features/clinical/plans/SessionEditorScreen";

export default function EditSessionRoute(): ReactNode {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return (
    <RequireAccess requirements={["clinical"]}>
      <SessionEditorScreen sessionId={sessionId} />
    </RequireAccess>
  );
}
