import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { AnimalEditorScreen } from "@/features/animals/AnimalEditorScreen";

export default function NewAnimalRoute(): ReactNode {
  const { clientId } = useLocalSearchParams<{ clientId?: string }>();
  return (
    <RequireAccess requirements={["calendar"]}>
      <AnimalEditorScreen clientId={clientId} />
    </RequireAccess>
  );
}
