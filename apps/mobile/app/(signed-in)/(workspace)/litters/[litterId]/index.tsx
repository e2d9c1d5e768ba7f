import { createRoute } from "@/components/layout/createRoute";
import { LitterScreen } from "@/features/breeding/litters/LitterScreen";

export default createRoute(LitterScreen, {
  access: ["calendar", "breeding"],
  params: ["litterId"],
});
