import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { BoxSeriesScreen } from "@/features/boarding/boxes/BoxSeriesScreen";

export default function BoxSeriesRoute(): ReactNode {
  return (
    <RequireAccess requirements={["boarding", "manager"]}>
      <BoxSeriesScreen />
    </RequireAccess>
  );
}
