import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { SplitView } from "@/components/layout/SplitView";
import { useBreakpoints } from "@/components/layout/useBreakpoints";
import { ClientDetailScreen } from "@/features/client-detail/ClientDetailScreen";
import { ClientListScreen } from "@/features/client-list/ClientListScreen";

function showInPane(clientId: string | undefined): void {
  router.setParams({ clientId });
}

function openClient(clientId: string): void {
  router.push(`/clients/${clientId}`);
}

export default function ClientsRoute(): ReactNode {
  const { clientId } = useLocalSearchParams<{ clientId?: string }>();
  const { hasDetailPane } = useBreakpoints();
  return (
    <RequireAccess requirements={["calendar"]}>
      <SplitView
        detail={clientId && <ClientDetailScreen clientId={clientId} />}
        onCloseDetail={() => showInPane(undefined)}
      >
        <ClientListScreen onOpenClient={hasDetailPane ? showInPane : openClient} />
      </SplitView>
    </RequireAccess>
  );
}
