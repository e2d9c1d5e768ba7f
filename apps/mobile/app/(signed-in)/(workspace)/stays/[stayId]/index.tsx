import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { StayDetailScreen } from "@/features/boarding/detail/StayDetailScreen";

export default function StayRoute(): ReactNode {
  const { stayId } = useLocalSearchParams<{ stayId: string }>();
  return (
    <RequireAccess requirements={["boarding"]}>
      <StayDetailScreen stayId={stayId} />
    </RequireAccess>
  );
}
