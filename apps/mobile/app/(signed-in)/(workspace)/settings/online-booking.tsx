import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { OnlineBookingSettingsScreen } from "@/features/online-booking/settings/OnlineBookingSettingsScreen";

export default function OnlineBookingSettingsRoute(): ReactNode {
  return (
    <RequireAccess requirements={["manager"]}>
      <OnlineBookingSettingsScreen />
    </RequireAccess>
  );
}
