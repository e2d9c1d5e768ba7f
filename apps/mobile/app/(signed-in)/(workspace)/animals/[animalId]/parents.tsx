import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { ParentsEditorScreen } from "@/features/breeding/parents/ParentsEditorScreen";

export default function EditParentsRoute(): ReactNode {
  const { animalId } = useLocalSearchParams<{ animalId: string }>();
  return (
    <RequireAccess requirements={["calendar", "breeding"]}>
      <ParentsEditorScreen animalId={animalId} />
    </RequireAccess>
  );
}
