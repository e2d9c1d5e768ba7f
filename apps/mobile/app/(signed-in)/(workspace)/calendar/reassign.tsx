import { createRoute } from "@/components/layout/createRoute";
import { ReassignmentScreen } from "@/features/calendar/reassignment/ReassignmentScreen";

export default createRoute(ReassignmentScreen, { access: ["calendar"] });
