import { createRoute } from "@/components/layout/createRoute";
import { NewPlanScreen } from "@/features/clinical/plans/NewPlanScreen";

export default createRoute(NewPlanScreen, { access: ["clinical"], params: ["animalId"] });
