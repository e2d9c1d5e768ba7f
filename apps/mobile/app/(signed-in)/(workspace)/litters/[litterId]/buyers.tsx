import { createRoute } from "@/components/layout/createRoute";
import { LitterBuyersScreen } from "@/features/breeding/buyers/LitterBuyersScreen";

export default createRoute(LitterBuyersScreen, {
  access: ["calendar", "breeding"],
  params: ["litterId"],
});
