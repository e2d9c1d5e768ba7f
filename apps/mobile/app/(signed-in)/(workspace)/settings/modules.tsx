import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { ModulesScreen } from "@/features/settings/ModulesScreen";

export default function ModulesRoute(): ReactNode {
  return (
    <RequireAccess requirements={["manager"]}>
      <ModulesScreen />
    </RequireAccess>
  );
}
