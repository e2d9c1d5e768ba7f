import { createRoute } from "@/components/layout/createRoute";
import { ClientDetailScreen } from "@/features/client-detail/ClientDetailScreen";

export default createRoute(ClientDetailScreen, { access: ["calendar"], params: ["clientId"] });
