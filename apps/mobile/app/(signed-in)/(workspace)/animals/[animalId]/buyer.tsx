import { createRoute } from "@/components/layout/createRoute";
import { HandOverSummaryScreen } from "@/features/breeding/hand-over/HandOverSummaryScreen";

export default createRoute(HandOverSummaryScreen, {
  access: ["calendar", "breeding"],
  params: ["animalId"],
});
