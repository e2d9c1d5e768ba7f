import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { YoungEditorScreen } from "@/features/breeding/young/YoungEditorScreen";

export default function LitterYoungRoute(): ReactNode {
  const { litterId } = useLocalSearchParams<{ litterId: string }>();
  return (
    <RequireAccess requirements={["calendar", "breeding"]}>
      <YoungEditorScreen litterId={litterId} />
    </RequireAccess>
  );
}
