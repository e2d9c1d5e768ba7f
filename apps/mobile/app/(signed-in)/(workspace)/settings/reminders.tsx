import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { ReminderSettingsScreen } from "@/features/online-booking/settings/ReminderSettingsScreen";

export default function ReminderSettingsRoute(): ReactNode {
  return (
    <RequireAccess requirements={["manager"]}>
      <ReminderSettingsScreen />
    </RequireAccess>
  );
}
