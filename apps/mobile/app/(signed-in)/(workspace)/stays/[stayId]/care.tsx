import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { CareEditorScreen } from "@/features/boarding/care/CareEditorScreen";

export default function StayCareRoute(): ReactNode {
  const { stayId } = useLocalSearchParams<{ stayId: string }>();
  return (
    <RequireAccess requirements={["boarding"]}>
      <CareEditorScreen stayId={stayId} />
    </RequireAccess>
  );
}
