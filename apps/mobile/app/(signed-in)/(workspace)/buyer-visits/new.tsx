import { createRoute } from "@/components/layout/createRoute";
import { BuyerVisitScreen } from "@/features/breeding/buyers/BuyerVisitScreen";

export default createRoute(BuyerVisitScreen, {
  access: ["calendar", "breeding"],
  params: ["clientId"],
});
