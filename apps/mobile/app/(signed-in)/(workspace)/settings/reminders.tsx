import { createRoute } from "@/components/layout/createRoute";
import { ReminderSettingsScreen } from "@/features/online-booking/settings/ReminderSettingsScreen";

export default createRoute(ReminderSettingsScreen, { access: ["manager"] });
