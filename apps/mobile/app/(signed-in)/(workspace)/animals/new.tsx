import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { AnimalEditorScreen } from "@/features/animals/AnimalEditorScreen";
import { useAccess } from "@/stores/access";

export default function NewAnimalRoute(): ReactNode {
  const { clientId } = useLocalSearchParams<{ clientId?: string }>();
  const canOwnAnimals = useAccess().breeding;
  if (!clientId && !canOwnAnimals) return <Redirect href="/animals/choose-client" />;
  return (
    <RequireAccess requirements={["calendar"]}>
      <AnimalEditorScreen clientId={clientId} />
    </RequireAccess>
  );
}
