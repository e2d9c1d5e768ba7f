import { createRoute } from "@/components/layout/createRoute";
import { StayEditorScreen } from "@/features/boarding/editor/StayEditorScreen";

export default createRoute(StayEditorScreen, { access: ["boarding"], params: ["stayId"] });
