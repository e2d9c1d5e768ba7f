import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { BusinessEditorScreen } from "@/features/settings/BusinessEditorScreen";

export default function BusinessRoute(): ReactNode {
  return (
    <RequireAccess requirements={["manager"]}>
      <BusinessEditorScreen />
    </RequireAccess>
  );
}
