import { createRoute } from "@/components/layout/createRoute";
import { CareEditorScreen } from "@/features/boarding/care/CareEditorScreen";

export default createRoute(CareEditorScreen, { access: ["boarding"], params: ["stayId"] });
