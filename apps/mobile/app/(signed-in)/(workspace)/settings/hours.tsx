import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { HoursEditorScreen } from "@/features/settings/hours/HoursEditorScreen";

export default function HoursRoute(): ReactNode {
  const { locationId } = useLocalSearchParams<{ locationId?: string }>();
  return (
    <RequireAccess requirements={["manager"]}>
      <HoursEditorScreen locationId={locationId} />
    </RequireAccess>
  );
}
