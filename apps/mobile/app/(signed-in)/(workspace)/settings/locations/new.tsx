import { createRoute } from "@/components/layout/createRoute";
import { LocationEditorScreen } from "@/features/settings/locations/LocationEditorScreen";

export default createRoute(LocationEditorScreen, { access: ["manager"] });
