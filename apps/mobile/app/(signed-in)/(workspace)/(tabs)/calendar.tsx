import { dateField } from "@faunaday/shared/forms/fields";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RequireAccess } from "@/components/layout/RequireAccess";
import { SplitView } from "@/components/layout/SplitView";
import { useBreakpoints } from "@/components/layout/useBreakpoints";
import { AppointmentDetailScreen } from "@/features/appointment-detail/AppointmentDetailScreen";
import { openAppointment } from "@/features/appointments/AppointmentCard";
import { CalendarScreen } from "@/features/calendar/CalendarScreen";

function showInPane(appointmentId: string | undefined): void {
  router.setParams({ appointmentId });
}

export default function CalendarRoute(): ReactNode {
  const { date, view, appointmentId } = useLocalSearchParams<{
    date?: string;
    view?: string;
    appointmentId?: string;
  }>();
  const { hasDetailPane } = useBreakpoints();
  return (
    <RequireAccess requirements={["calendar"]}>
      <SplitView
        detail={appointmentId && <AppointmentDetailScreen appointmentId={appointmentId} />}
        onCloseDetail={() => showInPane(undefined)}
      >
        <CalendarScreen
          date={dateField.safeParse(date).data}
          view={view === "month" ? "month" : "day"}
          onNavigate={(params) => router.setParams(params)}
          onOpenAppointment={hasDetailPane ? showInPane : openAppointment}
        />
      </SplitView>
    </RequireAccess>
  );
}
