import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { SplitView } from "@/components/layout/SplitView";
import { useBreakpoints } from "@/components/layout/useBreakpoints";
import { useViewPosition } from "@/components/layout/useViewPosition";
import { AppointmentDetailScreen } from "@/features/appointment-detail/AppointmentDetailScreen";
import { openAppointment } from "@/features/appointments/AppointmentCard";
import { CALENDAR_VIEWS, CalendarScreen } from "@/features/calendar/CalendarScreen";

export default function CalendarRoute(): ReactNode {
  const { appointmentId } = useLocalSearchParams<{ appointmentId?: string }>();
  const [position, changePosition] = useViewPosition(CALENDAR_VIEWS);
  const { hasDetailPane } = useBreakpoints();

  // With the position in the URL, a browser's reload shows the appointment beside its own day.
  function showInPane(selectedId: string): void {
    router.setParams({ ...position, appointmentId: selectedId });
  }

  return (
    <RequireAccess requirements={["calendar"]}>
      <SplitView
        detail={appointmentId && <AppointmentDetailScreen appointmentId={appointmentId} />}
        onCloseDetail={() => router.setParams({ appointmentId: undefined })}
      >
        <CalendarScreen
          {...position}
          onNavigate={changePosition}
          onOpenAppointment={hasDetailPane ? showInPane : openAppointment}
        />
      </SplitView>
    </RequireAccess>
  );
}
