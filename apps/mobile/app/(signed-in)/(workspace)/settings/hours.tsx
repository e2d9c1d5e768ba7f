import { createRoute } from "@/components/layout/createRoute";
import { HoursEditorScreen } from "@/features/settings/hours/HoursEditorScreen";

export default createRoute(HoursEditorScreen, { access: ["manager"], params: ["locationId"] });
