import { createRoute } from "@/components/layout/createRoute";
import { SessionScreen } from "@/features/clinical/plans/session/SessionScreen";

export default createRoute(SessionScreen, { access: ["clinical"], params: ["sessionId"] });
