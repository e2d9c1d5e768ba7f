import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { PriceListScreen } from "@/features/billing/prices/PriceListScreen";

export default function PriceListRoute(): ReactNode {
  return (
    <RequireAccess requirements={["billing", "owner"]}>
      <PriceListScreen />
    </RequireAccess>
  );
}
