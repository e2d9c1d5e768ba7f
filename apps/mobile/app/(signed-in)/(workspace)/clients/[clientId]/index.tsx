import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { ClientDetailScreen } from "@/features/client-detail/ClientDetailScreen";

export default function ClientRoute(): ReactNode {
  const { clientId } = useLocalSearchParams<{ clientId: string }>();
  return (
    <RequireAccess requirements={["calendar"]}>
      <ClientDetailScreen clientId={clientId} />
    </RequireAccess>
  );
}
