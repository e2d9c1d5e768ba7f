import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { OnSiteScreen } from "@/features/boarding/on-site/OnSiteScreen";

export default function OnSiteRoute(): ReactNode {
  return (
    <RequireAccess requirements={["boarding", "calendar"]}>
      <OnSiteScreen />
    </RequireAccess>
  );
}
