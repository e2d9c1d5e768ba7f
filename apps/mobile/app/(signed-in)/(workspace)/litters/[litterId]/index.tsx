import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { LitterScreen } from "@/features/breeding/litters/LitterScreen";

export default function LitterRoute(): ReactNode {
  const { litterId } = useLocalSearchParams<{ litterId: string }>();
  return (
    <RequireAccess requirements={["calendar", "breeding"]}>
      <LitterScreen litterId={litterId} />
    </RequireAccess>
  );
}
