import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { LocationEditorScreen } from "@/features/settings/locations/LocationEditorScreen";

export default function EditLocationRoute(): ReactNode {
  const { locationId } = useLocalSearchParams<{ locationId: string }>();
  return (
    <RequireAccess requirements={["manager"]}>
      <LocationEditorScreen locationId={locationId} />
    </RequireAccess>
  );
}
