import { createRoute } from "@/components/layout/createRoute";
import { RequiredVaccinationsScreen } from "@/features/boarding/boxes/RequiredVaccinationsScreen";

export default createRoute(RequiredVaccinationsScreen, { access: ["boarding", "manager"] });
