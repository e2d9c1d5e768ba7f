import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { TakingsScreen } from "@/features/billing/takings/TakingsScreen";

export default function TakingsRoute(): ReactNode {
  const { unit } = useLocalSearchParams<{ unit?: string }>();
  return (
    <RequireAccess requirements={["billing", "manager"]}>
      <TakingsScreen initialUnit={unit === "day" ? "day" : "week"} />
    </RequireAccess>
  );
}
