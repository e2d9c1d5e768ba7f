import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { BoxSettingsScreen } from "@/features/boarding/boxes/BoxSettingsScreen";

export default function BoxSettingsRoute(): ReactNode {
  return (
    <RequireAccess requirements={["boarding", "manager"]}>
      <BoxSettingsScreen />
    </RequireAccess>
  );
}
