import { createRoute } from "@/components/layout/createRoute";
import { RecentlyDeletedScreen } from "@/features/client-list/RecentlyDeletedScreen";

export default createRoute(RecentlyDeletedScreen, { access: ["calendar", "manager"] });
