import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { LitterEditorScreen } from "@/features/breeding/litters/LitterEditorScreen";

export default function NewLitterRoute(): ReactNode {
  const { parentId } = useLocalSearchParams<{ parentId?: string }>();
  return (
    <RequireAccess requirements={["calendar", "breeding"]}>
      <LitterEditorScreen parentId={parentId} />
    </RequireAccess>
  );
}
