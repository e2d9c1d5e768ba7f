import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { ImportScreen } from "@/features/data-transfer/import/ImportScreen";

export default function ImportRoute(): ReactNode {
  return (
    <RequireAccess requirements={["manager", "calendar"]}>
      <ImportScreen />
    </RequireAccess>
  );
}
