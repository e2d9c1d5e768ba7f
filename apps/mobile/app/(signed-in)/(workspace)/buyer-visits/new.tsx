import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { BuyerVisitScreen } from "@/features/breeding/buyers/BuyerVisitScreen";

export default function NewBuyerVisitRoute(): ReactNode {
  const { clientId } = useLocalSearchParams<{ clientId?: string }>();
  return (
    <RequireAccess requirements={["calendar", "breeding"]}>
      <BuyerVisitScreen clientId={clientId} />
    </RequireAccess>
  );
}
