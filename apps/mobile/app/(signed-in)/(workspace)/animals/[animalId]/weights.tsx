import { createRoute } from "@/components/layout/createRoute";
import { WeightLogScreen } from "@/features/health/WeightLogScreen";

export default createRoute(WeightLogScreen, { access: ["calendar"], params: ["animalId"] });
