import { createRoute } from "@/components/layout/createRoute";
import { BoxSeriesScreen } from "@/features/boarding/boxes/BoxSeriesScreen";

export default createRoute(BoxSeriesScreen, { access: ["boarding", "manager"] });
