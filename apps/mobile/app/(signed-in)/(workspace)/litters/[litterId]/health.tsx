import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { LitterHealthScreen } from "@/features/breeding/young/LitterHealthScreen";

export default function LitterHealthRoute(): ReactNode {
  const { litterId, kind, previousDoseId } = useLocalSearchParams<{
    litterId: string;
    kind?: string;
    previousDoseId?: string;
  }>();
  return (
    <RequireAccess requirements={["calendar", "breeding"]}>
      <LitterHealthScreen litterId={litterId} kind={kind} previousDoseId={previousDoseId} />
    </RequireAccess>
  );
}
