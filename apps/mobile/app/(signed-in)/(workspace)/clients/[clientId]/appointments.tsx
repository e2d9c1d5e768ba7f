import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { ClientAppointmentsScreen } from "@/features/client-detail/ClientAppointments";

export default function ClientAppointmentsRoute(): ReactNode {
  const { clientId, period } = useLocalSearchParams<{ clientId: string; period?: string }>();
  return (
    <RequireAccess requirements={["calendar"]}>
      <ClientAppointmentsScreen
        clientId={clientId}
        period={period === "upcoming" ? "upcoming" : "past"}
      />
    </RequireAccess>
  );
}
