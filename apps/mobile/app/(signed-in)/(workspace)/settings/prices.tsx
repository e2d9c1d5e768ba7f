import { createRoute } from "@/components/layout/createRoute";
import { PriceListScreen } from "@/features/billing/prices/PriceListScreen";

export default createRoute(PriceListScreen, { access: ["billing", "owner"] });
