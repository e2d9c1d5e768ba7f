import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { StaffScreen } from "@/features/staff/StaffScreen";

export default function StaffRoute(): ReactNode {
  return (
    <RequireAccess requirements={["owner"]}>
      <StaffScreen />
    </RequireAccess>
  );
}
