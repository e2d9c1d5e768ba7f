import { createRoute } from "@/components/layout/createRoute";
import { BusinessEditorScreen } from "@/features/settings/BusinessEditorScreen";

export default createRoute(BusinessEditorScreen, { access: ["manager"] });
