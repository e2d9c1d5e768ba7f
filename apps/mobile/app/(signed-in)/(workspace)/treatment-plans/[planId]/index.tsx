import { createRoute } from "@/components/layout/createRoute";
import { PlanScreen } from "@/features/clinical/plans/PlanScreen";

export default createRoute(PlanScreen, { access: ["clinical"], params: ["planId"] });
