import { createRoute } from "@/components/layout/createRoute";
import { BirthScreen } from "@/features/breeding/young/BirthScreen";

export default createRoute(BirthScreen, {
  access: ["calendar", "breeding"],
  params: ["litterId"],
});
