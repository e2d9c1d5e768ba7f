import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { ExportScreen } from "@/features/data-transfer/ExportScreen";

export default function ExportRoute(): ReactNode {
  return (
    <RequireAccess requirements={["owner"]}>
      <ExportScreen />
    </RequireAccess>
  );
}
