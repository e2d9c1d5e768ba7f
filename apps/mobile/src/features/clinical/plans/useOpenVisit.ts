import { openAppointment } from "@/features/appointments/AppointmentCard";
import { useAccess } from "@/stores/access";
import { useWorkspace } from "@/stores/workspace";

import { openSession } from "./navigation";

/** The returned function opens the appointment's plan session or, without one, the appointment. */
export function useOpenVisit(): (appointmentId: string) => void {
  const { cache } = useWorkspace();
  const access = useAccess();
  return (appointmentId) => {
    const [session] = cache.listByField("sessions", "appointmentId", appointmentId);
    if (session && access.clinical) openSession(session.id);
    else openAppointment(appointmentId);
  };
}
