import { createRoute } from "@/components/layout/createRoute";
import { BoxEditorScreen } from "@/features/boarding/boxes/BoxEditorScreen";

export default createRoute(BoxEditorScreen, { access: ["boarding", "manager"] });
