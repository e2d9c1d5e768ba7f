import { createRoute } from "@/components/layout/createRoute";
import { ScheduleSessionsScreen } from "@/features/clinical/plans/ScheduleSessionsScreen";

export default createRoute(ScheduleSessionsScreen, {
  access: ["clinical", "calendar"],
  params: ["planId"],
});
