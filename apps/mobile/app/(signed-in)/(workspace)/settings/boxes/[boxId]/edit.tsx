import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { BoxEditorScreen } from "@/features/boarding/boxes/BoxEditorScreen";

export default function EditBoxRoute(): ReactNode {
  const { boxId } = useLocalSearchParams<{ boxId: string }>();
  return (
    <RequireAccess requirements={["boarding", "manager"]}>
      <BoxEditorScreen boxId={boxId} />
    </RequireAccess>
  );
}
