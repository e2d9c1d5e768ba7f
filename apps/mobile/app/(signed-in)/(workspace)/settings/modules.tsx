import { createRoute } from "@/components/layout/createRoute";
import { ModulesScreen } from "@/features/settings/ModulesScreen";

export default createRoute(ModulesScreen, { access: ["manager"] });
