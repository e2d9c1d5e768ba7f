import { createRoute } from "@/components/layout/createRoute";
import { SearchScreen } from "@/features/client-list/SearchScreen";

export default createRoute(SearchScreen, { access: ["calendar"] });
