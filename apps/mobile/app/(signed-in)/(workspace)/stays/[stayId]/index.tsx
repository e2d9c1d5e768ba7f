import { createRoute } from "@/components/layout/createRoute";
import { StayDetailScreen } from "@/features/boarding/detail/StayDetailScreen";

export default createRoute(StayDetailScreen, { access: ["boarding"], params: ["stayId"] });
