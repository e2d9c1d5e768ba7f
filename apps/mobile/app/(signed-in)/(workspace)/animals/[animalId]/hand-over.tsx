import { createRoute } from "@/components/layout/createRoute";
import { HandOverScreen } from "@/features/breeding/hand-over/HandOverScreen";

export default createRoute(HandOverScreen, {
  access: ["calendar", "breeding"],
  params: ["animalId"],
});
