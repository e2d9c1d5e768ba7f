import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { RecentlyDeletedScreen } from "@/features/client-list/RecentlyDeletedScreen";

export default function RecentlyDeletedRoute(): ReactNode {
  return (
    <RequireAccess requirements={["calendar", "manager"]}>
      <RecentlyDeletedScreen />
    </RequireAccess>
  );
}
