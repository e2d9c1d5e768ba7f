import { createRoute } from "@/components/layout/createRoute";
import { BoxSettingsScreen } from "@/features/boarding/boxes/BoxSettingsScreen";

export default createRoute(BoxSettingsScreen, { access: ["boarding", "manager"] });
