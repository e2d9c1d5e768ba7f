import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { MergeClientScreen } from "@/features/merging/MergeClientScreen";

export default function MergeClientRoute(): ReactNode {
  const { clientId, intoId } = useLocalSearchParams<{ clientId: string; intoId?: string }>();
  return (
    <RequireAccess requirements={["calendar", "manager"]}>
      <MergeClientScreen clientId={clientId} intoId={intoId} />
    </RequireAccess>
  );
}
