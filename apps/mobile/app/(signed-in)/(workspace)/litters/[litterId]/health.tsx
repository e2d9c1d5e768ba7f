import { createRoute } from "@/components/layout/createRoute";
import { LitterHealthScreen } from "@/features/breeding/young/LitterHealthScreen";

export default createRoute(LitterHealthScreen, {
  access: ["calendar", "breeding"],
  params: ["litterId", "kind", "previousDoseId"],
});
