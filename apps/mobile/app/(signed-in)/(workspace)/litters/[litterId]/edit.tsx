import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { LitterEditorScreen } from "@/features/breeding/litters/LitterEditorScreen";

export default function EditLitterRoute(): ReactNode {
  const { litterId } = useLocalSearchParams<{ litterId: string }>();
  return (
    <RequireAccess requirements={["calendar", "breeding"]}>
      <LitterEditorScreen litterId={litterId} />
    </RequireAccess>
  );
}
