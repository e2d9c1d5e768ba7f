import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { ClientEditorScreen } from "@/features/clients/ClientEditorScreen";

export default function NewClientRoute(): ReactNode {
  const { query } = useLocalSearchParams<{ query?: string }>();
  return (
    <RequireAccess requirements={["calendar"]}>
      <ClientEditorScreen query={query} />
    </RequireAccess>
  );
}
