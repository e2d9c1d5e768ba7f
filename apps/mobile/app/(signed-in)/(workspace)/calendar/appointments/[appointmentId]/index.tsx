import { createRoute } from "@/components/layout/createRoute";
import { AppointmentDetailScreen } from "@/features/appointment-detail/AppointmentDetailScreen";

export default createRoute(AppointmentDetailScreen, {
  access: ["calendar"],
  params: ["appointmentId"],
});
