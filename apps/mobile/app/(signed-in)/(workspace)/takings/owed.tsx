import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { DebtorsScreen } from "@/features/billing/takings/Debtors";

export default function DebtorsRoute(): ReactNode {
  return (
    <RequireAccess requirements={["billing", "manager"]}>
      <DebtorsScreen />
    </RequireAccess>
  );
}
