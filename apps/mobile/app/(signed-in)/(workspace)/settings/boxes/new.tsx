import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { BoxEditorScreen } from "@/features/boarding/boxes/BoxEditorScreen";

export default function NewBoxRoute(): ReactNode {
  return (
    <RequireAccess requirements={["boarding", "manager"]}>
      <BoxEditorScreen />
    </RequireAccess>
  );
}
