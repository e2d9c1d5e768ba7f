import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { TimeOffEditorScreen } from "@/features/calendar/TimeOffEditorScreen";

export default function EditTimeOffRoute(): ReactNode {
  const { timeOffId } = useLocalSearchParams<{ timeOffId: string }>();
  return (
    <RequireAccess requirements={["calendar"]}>
      <TimeOffEditorScreen timeOffId={timeOffId} />
    </RequireAccess>
  );
}
