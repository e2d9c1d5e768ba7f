import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { HealthDueScreen } from "@/features/health/HealthDueScreen";

export default function HealthDueRoute(): ReactNode {
  return (
    <RequireAccess requirements={["calendar"]}>
      <HealthDueScreen />
    </RequireAccess>
  );
}
