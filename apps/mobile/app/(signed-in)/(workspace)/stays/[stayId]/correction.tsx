import { createRoute } from "@/components/layout/createRoute";
import { StayCorrectionScreen } from "@/features/boarding/detail/StayCorrectionScreen";

export default createRoute(StayCorrectionScreen, {
  access: ["boarding", "manager"],
  params: ["stayId"],
});
