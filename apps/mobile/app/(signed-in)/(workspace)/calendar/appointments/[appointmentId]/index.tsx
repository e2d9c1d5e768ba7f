import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { AppointmentDetailScreen } from "@/features/appointment-detail/AppointmentDetailScreen";

export default function AppointmentRoute(): ReactNode {
  const { appointmentId } = useLocalSearchParams<{ appointmentId: string }>();
  return (
    <RequireAccess requirements={["calendar"]}>
      <AppointmentDetailScreen appointmentId={appointmentId} />
    </RequireAccess>
  );
}
