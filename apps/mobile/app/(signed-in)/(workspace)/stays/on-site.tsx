import { createRoute } from "@/components/layout/createRoute";
import { OnSiteScreen } from "@/features/boarding/on-site/OnSiteScreen";

export default createRoute(OnSiteScreen, { access: ["boarding", "calendar"] });
