import { createRoute } from "@/components/layout/createRoute";
import { LitterWeightsScreen } from "@/features/breeding/young/LitterWeightsScreen";

export default createRoute(LitterWeightsScreen, {
  access: ["calendar", "breeding"],
  params: ["litterId", "animalId"],
});
