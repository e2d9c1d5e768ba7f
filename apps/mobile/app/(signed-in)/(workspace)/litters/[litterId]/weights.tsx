import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { LitterWeightsScreen } from "@/features/breeding/young/LitterWeightsScreen";

export default function LitterWeightsRoute(): ReactNode {
  const { litterId } = useLocalSearchParams<{ litterId: string }>();
  return (
    <RequireAccess requirements={["calendar", "breeding"]}>
      <LitterWeightsScreen litterId={litterId} />
    </RequireAccess>
  );
}
