import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { StayEditorScreen } from "@/features/boarding/editor/StayEditorScreen";

export default function EditStayRoute(): ReactNode {
  const { stayId } = useLocalSearchParams<{ stayId: string }>();
  return (
    <RequireAccess requirements={["boarding"]}>
      <StayEditorScreen stayId={stayId} />
    </RequireAccess>
  );
}
