import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { AppointmentEditorScreen } from "@/features/appointments/editor/AppointmentEditorScreen";
import type { AppointmentPrefill } from "@/features/appointments/editor/editorValues";

export default function NewAppointmentRoute(): ReactNode {
  const prefill = useLocalSearchParams<AppointmentPrefill>();
  return (
    <RequireAccess requirements={["calendar"]}>
      <AppointmentEditorScreen prefill={prefill} />
    </RequireAccess>
  );
}
