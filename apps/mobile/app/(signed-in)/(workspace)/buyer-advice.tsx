import { createRoute } from "@/components/layout/createRoute";
import { BuyerAdviceScreen } from "@/features/breeding/hand-over/BuyerAdviceScreen";

export default createRoute(BuyerAdviceScreen, { access: ["manager", "breeding"] });
