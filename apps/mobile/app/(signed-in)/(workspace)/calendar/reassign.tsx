import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { ReassignmentScreen } from "@/features/calendar/reassignment/ReassignmentScreen";

export default function ReassignmentRoute(): ReactNode {
  return (
    <RequireAccess requirements={["calendar"]}>
      <ReassignmentScreen />
    </RequireAccess>
  );
}
