import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { ClientEditorScreen } from "@/features/clients/ClientEditorScreen";

export default function EditClientRoute(): ReactNode {
  const { clientId } = useLocalSearchParams<{ clientId: string }>();
  return (
    <RequireAccess requirements={["calendar"]}>
      <ClientEditorScreen clientId={clientId} />
    </RequireAccess>
  );
}
