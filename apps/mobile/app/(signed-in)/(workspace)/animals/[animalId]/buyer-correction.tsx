import { createRoute } from "@/components/layout/createRoute";
import { BuyerCorrectionScreen } from "@/features/breeding/hand-over/BuyerCorrectionScreen";

export default createRoute(BuyerCorrectionScreen, {
  access: ["calendar", "breeding"],
  params: ["animalId"],
});
