import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { AppointmentEditorScreen } from "@/features/appointments/editor/AppointmentEditorScreen";
import type { AppointmentPrefill } from "@/features/appointments/editor/editorValues";

export default function EditAppointmentRoute(): ReactNode {
  const { appointmentId, ...prefill } = useLocalSearchParams<
    AppointmentPrefill & { appointmentId: string }
  >();
  return (
    <RequireAccess requirements={["calendar"]}>
      <AppointmentEditorScreen appointmentId={appointmentId} prefill={prefill} />
    </RequireAccess>
  );
}
