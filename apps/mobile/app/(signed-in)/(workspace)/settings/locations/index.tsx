import { createRoute } from "@/components/layout/createRoute";
import { LocationsScreen } from "@/features/settings/locations/LocationsScreen";

export default createRoute(LocationsScreen, { access: ["manager"] });
