import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { ClientLedgerScreen } from "@/features/billing/ledger/ClientLedgerScreen";

export default function ClientLedgerRoute(): ReactNode {
  const { clientId } = useLocalSearchParams<{ clientId: string }>();
  return (
    <RequireAccess requirements={["billing"]}>
      <ClientLedgerScreen clientId={clientId} />
    </RequireAccess>
  );
}
