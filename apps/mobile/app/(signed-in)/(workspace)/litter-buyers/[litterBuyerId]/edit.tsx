import { createRoute } from "@/components/layout/createRoute";
import { LitterBuyerEditorScreen } from "@/features/breeding/buyers/LitterBuyerEditorScreen";

export default createRoute(LitterBuyerEditorScreen, {
  access: ["calendar", "breeding"],
  params: ["litterBuyerId"],
});
