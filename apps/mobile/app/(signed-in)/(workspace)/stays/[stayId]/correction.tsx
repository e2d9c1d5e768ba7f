import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { StayCorrectionScreen } from "@/features/boarding/detail/StayCorrectionScreen";

export default function StayCorrectionRoute(): ReactNode {
  const { stayId } = useLocalSearchParams<{ stayId: string }>();
  return (
    <RequireAccess requirements={["boarding", "manager"]}>
      <StayCorrectionScreen stayId={stayId} />
    </RequireAccess>
  );
}
