import { dateField } from "@faunaday/shared/forms/fields";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { TimeOffEditorScreen } from "@/features/calendar/TimeOffEditorScreen";

export default function NewTimeOffRoute(): ReactNode {
  const { date } = useLocalSearchParams<{ date?: string }>();
  return (
    <RequireAccess requirements={["calendar"]}>
      <TimeOffEditorScreen date={dateField.safeParse(date).data} />
    </RequireAccess>
  );
}
