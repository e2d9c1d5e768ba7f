import { createRoute } from "@/components/layout/createRoute";
import { OnlineBookingSettingsScreen } from "@/features/online-booking/settings/OnlineBookingSettingsScreen";

export default createRoute(OnlineBookingSettingsScreen, { access: ["manager"] });
