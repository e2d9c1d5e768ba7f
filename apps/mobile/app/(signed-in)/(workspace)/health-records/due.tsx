import { createRoute } from "@/components/layout/createRoute";
import { HealthDueScreen } from "@/features/health/HealthDueScreen";

export default createRoute(HealthDueScreen, { access: ["calendar"] });
