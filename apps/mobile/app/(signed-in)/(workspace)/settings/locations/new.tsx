import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { LocationEditorScreen } from "@/features/settings/locations/LocationEditorScreen";

export default function NewLocationRoute(): ReactNode {
  return (
    <RequireAccess requirements={["manager"]}>
      <LocationEditorScreen />
    </RequireAccess>
  );
}
