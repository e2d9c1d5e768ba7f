import { createRoute } from "@/components/layout/createRoute";
import { TimeOffEditorScreen } from "@/features/calendar/TimeOffEditorScreen";

export default createRoute(TimeOffEditorScreen, { access: ["calendar"], params: ["timeOffId"] });
